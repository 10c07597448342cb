import {
  getSectionPrefix,
  SECTIONS,
  SNAPSHOT_FORMAT_VERSION,
  SNAPSHOT_SUFFIX,
  snapshotHeaderSchema,
  type Section,
  type SnapshotHeader,
} from '@carryfolio/contract/snapshot';
import { parseJson } from '../../core/parseJson';
import { CacheError } from '../CacheError';
import type { ByteReader } from './ByteReader';

const MAX_HEADER_BYTES = 8 * 1024;
const BATCH_BYTES = 256 * 1024;
const LINE_FEED = 0x0a;
const COMMA = 0x2c;

export interface RowBatch {
  section: Section;
  /** Whole lines of comma-separated rows, in UTF-8. */
  bytes: Uint8Array;
}

export async function readHeader(reader: ByteReader): Promise<SnapshotHeader> {
  const bytes = await reader.read(MAX_HEADER_BYTES);
  const [firstLine = ''] = new TextDecoder().decode(bytes).split('\n', 1);
  // A newer format may change everything except the position of formatVersion.
  const formatVersion = Number(/^\{"formatVersion":(\d+)/.exec(firstLine)?.[1]);
  if (formatVersion > SNAPSHOT_FORMAT_VERSION) throw new CacheError('newerFormat');

  const header = parseJson(snapshotHeaderSchema, `${firstLine}}`);
  if (!header) throw new CacheError('invalidSnapshot');
  reader.unread(bytes.subarray(bytes.indexOf(LINE_FEED) + 1));
  return header;
}

async function expectText(reader: ByteReader, expected: string, byteCount = expected.length) {
  const actual = new TextDecoder().decode(await reader.read(byteCount));
  if (actual !== expected) throw new CacheError('invalidSnapshot');
}

/** Reads about `targetBytes` of whole lines, and at least one line, within `maxBytes`. */
async function readLines(
  reader: ByteReader,
  targetBytes: number,
  maxBytes: number,
): Promise<Uint8Array> {
  const bytes = await reader.read(Math.min(targetBytes, maxBytes));
  // Searching from the end scans only one line. Scanning every byte is slow under Hermes.
  const linesLength = bytes.lastIndexOf(LINE_FEED) + 1;
  reader.unread(bytes.subarray(linesLength));
  if (linesLength > 0) return bytes.subarray(0, linesLength);
  if (bytes.length < targetBytes) throw new CacheError('invalidSnapshot');
  return readLines(reader, targetBytes * 2, maxBytes);
}

/** Splits the rest of a snapshot into batches without parsing it. Completes only if it is whole. */
export async function* readBatches(
  reader: ByteReader,
  header: SnapshotHeader,
  batchBytes = BATCH_BYTES,
): AsyncGenerator<RowBatch> {
  for (const section of SECTIONS) {
    await expectText(reader, getSectionPrefix(section));
    let remainingBytes = header.sectionBytes[section];
    while (remainingBytes > 0) {
      const lines = await readLines(reader, batchBytes, remainingBytes);
      remainingBytes -= lines.length;
      yield { section, bytes: lines[0] === COMMA ? lines.subarray(1) : lines };
    }
  }
  // Asking for an extra byte reads to the end of input, where the gzip checksum is verified.
  await expectText(reader, SNAPSHOT_SUFFIX, SNAPSHOT_SUFFIX.length + 1);
}
