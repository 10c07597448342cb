import type { Module } from '@carryfolio/contract/modules';
import { getVisibility, type Visibility } from '@carryfolio/contract/visibility';
import type { SqlConnection } from '../../core/services';
import type { ConnectionQueue } from '../connectionQueue';

// These bound the rollback journal of one step and the time that a read waits behind it.
const ENTRY_PAGES_PER_STEP = 1_000;
const FREE_PAGES_PER_STEP = 500;

interface ObsoleteSnapshot {
  id: number;
  modulesJson: string;
  /** Null unless the snapshot is published. */
  companyId: string | null;
}

/**
 * Returns statements that reduce a snapshot to what `visibility` reveals. Each one changes no row
 * once its work is done.
 */
function listPruningStatements(snapshotId: number, visibility: Visibility): string[] {
  const { hasLedgers, hasProducts, billKinds, contactDetail } = visibility;
  const inSnapshot = `snapshot_id = ${snapshotId}`;
  const statements: string[] = [];
  const deleteRows = (table: string, condition = 'TRUE') => {
    statements.push(`DELETE FROM ${table} WHERE ${inSnapshot} AND ${condition}`);
  };
  const clearColumns = (table: string, columns: string[]) => {
    statements.push(`
      UPDATE ${table} SET ${columns.map((column) => `${column} = NULL`).join(', ')}
      WHERE ${inSnapshot} AND coalesce(${columns.join(', ')}) IS NOT NULL`);
  };
  const selectLedgerIds = (table: string) => `SELECT ledger_id FROM ${table} WHERE ${inSnapshot}`;

  if (!hasLedgers) {
    statements.push(`
      DELETE FROM entry_pages WHERE rowid IN
        (SELECT rowid FROM entry_pages WHERE ${inSnapshot} LIMIT ${ENTRY_PAGES_PER_STEP})`);
  }
  if (!hasProducts) deleteRows('products');
  deleteRows('bills', `kind NOT IN (${billKinds.map((kind) => `'${kind}'`).join(', ')})`);

  if (contactDetail === 'none') deleteRows('contacts');
  if (contactDetail === 'receivableMobiles') {
    deleteRows(
      'contacts',
      `ledger_id NOT IN (${selectLedgerIds('bills')} AND kind = 'receivable')`,
    );
    clearColumns('contacts', ['phone', 'phone_display']);
  }
  if (contactDetail !== 'full')
    clearColumns('contacts', ['name', 'email', 'address', 'search_text']);

  if (!hasLedgers) {
    const partyTables = contactDetail === 'full' ? ['bills', 'contacts'] : ['bills'];
    deleteRows('ledgers', `id NOT IN (${partyTables.map(selectLedgerIds).join(' UNION ALL ')})`);
    clearColumns('ledgers', ['opening_balance', 'closing_balance', 'search_text']);
  }
  return statements;
}

/**
 * Runs one erasing statement and returns its snapshot, or null if none is left. Each step looks up
 * its own work, because the database can be wiped or a download can start between two steps.
 */
async function runErasingStep(
  connection: SqlConnection,
  downloadingIds: number[],
): Promise<ObsoleteSnapshot | null> {
  const [snapshot] = await connection.getAllAsync<ObsoleteSnapshot>(
    `SELECT snapshots.id, modules_json AS modulesJson, companies.id AS companyId
     FROM snapshots LEFT JOIN companies ON snapshot_id = snapshots.id
     WHERE (needs_pruning OR companyId IS NULL) AND snapshots.id NOT IN (${downloadingIds.join()})
     LIMIT 1`,
    [],
  );
  if (!snapshot) return null;

  const isPublished = snapshot.companyId !== null;
  const modules: Module[] = isPublished ? JSON.parse(snapshot.modulesJson) : [];
  const statements = [
    ...listPruningStatements(snapshot.id, getVisibility(modules)),
    isPublished
      ? `UPDATE snapshots SET needs_pruning = 0 WHERE id = ${snapshot.id}`
      : `DELETE FROM snapshots WHERE id = ${snapshot.id}`,
  ];
  for (const statement of statements) {
    const { changes } = await connection.runAsync(statement, []);
    if (changes > 0) break;
  }
  return snapshot;
}

/**
 * Shrinks the file by one step and returns whether it did. Free pages can hold the rows of a
 * download that was rolled back, which secure_delete does not overwrite.
 */
async function releaseFreePages(connection: SqlConnection): Promise<boolean> {
  const [row] = await connection.getAllAsync<{ freelist_count: number }>(
    'PRAGMA freelist_count',
    [],
  );
  if (!row?.freelist_count) return false;
  await connection.execAsync(`PRAGMA incremental_vacuum(${FREE_PAGES_PER_STEP})`);
  return true;
}

/** Returns the ids of the companies whose published snapshot was pruned. */
export async function eraseObsoleteData(
  queue: ConnectionQueue,
  getDownloadingIds: () => number[],
): Promise<string[]> {
  const prunedCompanyIds = new Set<string>();
  while (true) {
    const snapshot = await queue.runDurableTask((connection) =>
      runErasingStep(connection, getDownloadingIds()),
    );
    if (!snapshot) break;
    if (snapshot.companyId !== null) prunedCompanyIds.add(snapshot.companyId);
  }
  let hasFreePages = true;
  while (hasFreePages) hasFreePages = await queue.runTask(releaseFreePages);
  return [...prunedCompanyIds];
}
