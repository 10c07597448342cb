import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { createHttpApiClient } from '@carryfolio/app/src/core/api/httpApiClient';
import { toBillFilter } from '@carryfolio/app/src/features/outstanding/ageing';
import { collectPages } from '@carryfolio/app/src/local-db/paging';
import { getBillTotals } from '@carryfolio/app/src/local-db/repositories/bills';
import {
  getStatementSummary,
  listStatementRows,
} from '@carryfolio/app/src/local-db/repositories/statements';
import { encodeAmount } from '@carryfolio/contract/amount';
import { startTemporaryServer } from '@carryfolio/dev/fixtures/temporaryServer';
import { exitWithError } from '@carryfolio/server/exitWithError';
import { COMPANY_ID, grantModules } from '../support/accounts';
import { sendRequest } from '../support/http';
import { TestPhone } from '../support/phone';

/** For each array of expected.json, a function that returns the app's answer to one case. */
const ANSWER_READERS = {
  async statements(reader, { ledgerId, from, to }) {
    const filter = { ledgerId, from, to };
    const summary = await getStatementSummary(reader, filter);
    return {
      ...filter,
      opening: encodeAmount(summary.openingBalance),
      totalDebit: encodeAmount(summary.totalDebit),
      totalCredit: encodeAmount(summary.totalCredit),
      closing: encodeAmount(summary.closingBalance),
      rows: summary.rowCount,
      running: await collectPages(
        (after) => listStatementRows(reader, filter, after),
        (row) => encodeAmount(row.runningBalance),
      ),
    };
  },
  async ageing(reader, { kind, today, fromDays, toDays }) {
    const totals = await getBillTotals(
      reader,
      toBillFilter({ kind, today, overdueRange: { fromDays, toDays } }),
    );
    return {
      kind,
      today,
      fromDays,
      toDays,
      bills: totals.billCount,
      total: encodeAmount(totals.total),
    };
  },
};

async function syncBooks(server, directory) {
  const body = readFileSync(join(directory, 'snapshot.json'));
  const response = await sendRequest(server, `PUT /desktop/companies/${COMPANY_ID}`, {
    bearer: server.installationKey,
    body,
  });
  if (response.status !== 200)
    throw new Error(`The push of ${directory} was refused: ${response.text}`);
  const phone = new TestPhone(createHttpApiClient(server.url));
  await phone.signInAndDownload();
  return phone.runtime.cache;
}

async function checkDirectory(server, directory, counts) {
  const cache = await syncBooks(server, directory);
  const expectedCases = JSON.parse(
    new TextDecoder().decode(readFileSync(join(directory, 'expected.json'))),
  );
  for (const [caseKind, readAnswer] of Object.entries(ANSWER_READERS)) {
    const cases = expectedCases[caseKind] ?? [];
    console.log(`${directory}: ${caseKind}, ${cases.length} cases`);
    for (const [index, expected] of cases.entries()) {
      const actual = await cache.readSnapshot(COMPANY_ID, (reader) => readAnswer(reader, expected));
      const differingFields = Object.keys(expected).filter(
        (field) => !isDeepStrictEqual(actual[field], expected[field]),
      );
      for (const field of differingFields) {
        console.error(
          `  ${caseKind}[${index}].${field}: expected ${expected[field]}, actual ${actual[field]}`,
        );
      }
      counts[differingFields.length === 0 ? 'passed' : 'failed'] += 1;
    }
  }
}

async function checkBooks(rootDirectory) {
  if (!rootDirectory) throw new Error('Usage: npm run check:books -- <directory>');
  const root = resolve(process.env.INIT_CWD ?? '.', rootDirectory);
  const directories = readdirSync(root)
    .map((name) => join(root, name))
    .filter((directory) =>
      ['snapshot.json', 'expected.json'].every((name) => existsSync(join(directory, name))),
    );

  const counts = { passed: 0, failed: 0 };
  const server = await startTemporaryServer();
  try {
    await grantModules(server.desktop);
    for (const directory of directories) await checkDirectory(server, directory, counts);
  } finally {
    await server.stop();
  }
  if (counts.passed + counts.failed === 0)
    throw new Error(`No subdirectory of ${root} has a case to check.`);
  console.log(`${counts.passed} passed, ${counts.failed} failed`);
  if (counts.failed > 0) process.exitCode = 1;
}

checkBooks(process.argv[2]).catch(exitWithError);
