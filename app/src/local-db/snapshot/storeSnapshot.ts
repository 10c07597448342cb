import { normalizeModules } from '@carryfolio/contract/modules';
import type { SnapshotHeader } from '@carryfolio/contract/snapshot';
import type { SqlConnection } from '../../core/services';
import type { SnapshotSource } from '../Cache';
import { CacheError } from '../CacheError';
import type { ConnectionQueue } from '../connectionQueue';
import { recordSyncSuccess } from '../repositories/companies';
import { ByteReader } from './ByteReader';
import { INSERT_STATEMENTS } from './insertStatements';
import { readBatches, readHeader } from './splitSnapshot';

async function insertHeader(connection: SqlConnection, header: SnapshotHeader): Promise<number> {
  const modules = normalizeModules(header.permissions[0].modules);
  const { lastInsertRowId } = await connection.runAsync(
    'INSERT INTO snapshots (company_json, modules_json, data_version) VALUES (?, ?, ?)',
    [JSON.stringify(header.company), JSON.stringify(modules), header.dataVersion],
  );
  return lastInsertRowId;
}

/** Each batch is a separate task of `queue`, so reads of the published snapshot run in between. */
export async function storeSnapshot(
  queue: ConnectionQueue,
  { companyId, chunks, signal, syncedAt }: SnapshotSource,
  onSnapshotCreated: (snapshotId: number) => void,
): Promise<void> {
  const reader = new ByteReader(chunks);
  try {
    const header = await readHeader(reader);
    if (header.company.id !== companyId) throw new CacheError('invalidSnapshot');
    const snapshotId = await queue.runDurableTask(async (connection) => {
      const id = await insertHeader(connection, header);
      onSnapshotCreated(id);
      return id;
    }, signal);

    await queue.beginBulkTransaction(signal);
    let position = 0;
    for await (const { section, bytes } of readBatches(reader, header)) {
      const params = [snapshotId, position, bytes];
      const { changes } = await queue.runTask(
        (connection) => connection.runAsync(INSERT_STATEMENTS[section], params),
        signal,
      );
      position += changes;
    }
    await queue.commitBulkTransaction(signal);

    await queue.runDurableTask(
      (connection) => recordSyncSuccess(connection, companyId, syncedAt, snapshotId),
      signal,
    );
  } finally {
    await reader.close();
  }
}
