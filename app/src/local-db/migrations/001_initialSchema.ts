/*
 * Every row belongs to a snapshot, and `companies.snapshot_id` names the published one. `position`
 * is the row's index in the download, which the server has sorted. Amounts are hundredths, and
 * balances are signed, Dr positive. A nullable column is one that some module sets do not reveal.
 */
export const INITIAL_SCHEMA = `
  CREATE TABLE companies (
    id TEXT PRIMARY KEY,
    position INTEGER NOT NULL,
    listing_json TEXT NOT NULL,
    snapshot_id INTEGER,
    pushed_at INTEGER,
    synced_at INTEGER,
    last_error TEXT
  ) STRICT;

  CREATE TABLE snapshots (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    company_json TEXT NOT NULL,
    modules_json TEXT NOT NULL,
    data_version INTEGER,
    needs_pruning INTEGER NOT NULL DEFAULT 0
  ) STRICT;

  CREATE TABLE ledgers (
    snapshot_id INTEGER NOT NULL,
    position INTEGER NOT NULL,
    search_text TEXT,
    ledger_group TEXT NOT NULL,
    opening_balance INTEGER,
    closing_balance INTEGER,
    id TEXT NOT NULL,
    name TEXT NOT NULL,
    PRIMARY KEY (snapshot_id, position)
  ) STRICT, WITHOUT ROWID;
  CREATE UNIQUE INDEX ledgers_by_id ON ledgers (snapshot_id, id);

  CREATE TABLE entry_pages (
    snapshot_id INTEGER NOT NULL,
    ledger_id TEXT NOT NULL,
    cumulative_count INTEGER NOT NULL,
    first_date TEXT NOT NULL,
    last_date TEXT NOT NULL,
    cumulative_debit INTEGER NOT NULL,
    cumulative_credit INTEGER NOT NULL,
    entries_json TEXT NOT NULL
  ) STRICT;
  CREATE INDEX entry_pages_by_ledger ON entry_pages (
    snapshot_id, ledger_id, cumulative_count,
    first_date, last_date, cumulative_debit, cumulative_credit
  );

  CREATE TABLE products (
    snapshot_id INTEGER NOT NULL,
    position INTEGER NOT NULL,
    search_text TEXT NOT NULL,
    code_position INTEGER NOT NULL,
    id TEXT NOT NULL,
    code TEXT NOT NULL,
    name TEXT NOT NULL,
    product_group TEXT NOT NULL,
    unit TEXT NOT NULL,
    stock_qty TEXT NOT NULL,
    purchase_rate INTEGER NOT NULL,
    sale_rate INTEGER NOT NULL,
    mrp INTEGER NOT NULL,
    last_movement TEXT,
    PRIMARY KEY (snapshot_id, position)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX products_by_code ON products (snapshot_id, code_position);

  CREATE TABLE bills (
    snapshot_id INTEGER NOT NULL,
    kind TEXT NOT NULL,
    due_date TEXT NOT NULL,
    position INTEGER NOT NULL,
    pending_amount INTEGER NOT NULL,
    search_text TEXT NOT NULL,
    id TEXT NOT NULL,
    ledger_id TEXT NOT NULL,
    bill_no TEXT NOT NULL,
    bill_date TEXT NOT NULL,
    PRIMARY KEY (snapshot_id, kind, due_date, position)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX bills_by_ledger ON bills (snapshot_id, kind, ledger_id);

  CREATE TABLE contacts (
    snapshot_id INTEGER NOT NULL,
    position INTEGER NOT NULL,
    search_text TEXT,
    id TEXT NOT NULL,
    ledger_id TEXT NOT NULL,
    is_primary INTEGER NOT NULL,
    name TEXT,
    phone TEXT,
    phone_display TEXT,
    mobile TEXT,
    mobile_display TEXT,
    email TEXT,
    address TEXT,
    PRIMARY KEY (snapshot_id, position)
  ) STRICT, WITHOUT ROWID;
  CREATE UNIQUE INDEX primary_contacts ON contacts (snapshot_id, ledger_id) WHERE is_primary;
`;
