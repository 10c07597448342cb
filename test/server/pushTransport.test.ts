import { gzipSync } from 'node:zlib';
import { MAX_PUSH_BYTES, MAX_ROW_COUNT } from '@carryfolio/contract/push/schemas';
import { buildBooks, toCompanyPush } from '@carryfolio/dev/fixtures/buildBooks';
import { describe, expect, test } from 'vitest';
import { fetchCompanies, sendRequest } from '../support/http';
import { buildMarkedBooks, repeatRows } from '../support/sampleBooks';
import { startSeededServer } from '../support/seededServer';

const BOOKS = buildMarkedBooks('Café');
const PUSH = toCompanyPush(buildBooks(BOOKS));
const JSON_TEXT = JSON.stringify(PUSH, null, 2);
const GZIP = { 'Content-Encoding': 'gzip' };
const MEBIBYTE_OF_SPACES = Buffer.alloc(2 ** 20, ' ');
const OVERSIZED_CHUNKS = repeatRows(MAX_PUSH_BYTES / 2 ** 20 + 1, () => MEBIBYTE_OF_SPACES);

/** Pushes `body` over the same books and reports whether the stored books changed. */
async function pushBody(body, headers = {}) {
  const server = await startSeededServer(BOOKS);
  const [before] = await fetchCompanies(server, server.token);
  const response = await sendRequest(server, 'PUT /desktop/companies/main', {
    bearer: server.installationKey,
    body,
    headers,
  });
  const [after] = await fetchCompanies(server, server.token);
  return {
    status: response.status,
    message: response.body.message,
    hasChanged: before.dataVersion !== after.dataVersion,
  };
}

test.each([
  ['a byte-order mark', `\ufeff${JSON_TEXT}`],
  ['CRLF line ends', JSON_TEXT.replaceAll('\n', '\r\n')],
  ['gzip', gzipSync(JSON_TEXT), GZIP],
  ['a size that needs the worker process', JSON_TEXT + MEBIBYTE_OF_SPACES],
])('the same books with %s give the same dataVersion', async (_name, body, headers = {}) => {
  expect(await pushBody(body, headers)).toMatchObject({ status: 200, hasChanged: false });
});

describe('a refused push changes nothing', () => {
  test.each([
    ['Windows-1252', 400, 'UTF-8', () => pushBody(Buffer.from(JSON_TEXT, 'latin1'))],
    ['UTF-16', 400, 'UTF-8', () => pushBody(Buffer.from(`\ufeff${JSON_TEXT}`, 'utf16le'))],
    ['truncated JSON', 400, 'JSON', () => pushBody(JSON_TEXT.slice(0, -10))],
    [
      'truncated gzip',
      400,
      'truncated',
      () => pushBody(gzipSync(JSON_TEXT).subarray(0, -10), GZIP),
    ],
    ['an unknown encoding', 415, 'gzip', () => pushBody(JSON_TEXT, { 'Content-Encoding': 'br' })],
    [
      'a missing entry',
      422,
      'ledgers[0].closingBalance',
      () => pushBody({ ...PUSH, entries: PUSH.entries.slice(1) }),
    ],
    [
      'too many entries',
      413,
      'entries',
      () => pushBody({ ...PUSH, entries: Array(MAX_ROW_COUNT + 1).fill(0) }),
    ],
    ['an oversized Content-Length', 413, 'exceeds', () => pushBody(new Blob(OVERSIZED_CHUNKS))],
    [
      'an oversized chunked body',
      413,
      'exceeds',
      () => pushBody(ReadableStream.from(OVERSIZED_CHUNKS)),
    ],
    [
      'gzip that expands to 8 GiB',
      413,
      'exceeds',
      () => pushBody(Buffer.concat(Array(8192).fill(gzipSync(MEBIBYTE_OF_SPACES))), GZIP),
    ],
  ])('%s gets %i', async (_name, status, cause, sendPush) => {
    expect(await sendPush()).toEqual({
      status,
      message: expect.stringContaining(cause),
      hasChanged: false,
    });
  });
});
