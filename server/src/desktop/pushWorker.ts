import type { ErrorResponse } from '@carryfolio/contract/errors';
import { MAX_PUSH_BYTES } from '@carryfolio/contract/push/schemas';
import { HttpError } from '../http/HttpError';
import { createLogger } from '../logger';
import type { BuiltSnapshot } from '../snapshot/buildSnapshot';
import { processPush } from './processPush';

// The child process of `dispatchPush`: reads one push from standard input and replies over IPC.

export type PushWorkerReply = { snapshot: BuiltSnapshot } | { error: ErrorResponse };

async function buildReply(): Promise<PushWorkerReply> {
  try {
    const isGzipped = process.argv.includes('--gzip');
    return {
      snapshot: await processPush({ chunks: process.stdin, isGzipped, maxBytes: MAX_PUSH_BYTES }),
    };
  } catch (error) {
    if (error instanceof HttpError) return { error: error.toResponseBody() };
    createLogger().error({ error }, 'push worker failed');
    return { error: { code: 'internalError', message: 'The push could not be processed.' } };
  }
}

process.send?.(await buildReply(), () => process.exit());
