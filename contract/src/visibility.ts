import { BILL_KINDS, type BillKind } from './books';
import type { Module } from './modules';

export const BILL_MODULES = {
  receivable: 'receivables',
  payable: 'payables',
} as const satisfies Record<BillKind, Module>;

/**
 * - `full`: every field of every contact.
 * - `numbers`: the phone and mobile of every contact.
 * - `receivableMobiles`: the mobile of each party that has a receivable bill.
 */
export type ContactDetail = 'full' | 'numbers' | 'receivableMobiles' | 'none';

/**
 * The data that a set of modules reveals. Without `hasLedgers`, a ledger's id, name and group are
 * still revealed when it has a revealed bill or, with `full` contact detail, a contact.
 */
export interface Visibility {
  hasLedgers: boolean;
  hasProducts: boolean;
  billKinds: BillKind[];
  contactDetail: ContactDetail;
}

function getContactDetail(modules: readonly Module[]): ContactDetail {
  if (modules.includes('addressBook')) return 'full';
  if (modules.includes('ledgers')) return 'numbers';
  if (modules.includes('receivables') && modules.includes('sms')) return 'receivableMobiles';
  return 'none';
}

export function getVisibility(modules: readonly Module[]): Visibility {
  return {
    hasLedgers: modules.includes('ledgers'),
    hasProducts: modules.includes('products'),
    billKinds: BILL_KINDS.filter((kind) => modules.includes(BILL_MODULES[kind])),
    contactDetail: getContactDetail(modules),
  };
}
