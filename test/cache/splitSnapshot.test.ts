import { ByteReader } from '@carryfolio/app/src/local-db/snapshot/ByteReader';
import { readBatches, readHeader } from '@carryfolio/app/src/local-db/snapshot/splitSnapshot';
import { MODULES } from '@carryfolio/contract/modules';
import { buildBooks } from '@carryfolio/dev/fixtures/buildBooks';
import { renderSnapshot } from '@carryfolio/dev/fixtures/fixtureBackend';
import { buildSnapshot } from '@carryfolio/server/snapshot/buildSnapshot';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const awkwardText = fc.string({
  unit: fc.constantFrom('\n', ',', '"', '\\', ']', '}', '],"bills":[\n', 'क', '🙂'),
});
const rows = fc.array(
  fc.record({
    name: awkwardText,
    narration: awkwardText,
    kind: fc.constantFrom('receivable', 'payable'),
  }),
  { maxLength: 250, size: 'max' },
);

async function* splitIntoChunks(body, chunkSizes) {
  for (let offset = 0, index = 0; offset < body.length; index += 1) {
    yield body.subarray(offset, (offset += chunkSizes[index % chunkSizes.length]));
  }
}

test('any chunking and batch size gives the rows that JSON.parse gives', async () => {
  const size = fc.integer({ min: 1, max: 30_000 });
  const chunkSizes = fc.array(size, { minLength: 1 }).map((sizes) => [...sizes, 1_000]);
  await fc.assert(
    fc.asyncProperty(
      rows,
      fc.subarray([...MODULES]),
      chunkSizes,
      size,
      async (partialRows, modules, sizes, batchBytes) => {
        const books = buildBooks({
          ledgers: partialRows,
          entries: partialRows,
          products: partialRows,
          bills: partialRows,
          contacts: partialRows,
        });
        const body = await renderSnapshot(buildSnapshot(books), {
          companyId: 'main',
          userId: 'मीरा',
          modules,
        });

        const reader = new ByteReader(splitIntoChunks(body, sizes));
        const header = await readHeader(reader);
        const actual = {
          ...header,
          ledgers: [],
          entries: [],
          products: [],
          bills: [],
          contacts: [],
        };
        for await (const { section, bytes } of readBatches(reader, header, batchBytes)) {
          actual[section].push(...JSON.parse(`[${Buffer.from(bytes)}]`));
        }
        expect(actual).toEqual(JSON.parse(body));
      },
    ),
  );
});
