import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { pathToFileURL } from 'node:url';
import { MAX_PUSH_BYTES } from '@carryfolio/contract/push/schemas';
import type { Context } from 'hono';
import PQueue from 'p-queue';
import { HttpError } from '../http/HttpError';
import { getRequestBody, type RequestBody } from '../http/requestBody';
import type { BuiltSnapshot } from '../snapshot/buildSnapshot';
import { processPush } from './processPush';
import type { PushWorkerReply } from './pushWorker';

/** A body of this size takes less time than starting a process. */
const MAX_INLINE_BYTES = 16 * 1024;
const WORKER_HEAP_MEGABYTES = 2048;
const TSX_URL = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;

const workerQueue = new PQueue({ concurrency: 4 });
const installationQueues = new Map<string, PQueue>();

/** Keeps one installation's stalled uploads from occupying every worker. */
function getInstallationQueue(installationId: string): PQueue {
  const queue = installationQueues.get(installationId) ?? new PQueue({ concurrency: 2 });
  installationQueues.set(installationId, queue);
  return queue;
}

/** Uses a process because a thread that exhausts its heap in JSON.parse aborts the whole server. */
async function runWorker(body: RequestBody): Promise<BuiltSnapshot> {
  const worker = fork(
    new URL('./pushWorker.ts', import.meta.url),
    body.isGzipped ? ['--gzip'] : [],
    {
      execArgv: ['--import', TSX_URL, `--max-old-space-size=${WORKER_HEAP_MEGABYTES}`],
      stdio: ['pipe', 'inherit', 'ignore', 'ipc'],
      serialization: 'advanced',
      // A stop signal sent to the server's process group must not end a running push.
      detached: true,
    },
  );
  let reply = undefined as PushWorkerReply | undefined;
  worker.once('message', (message: PushWorkerReply) => (reply = message));
  // The pipe breaks when the worker rejects the body early or the client disconnects.
  // The reply reports both.
  pipeline(body.chunks, worker.stdin as Writable).catch(() => undefined);

  const [exitCode, signal] = await once(worker, 'close');
  if (reply && 'snapshot' in reply) return reply.snapshot;
  if (reply) throw new HttpError(reply.error.code, reply.error.message, reply.error.problems);
  if (signal === 'SIGABRT') {
    throw new HttpError(
      'payloadTooLarge',
      `The push needs more than ${WORKER_HEAP_MEGABYTES} MB of memory.`,
    );
  }
  throw new Error(`The push worker ended with exitCode=${exitCode}, signal=${signal}.`);
}

/** Builds the snapshot for a push request without stalling other requests. */
export function dispatchPush(c: Context, installationId: string): Promise<BuiltSnapshot> {
  const body = getRequestBody(c, MAX_PUSH_BYTES);
  const isSmall = !body.isGzipped && Number(c.req.header('Content-Length')) <= MAX_INLINE_BYTES;
  if (isSmall) return processPush(body);
  return getInstallationQueue(installationId).add(() => workerQueue.add(() => runWorker(body)));
}
