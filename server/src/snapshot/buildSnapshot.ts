import { createHash } from 'node:crypto';
import type { Books } from '@carryfolio/contract/books';
import { listModuleSets } from '@carryfolio/contract/modules';
import type { Company } from '@carryfolio/contract/phoneApi';
import { SNAPSHOT_FORMAT_VERSION } from '@carryfolio/contract/snapshot';
import {
  combineChecksums,
  computeChecksum,
  deflateSegment,
  EMPTY_CHECKSUM,
  type Checksum,
} from './gzipFraming';
import { selectSnapshotParts, type SnapshotPart } from './snapshotParts';
import { buildSnapshotRows } from './snapshotRows';

/** In characters before compression. A download holds a few chunks in memory at a time. */
const CHUNK_LENGTH = 1024 * 1024;

export interface StoredPart extends Checksum {
  chunkIndexes: number[];
}

/** Keyed by `SnapshotPart.key`. */
export type PartManifest = Record<string, StoredPart>;

export interface SnapshotMetadata {
  company: Omit<Company, 'id'>;
  formatVersion: number;
  contentHash: string;
  manifest: PartManifest;
}

export interface BuiltSnapshot extends SnapshotMetadata {
  chunks: Uint8Array[];
}

function listDistinctParts(): Iterable<SnapshotPart> {
  const parts = listModuleSets().flatMap((modules) =>
    Object.values(selectSnapshotParts(modules)).flat(),
  );
  return new Map(parts.map((part) => [part.key, part])).values();
}

function* serializeLines(lines: Iterable<object[]>): Generator<Buffer> {
  let text = '';
  let separator = '';
  for (const rows of lines) {
    text += `${separator}${JSON.stringify(rows).slice(1, -1)}\n`;
    separator = ',';
    if (text.length >= CHUNK_LENGTH) {
      yield Buffer.from(text);
      text = '';
    }
  }
  if (text !== '') yield Buffer.from(text);
}

/** Serializes and compresses every part that any module set can need. */
export function buildSnapshot(books: Books): BuiltSnapshot {
  const lastEntryDate = books.entries.reduce(
    (latest, { date }) => (date > latest ? date : latest),
    books.company.fyStart,
  );
  const company = { ...books.company, lastEntryDate };
  const rows = buildSnapshotRows(books);
  const contentHash = createHash('sha256').update(JSON.stringify(company));
  const manifest: PartManifest = {};
  const chunks: Uint8Array[] = [];

  for (const part of listDistinctParts()) {
    let checksum = EMPTY_CHECKSUM;
    const chunkIndexes: number[] = [];
    contentHash.update(part.key);
    for (const bytes of serializeLines(part.selectLines(rows))) {
      contentHash.update(bytes);
      checksum = combineChecksums(checksum, computeChecksum(bytes));
      chunkIndexes.push(chunks.length);
      chunks.push(deflateSegment(bytes));
    }
    manifest[part.key] = { ...checksum, chunkIndexes };
  }
  return {
    company,
    formatVersion: SNAPSHOT_FORMAT_VERSION,
    contentHash: contentHash.digest('hex'),
    manifest,
    chunks,
  };
}
