import type { EmptyStateProps } from '../../components/EmptyState';

export const NO_MATCH: EmptyStateProps = {
  icon: 'search-outline',
  title: 'Nothing matches',
  message: 'Check the spelling, use fewer words or change the filter.',
};

export const NO_LEDGERS: EmptyStateProps = {
  icon: 'book-outline',
  title: 'No ledgers yet',
  message: 'Ledgers created in the desktop software appear here after a sync.',
};

export const NO_PRODUCTS: EmptyStateProps = {
  icon: 'cube-outline',
  title: 'No products yet',
  message: 'Products created in the desktop software appear here after a sync.',
};

export const NO_BILLS: EmptyStateProps = {
  icon: 'checkmark-done-outline',
  tone: 'good',
  title: 'No pending bills',
  message: 'Everything is settled. New bills appear here after a sync.',
};

export const NO_BILLS_IN_RANGE: EmptyStateProps = {
  icon: 'calendar-outline',
  title: 'No bills in this range',
  message: 'Choose All to see every pending bill.',
};

export const NO_CONTACTS: EmptyStateProps = {
  icon: 'people-outline',
  title: 'No contacts yet',
  message: 'Contact details entered in the desktop software appear here after a sync.',
};
