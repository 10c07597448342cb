import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { ScreenHeader, type ScreenHeaderProps } from '../../components/ScreenHeader';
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

/** A screen that shows accounting data, and so must say when that data may be out of date. */
export function DataScreen({ children, ...headerProps }: StackScreenProps) {
  return (
    <StackScreen {...headerProps}>
      <SyncBadge />
      {children}
    </StackScreen>
  );
}
