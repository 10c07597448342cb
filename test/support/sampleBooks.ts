import { createHash } from 'node:crypto';

export function repeatRows(count, buildRow) {
  return Array.from({ length: count }, (_, index) => buildRow(index));
}

/**
 * Books in which every text contains `marker`, with a ledger for each reason to be revealed:
 * a receivable bill, a payable bill, a contact, and none.
 */
export function buildMarkedBooks(marker) {
  const ledgerIds = ['debtor', 'creditor', 'contact-only', 'unrelated'];
  return {
    company: { name: `${marker} company` },
    ledgers: ledgerIds.map((id, index) => ({
      id,
      name: `${marker} ledger ${id}`,
      openingBalance: 7_771_00 + index,
    })),
    entries: repeatRows(60, (index) => ({
      ledgerId: ledgerIds[index % 4],
      narration: `${marker} narration काम`,
      debit: 10_01,
    })),
    products: [{ name: `${marker} product`, purchaseRate: 6_661_00 }],
    bills: [
      { ledgerId: 'debtor', kind: 'receivable', billNo: `${marker} receivable` },
      { ledgerId: 'creditor', kind: 'payable', billNo: `${marker} payable` },
    ],
    contacts: ledgerIds.slice(0, 3).map((ledgerId, index) => ({
      ledgerId,
      name: `${marker} contact ${ledgerId}`,
      phone: `020-2345678${index}`,
      mobile: `987654321${index}`,
      email: `${marker}@${ledgerId}.example`,
      address: `${marker} address`,
    })),
  };
}

/** Marked books of about 20 MB that do not compress, so they overflow every socket buffer. */
export function buildLargeBooks(marker) {
  const entries = repeatRows(2_500, (index) => {
    const noise = createHash('shake256', { outputLength: 6_000 })
      .update(String(index))
      .digest('base64');
    return { ledgerId: 'debtor', narration: `${marker} ${noise}` };
  });
  return { ...buildMarkedBooks(marker), entries };
}
