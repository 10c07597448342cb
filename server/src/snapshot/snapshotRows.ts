import { encodeAmount } from '@carryfolio/contract/amount';
import type { Books } from '@carryfolio/contract/books';
import { compareDays } from '@carryfolio/contract/calendarDay';
import { foldSearchText } from '@carryfolio/contract/searchText';
import { compareNaturally } from './naturalOrder';
import { findFirstValidNumber } from './phoneNumbers';

type LedgerNames = Map<string, string>;

function buildSearchText(...fields: (string | null | undefined)[]): string {
  return foldSearchText([...new Set(fields)].filter(Boolean).join(' '));
}

function buildLedgerRows({ ledgers }: Books) {
  return ledgers
    .toSorted((a, b) => compareNaturally(a.name, b.name))
    .map((ledger) => ({
      ...ledger,
      openingBalance: encodeAmount(ledger.openingBalance),
      closingBalance: encodeAmount(ledger.closingBalance),
      searchText: buildSearchText(ledger.name),
    }));
}

function buildProductRows({ products }: Books) {
  const byCode = products.toSorted(
    (a, b) => compareNaturally(a.code, b.code) || compareNaturally(a.name, b.name),
  );
  return byCode
    .map((product, codePosition) => ({
      ...product,
      purchaseRate: encodeAmount(product.purchaseRate),
      saleRate: encodeAmount(product.saleRate),
      mrp: encodeAmount(product.mrp),
      codePosition,
      searchText: buildSearchText(product.name, product.code),
    }))
    .sort((a, b) => compareNaturally(a.name, b.name));
}

function buildBillRows({ bills }: Books, ledgerNames: LedgerNames) {
  return bills
    .toSorted((a, b) => compareDays(a.dueDate, b.dueDate))
    .map((bill) => ({
      ...bill,
      pendingAmount: encodeAmount(bill.pendingAmount),
      searchText: buildSearchText(ledgerNames.get(bill.ledgerId), bill.billNo),
    }));
}

/** An invalid number keeps the typed text as its `value` and has no `display`. */
function normalizeNumber(rawText: string | null, country: string) {
  const number = rawText ? findFirstValidNumber(rawText, country) : undefined;
  return {
    value: number?.number ?? rawText,
    display: number?.formatInternational() ?? null,
    searchForms: [number?.number, rawText, rawText?.replace(/[\s().-]/g, '')],
  };
}

function buildContactRows({ company, contacts, ledgers }: Books, ledgerNames: LedgerNames) {
  // A ledger's primary contact is the one that it names, or else its first.
  const primaryContactIds = new Map(
    contacts.toReversed().map((contact) => [contact.ledgerId, contact.id]),
  );
  for (const ledger of ledgers) {
    if (ledger.contactId !== null) primaryContactIds.set(ledger.id, ledger.contactId);
  }
  return contacts
    .map((contact) => {
      const ledgerName = ledgerNames.get(contact.ledgerId) ?? '';
      const phone = normalizeNumber(contact.phone, company.country);
      const mobile = normalizeNumber(contact.mobile, company.country);
      return {
        ...contact,
        name: contact.name || ledgerName,
        phone: phone.value,
        mobile: mobile.value,
        phoneDisplay: phone.display,
        mobileDisplay: mobile.display,
        isPrimary: primaryContactIds.get(contact.ledgerId) === contact.id,
        searchText: buildSearchText(
          contact.name,
          ledgerName,
          contact.address,
          contact.email,
          ...phone.searchForms,
          ...mobile.searchForms,
        ),
      };
    })
    .sort((a, b) => compareNaturally(a.name, b.name));
}

/** Sorts the rows and adds the fields that every phone would otherwise have to compute. */
export function buildSnapshotRows(books: Books) {
  const ledgerNames = new Map(books.ledgers.map((ledger) => [ledger.id, ledger.name]));
  return {
    ledgers: buildLedgerRows(books),
    entries: books.entries,
    products: buildProductRows(books),
    bills: buildBillRows(books, ledgerNames),
    contacts: buildContactRows(books, ledgerNames),
  };
}

export type SnapshotRows = ReturnType<typeof buildSnapshotRows>;
