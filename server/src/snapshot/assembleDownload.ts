import type { Module } from '@carryfolio/contract/modules';
import {
  getSectionPrefix,
  SECTIONS,
  SNAPSHOT_SUFFIX,
  type SnapshotHeader,
} from '@carryfolio/contract/snapshot';
import type { PartManifest, SnapshotMetadata, StoredPart } from './buildSnapshot';
import { computeDataVersion } from './dataVersion';
import {
  buildGzipTrailer,
  combineChecksums,
  computeChecksum,
  deflateSegment,
  GZIP_HEADER,
} from './gzipFraming';
import { selectSnapshotParts, type SnapshotPart } from './snapshotParts';

/** PostgreSQL encodes one chunk while this process decodes another. */
const PARALLEL_READ_COUNT = 4;

export interface Permission {
  companyId: string;
  userId: string;
  modules: Module[];
}

/** Either literal text or a part that is already compressed. */
type Segment = Buffer | StoredPart;
type ChunkReader = (chunkIndex: number) => Promise<Uint8Array>;

function sumByteLengths(segments: Segment[]): number {
  return segments.reduce((total, segment) => total + segment.byteLength, 0);
}

function joinParts(parts: SnapshotPart[], manifest: PartManifest): Segment[] {
  const segments: Segment[] = [];
  for (const { key } of parts) {
    const storedPart = manifest[key];
    if (!storedPart) throw new Error(`The snapshot manifest has no part with key=${key}.`);
    if (storedPart.byteLength === 0) continue;
    if (segments.length > 0) segments.push(Buffer.from(','));
    segments.push(storedPart);
  }
  return segments;
}

function listSegments(snapshot: SnapshotMetadata, permission: Permission): Segment[] {
  const parts = selectSnapshotParts(permission.modules);
  const header: SnapshotHeader = {
    formatVersion: snapshot.formatVersion,
    dataVersion: computeDataVersion(snapshot.contentHash, permission.modules),
    company: { id: permission.companyId, ...snapshot.company },
    permissions: [permission],
    sectionBytes: { ledgers: 0, entries: 0, products: 0, bills: 0, contacts: 0 },
  };
  const body: Segment[] = [];
  for (const section of SECTIONS) {
    const rowSegments = joinParts(parts[section], snapshot.manifest);
    header.sectionBytes[section] = sumByteLengths(rowSegments);
    body.push(Buffer.from(getSectionPrefix(section)), ...rowSegments);
  }
  const unclosedHeader = JSON.stringify(header).slice(0, -1);
  return [Buffer.from(`${unclosedHeader}\n`), ...body, Buffer.from(SNAPSHOT_SUFFIX)];
}

async function* readStoredPart({ chunkIndexes }: StoredPart, readChunk: ChunkReader) {
  for (let start = 0; start < chunkIndexes.length; start += PARALLEL_READ_COUNT) {
    yield* await Promise.all(chunkIndexes.slice(start, start + PARALLEL_READ_COUNT).map(readChunk));
  }
}

async function* generateGzipChunks(segments: Segment[], readChunk: ChunkReader) {
  yield GZIP_HEADER;
  for (const segment of segments) {
    if (Buffer.isBuffer(segment)) yield deflateSegment(segment);
    else yield* readStoredPart(segment, readChunk);
  }
  const checksums = segments.map((segment) =>
    Buffer.isBuffer(segment) ? computeChecksum(segment) : segment,
  );
  yield buildGzipTrailer(checksums.reduce(combineChecksums));
}

/** Streams what `permission` reveals as one gzip member. `byteLength` is the uncompressed size. */
export function assembleDownload(
  snapshot: SnapshotMetadata,
  permission: Permission,
  readChunk: ChunkReader,
) {
  const segments = listSegments(snapshot, permission);
  return {
    byteLength: sumByteLengths(segments),
    gzipChunks: generateGzipChunks(segments, readChunk),
  };
}
