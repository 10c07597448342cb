import type { Module } from '@carryfolio/contract/modules';
import { BILL_MODULES } from '@carryfolio/contract/visibility';
import type { RouteName, RouteParams } from '../screens/routes';

export type AppPhase = 'signedOut' | 'cacheUnreadable' | 'noCompany' | 'companyOpen';

interface RouteAccess<Params> {
  /** The route exists only in this phase. A phase starts on the first of its routes. */
  phase: AppPhase;
  getRequiredModules(params: Params): Module[];
}

function requirePhase(phase: AppPhase): RouteAccess<unknown> {
  return { phase, getRequiredModules: () => [] };
}

function requireModules(...modules: Module[]): RouteAccess<unknown> {
  return { phase: 'companyOpen', getRequiredModules: () => modules };
}

const BILL_ACCESS: RouteAccess<RouteParams['BillList']> = {
  phase: 'companyOpen',
  getRequiredModules: ({ kind }) => [BILL_MODULES[kind]],
};

const ROUTE_ACCESS: { [Name in RouteName]: RouteAccess<RouteParams[Name]> } = {
  SignIn: requirePhase('signedOut'),
  CacheRecovery: requirePhase('cacheUnreadable'),
  CompanyPicker: requirePhase('noCompany'),
  Home: requirePhase('companyOpen'),
  SwitchCompany: requirePhase('companyOpen'),
  Settings: requirePhase('companyOpen'),
  LedgerList: requireModules('ledgers'),
  LedgerStatement: requireModules('ledgers'),
  ProductList: requireModules('products'),
  ProductDetail: requireModules('products'),
  BillList: BILL_ACCESS,
  PartyOutstanding: BILL_ACCESS,
  AddressBook: requireModules('addressBook'),
  SendReminder: requireModules('receivables', 'sms'),
  TemplateList: requireModules('sms'),
  TemplateEditor: requireModules('sms'),
};

export function listRoutes(phase: AppPhase): RouteName[] {
  return (Object.keys(ROUTE_ACCESS) as RouteName[]).filter(
    (name) => ROUTE_ACCESS[name].phase === phase,
  );
}

export function needsCompany(name: RouteName): boolean {
  return ROUTE_ACCESS[name].phase === 'companyOpen';
}

export function isRoutePermitted<Name extends RouteName>(
  name: Name,
  params: RouteParams[Name],
  modules: Module[],
): boolean {
  return ROUTE_ACCESS[name].getRequiredModules(params).every((module) => modules.includes(module));
}
