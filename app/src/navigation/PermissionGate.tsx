import type { RouteProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { OpenCompanyContext, useSelectedCompany } from '../features/companies/useCompany';
import type { RouteParams } from '../screens/routes';
import { NoPermissionScreen } from '../screens/shared/NoPermissionScreen';
import { isRoutePermitted, needsCompany } from './routeAccess';

interface PermissionGateProps {
  route: RouteProp<RouteParams>;
  children: ReactNode;
}

/** Wraps every route. A screen can read accounting data only through the company it provides. */
export function PermissionGate({ route, children }: PermissionGateProps) {
  const company = useSelectedCompany();
  if (!needsCompany(route.name)) return children;
  if (!company) return null;
  if (!isRoutePermitted(route.name, route.params, company.modules)) return <NoPermissionScreen />;
  return <OpenCompanyContext value={company}>{children}</OpenCompanyContext>;
}
