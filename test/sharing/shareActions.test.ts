import { defineStatementReport } from '@carryfolio/app/src/features/ledgers/ledgerReports';
import {
  MAX_PDF_ROW_COUNT,
  shareAsPdf,
  shareAsText,
  TooManyRowsError,
} from '@carryfolio/app/src/features/sharing/shareActions';
import { expect, test } from 'vitest';
import { createSyncedPhone } from '../support/phone';
import { repeatRows } from '../support/sampleBooks';

const buildDebits = (count) => ({ entries: repeatRows(count, () => ({ debit: 1_00 })) });

async function prepareStatement(partialBooks) {
  const { phone } = await createSyncedPhone(partialBooks);
  const controller = new AbortController();
  const filter = { ledgerId: 'L1', from: '2026-04-01', to: '2026-10-15' };
  const request = {
    companyId: 'main',
    readReport: defineStatementReport(filter, phone.getCompany()),
    signal: controller.signal,
  };
  return { ...phone, controller, request };
}

test('a statement as text', async () => {
  const { runtime, device, request } = await prepareStatement({
    ledgers: [{ name: 'Cash $& Carry', openingBalance: 1_000_00 }],
    entries: [
      { date: '2026-05-10', narration: 'short <2 cartons>', debit: 500_00 },
      { date: '2026-07-05', voucherType: 'Receipt', voucherNo: 'R-1', credit: 2_000_00 },
    ],
  });
  await shareAsText(runtime, request);
  expect(device.sharedItems[0].split('\n')).toEqual([
    'Sunrise Distributors',
    'Ledger Statement · Cash $& Carry',
    '1 Apr 2026 – 15 Oct 2026',
    expect.stringMatching(/^Data as of \d/),
    '',
    'Opening balance: ₹1,000.00 Dr',
    '',
    '10 May 2026 · Sales · S-1 · short <2 cartons> · Debit ₹500.00 · Balance ₹1,500.00 Dr',
    '5 Jul 2026 · Receipt · R-1 · Credit ₹2,000.00 · Balance ₹500.00 Cr',
    '',
    'Total debit: ₹500.00',
    'Total credit: ₹2,000.00',
    'Closing balance (in your favour): ₹500.00 Cr',
  ]);
});

test('a long text counts the omitted rows and gives the full total', async () => {
  const { runtime, device, request } = await prepareStatement(buildDebits(450));
  await shareAsText(runtime, request);
  expect(device.sharedItems[0]).toMatch(
    /and 250 more\n.*Closing balance \(due from you\): ₹450.00 Dr$/s,
  );
});

test('a PDF at the row limit holds every row', async () => {
  const { runtime, device, request } = await prepareStatement(buildDebits(MAX_PDF_ROW_COUNT));
  await shareAsPdf(runtime, request);
  expect(device.files.get(device.sharedItems[0]).match(/ S-\d+</g)).toHaveLength(MAX_PDF_ROW_COUNT);
});

test('a PDF past the row limit is refused', async () => {
  const { runtime, request } = await prepareStatement(buildDebits(MAX_PDF_ROW_COUNT + 1));
  await expect(shareAsPdf(runtime, request)).rejects.toThrow(TooManyRowsError);
});

test('a file name has no path syntax', async () => {
  const { runtime, device, request } = await prepareStatement({
    ledgers: [{ name: "../M/s. D'Souza #1?" }],
  });
  await shareAsPdf(runtime, request);
  expect(device.sharedItems).toEqual([
    'file:///Ledger Statement - M s DSouza 1 - Sunrise Distributors - 15 Oct 2026.pdf',
  ]);
});

test('a PDF cancelled while it prints is deleted and not shared', async () => {
  const { runtime, services, device, controller, request } = await prepareStatement({});
  const { printToFile } = services.pdfPrinter;
  services.pdfPrinter.printToFile = (...args) =>
    printToFile(...args).finally(() => controller.abort());
  await expect(shareAsPdf(runtime, request)).rejects.toMatchObject({ name: 'AbortError' });
  expect([device.files.size, device.sharedItems]).toEqual([0, []]);
});
