import type { SnapshotReader } from '../Cache';
import type { ContactRow, Party, PhoneNumber, PhoneNumbers } from '../rows';
import { countRows, matchSearch, selectLedgerColumn, selectPage, selectRows } from './query';

/** A number has a display form only if it is valid, and then its value is in E.164 format. */
interface NumberColumns {
  phone: string | null;
  phoneDisplay: string | null;
  mobile: string | null;
  mobileDisplay: string | null;
}

const NUMBER_COLUMNS =
  'phone, phone_display AS phoneDisplay, mobile, mobile_display AS mobileDisplay';

function toPhoneNumber(value: string | null, display: string | null): PhoneNumber | null {
  if (value === null) return null;
  return display === null ? { display: value, e164: null } : { display, e164: value };
}

function convertNumbers<Row extends NumberColumns>({
  phone,
  phoneDisplay,
  mobile,
  mobileDisplay,
  ...otherColumns
}: Row) {
  return {
    ...otherColumns,
    phone: toPhoneNumber(phone, phoneDisplay),
    mobile: toPhoneNumber(mobile, mobileDisplay),
  };
}

export async function listContacts(
  reader: SnapshotReader,
  search: string,
  after: ContactRow | null,
): Promise<ContactRow[]> {
  const select = `
    SELECT position, id, name, email, address, ledger_id AS ledgerId, ${NUMBER_COLUMNS},
           ${selectLedgerColumn('contacts', 'name')} AS ledgerName,
           ${selectLedgerColumn('contacts', 'ledger_group')} AS ledgerGroup
    FROM contacts`;
  const records = await selectPage<Omit<ContactRow, keyof PhoneNumbers> & NumberColumns>(
    reader,
    select,
    matchSearch(search),
    after,
  );
  return records.map(convertNumbers);
}

export function countContacts(reader: SnapshotReader): Promise<number> {
  return countRows(reader, 'contacts', []);
}

export async function findParty(reader: SnapshotReader, ledgerId: string): Promise<Party | null> {
  const [ledger] = await selectRows<Omit<Party, keyof PhoneNumbers>>(
    reader,
    'SELECT id AS ledgerId, name, ledger_group AS "group" FROM ledgers',
    [['id = ?', ledgerId]],
  );
  if (!ledger) return null;
  const [numbers] = await selectRows<NumberColumns>(
    reader,
    `SELECT ${NUMBER_COLUMNS} FROM contacts`,
    [['ledger_id = ?', ledgerId], ['is_primary']],
  );
  return { ...ledger, ...(numbers ? convertNumbers(numbers) : { phone: null, mobile: null }) };
}
