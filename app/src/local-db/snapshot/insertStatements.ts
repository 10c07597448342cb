import type { Section } from '@carryfolio/contract/snapshot';

const extractValue = (path: string) => `item ->> '$${path}'`;

// Removing the point keeps the amount exact. Multiplying by 100 would go through a float.
const extractAmount = (path: string) => `CAST(replace(${extractValue(path)}, '.', '') AS INTEGER)`;

const extractBalance = (amountPath: string, sidePath: string) =>
  `${extractAmount(amountPath)} * iif(${extractValue(sidePath)} = 'Cr', -1, 1)`;

const ARRAY_OF_ROWS = `'[' || CAST(? AS TEXT) || ']'`;
// JSON strings cannot hold a raw line feed, so every one is the end of a page.
const ARRAY_OF_PAGES = `'[[' || replace(CAST(? AS TEXT), char(10) || ',', '],[') || ']]'`;

/** LIMIT and OFFSET stop SQLite from flattening the subquery and parsing `item` once per column. */
function buildInsert(table: string, jsonArray: string, columns: Record<string, string>): string {
  return `
    INSERT INTO ${table} (snapshot_id, ${Object.keys(columns).join(', ')})
    SELECT snapshot_id, ${Object.values(columns).join(', ')}
    FROM (
      SELECT ? AS snapshot_id, ? + key AS position, value AS item_json, jsonb(value) AS item
      FROM json_each(${jsonArray})
      LIMIT -1 OFFSET 0
    )`;
}

/** Parameters: the snapshot id, the position of the batch's first row, and the batch's bytes. */
export const INSERT_STATEMENTS: Record<Section, string> = {
  ledgers: buildInsert('ledgers', ARRAY_OF_ROWS, {
    position: 'position',
    id: extractValue('.id'),
    name: extractValue('.name'),
    ledger_group: extractValue('.group'),
    opening_balance: extractBalance('.openingBalance', '.openingSide'),
    closing_balance: extractBalance('.closingBalance', '.closingSide'),
    search_text: extractValue('.searchText'),
  }),
  entries: buildInsert('entry_pages', ARRAY_OF_PAGES, {
    ledger_id: extractValue('[0].ledgerId'),
    page_index: extractValue('[0].page.index'),
    first_date: extractValue('[0].date'),
    debit_before: extractAmount('[0].page.debitBefore'),
    credit_before: extractAmount('[0].page.creditBefore'),
    entries_json: 'item_json',
  }),
  products: buildInsert('products', ARRAY_OF_ROWS, {
    position: 'position',
    code_position: extractValue('.codePosition'),
    id: extractValue('.id'),
    code: extractValue('.code'),
    name: extractValue('.name'),
    product_group: extractValue('.group'),
    unit: extractValue('.unit'),
    stock_qty: extractValue('.stockQty'),
    purchase_rate: extractAmount('.purchaseRate'),
    sale_rate: extractAmount('.saleRate'),
    mrp: extractAmount('.mrp'),
    last_movement: extractValue('.lastMovement'),
    search_text: extractValue('.searchText'),
  }),
  bills: buildInsert('bills', ARRAY_OF_ROWS, {
    position: 'position',
    id: extractValue('.id'),
    ledger_id: extractValue('.ledgerId'),
    kind: extractValue('.kind'),
    bill_no: extractValue('.billNo'),
    bill_date: extractValue('.billDate'),
    due_date: extractValue('.dueDate'),
    pending_amount: extractAmount('.pendingAmount'),
    search_text: extractValue('.searchText'),
  }),
  contacts: buildInsert('contacts', ARRAY_OF_ROWS, {
    position: 'position',
    id: extractValue('.id'),
    ledger_id: extractValue('.ledgerId'),
    is_primary: extractValue('.isPrimary'),
    name: extractValue('.name'),
    phone: extractValue('.phone'),
    phone_display: extractValue('.phoneDisplay'),
    mobile: extractValue('.mobile'),
    mobile_display: extractValue('.mobileDisplay'),
    email: extractValue('.email'),
    address: extractValue('.address'),
    search_text: extractValue('.searchText'),
  }),
};
