import { UNCOMPRESSED_LENGTH_HEADER } from '@carryfolio/contract/phoneApi';
import { idField } from '@carryfolio/contract/push/fields';
import { and, eq } from 'drizzle-orm';
import { Hono } from 'hono';
import { ReadableStream as NodeReadableStream } from 'node:stream/web';
import { requireSession } from '../auth/sessions';
import { snapshotChunks } from '../db/schema';
import { HttpError } from '../http/HttpError';
import type { ServerContext } from '../ServerContext';
import { assembleDownload } from '../snapshot/assembleDownload';
import { listCompanies, selectPermittedSnapshots } from './companyAccess';

async function readChunk(
  { database, logger }: ServerContext,
  snapshotId: string,
  chunkIndex: number,
) {
  const [chunk] = await database
    .select({ deflated: snapshotChunks.deflated })
    .from(snapshotChunks)
    .where(
      and(eq(snapshotChunks.snapshotId, snapshotId), eq(snapshotChunks.chunkIndex, chunkIndex)),
    )
    .catch((error) => {
      // The status is already sent, so the app's error handler does not see this.
      logger.error({ error }, 'download failed');
      return [];
    });
  if (!chunk) throw new Error(`Cannot read chunk ${chunkIndex} of snapshot ${snapshotId}.`);
  return chunk.deflated;
}

export function createCompanyRoutes(context: ServerContext) {
  const { database } = context;
  return new Hono()
    .use(requireSession(context))
    .get('/', async (c) => c.json(await listCompanies(database, c.var.principal)))
    .get('/:id/snapshot', async (c) => {
      const session = c.var.principal;
      const companyId = idField.safeParse(c.req.param('id')).data;
      const [permitted] = companyId
        ? await selectPermittedSnapshots(database, session, companyId)
        : [];
      if (!permitted)
        throw new HttpError('companyForbidden', 'This company is not shared with this user.');

      const { snapshot, modules } = permitted;
      const download = assembleDownload(
        snapshot,
        { companyId: snapshot.companyId, userId: session.userId, modules },
        (chunkIndex) => readChunk(context, snapshot.id, chunkIndex),
      );
      return c.body(NodeReadableStream.from(download.gzipChunks) as ReadableStream, 200, {
        'Content-Type': 'application/json',
        'Content-Encoding': 'gzip',
        [UNCOMPRESSED_LENGTH_HEADER]: String(download.byteLength),
      });
    });
}
