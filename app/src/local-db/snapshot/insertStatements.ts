import type { Section } from '@carryfolio/contract/snapshot';

const extractValue = (path: string) => `item ->> '$${path}'`;

// Removing the point keeps the amount exact. Multiplying by 100 would go through a float.
const extractAmount = (path: string) => `CAST(replace(${extractValue(path)}, '.', '') AS INTEGER)`;

const extractBalance = (amountPath: string, sidePath: string) =>
  `${extractAmount(amountPath)} * iif(${extractValue(sidePath)} = 'Cr', -1, 1)`;

// LIMIT and OFFSET stop SQLite from flattening this and parsing `item` once per column.
const SELECT_ROWS = `
  SELECT ? AS snapshot_id, ? + key AS position, jsonb(value) AS item
  FROM json_each('[' || CAST(? AS TEXT) || ']')
  LIMIT -1 OFFSET 0`;

// One item for each line. JSON strings cannot hold a raw line feed, so every one ends a page.
const SELECT_PAGES = `
  SELECT ? AS snapshot_id, ? + key AS position, jsonb(value) AS item, value AS item_json
  FROM json_each('[[' || replace(CAST(? AS TEXT), char(10) || ',', '],[') || ']]')
  LIMIT -1 OFFSET 0`;

function buildInsert(table: string, selectItems: string, columns: Record<string, string>): string {
  return `
    INSERT INTO ${table} (snapshot_id, ${Object.keys(columns).join(', ')})
    SELECT snapshot_id, ${Object.values(columns).join(', ')} FROM (${selectItems})`;
}

/** Parameters: the snapshot id, the position of the batch's first row, and the batch's bytes. */
export const INSERT_STATEMENTS: Record<Section, string> = {
  ledgers: buildInsert('ledgers', SELECT_ROWS, {
    position: 'position',
    id: extractValue('.id'),
    name: extractValue('.name'),
    ledger_group: extractValue('.group'),
    opening_balance: extractBalance('.openingBalance', '.openingSide'),
    closing_balance: extractBalance('.closingBalance', '.closingSide'),
    search_text: extractValue('.searchText'),
  }),
  entries: buildInsert('entry_pages', SELECT_PAGES, {
    ledger_id: extractValue('[0].ledgerId'),
    first_date: extractValue('[0].date'),
    last_date: extractValue('[0].page.lastDate'),
    cumulative_count: extractValue('[0].page.entryCount'),
    cumulative_debit: extractAmount('[0].page.debit'),
    cumulative_credit: extractAmount('[0].page.credit'),
    entries_json: 'item_json',
  }),
  products: buildInsert('products', SELECT_ROWS, {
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
  bills: buildInsert('bills', SELECT_ROWS, {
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
  contacts: buildInsert('contacts', SELECT_ROWS, {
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
