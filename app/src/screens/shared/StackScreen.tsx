import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { ScreenHeader, type ScreenHeaderProps } from '../../components/ScreenHeader';
import { prefixFinancialYear } from '../../features/companies/companyLabels';
import { useOpenCompany } from '../../features/companies/useCompany';
import { useAppNavigation } from '../routes';
import { SyncBadge } from './SyncBadge';

interface StackScreenProps extends Omit<ScreenHeaderProps, 'onBack'> {
  children: ReactNode;
}

export function StackScreen({ children, ...headerProps }: StackScreenProps) {
  const navigation = useAppNavigation();
  return (
    <Screen header={<ScreenHeader onBack={() => navigation.goBack()} {...headerProps} />}>
      {children}
    </Screen>
  );
}

/** A screen of accounting data. It names the financial year and warns when data may be old. */
export function DataScreen({ subtitle, children, ...headerProps }: StackScreenProps) {
  const company = useOpenCompany();
  return (
    <StackScreen subtitle={prefixFinancialYear(company, subtitle)} {...headerProps}>
      <SyncBadge />
      {children}
    </StackScreen>
  );
}
