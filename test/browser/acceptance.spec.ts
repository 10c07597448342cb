import { join } from 'node:path';
import { MODULES } from '@carryfolio/contract/modules';
import { WEB_EXPORT_DIRECTORY } from '@carryfolio/dev/automation/webExport';
import { expect } from '@playwright/test';
import { CREDENTIALS, grantModules, pushBooks } from '../support/accounts';
import { repeatRows } from '../support/sampleBooks';
import { getDaysAgo, test } from './fixtures';
import { openSharedDocument, printPages } from './sharedPdf';

const STATEMENT_BOOKS = {
  ledgers: [{ name: 'Anand Stores', openingBalance: 1_000_00 }],
  entries: [
    { date: '2026-05-10', debit: 500_00 },
    { date: '2026-07-05', credit: 2_000_00 },
  ],
};

test('acceptance 1: the picker lists only permitted companies', async ({ app, server }) => {
  await pushBooks(server.desktop, { company: { name: 'Permitted Traders' } });
  await pushBooks(server.desktop, { company: { name: 'Hidden Traders' } }, 'hidden');
  await grantModules(server.desktop);
  await app.launch();
  await app.signIn(CREDENTIALS);
  await expect(app.getButton(/Traders/)).toHaveText([/Permitted Traders/]);
});

test('acceptance 2: a user without payables has no Payables tile', async ({ app, openHome }) => {
  await openHome(
    {},
    MODULES.filter((module) => module !== 'payables'),
  );
  await expect(app.getButton(/^Receivables/)).toBeVisible();
  await expect(app.getButton(/^Payables/)).toHaveCount(0);
});

test('acceptance 3: a statement opens offline, with a badge', async ({
  app,
  context,
  openHome,
}) => {
  await openHome(STATEMENT_BOOKS);
  await context.setOffline(true);
  await app.pressButtons(/^Ledgers/, /^Anand Stores/);
  await expect(app.getButton(/Sales · S-/)).toHaveCount(2);
  await expect(app.getText(/^Offline — showing data from today, 9:4\d am\.$/)).toBeVisible();
});

test('acceptance 4: 1,000 Dr plus 500 minus 2,000 closes at 500.00 Cr', async ({
  app,
  openHome,
}) => {
  await openHome(STATEMENT_BOOKS);
  await app.pressButtons(/^Ledgers/, /^Anand Stores/);
  await expect(app.getRow('Closing balance, ₹500.00 Cr')).toBeVisible();
});

test('acceptance 5: with the current-date setting, the end date is today', async ({
  app,
  openHome,
}) => {
  await openHome(STATEMENT_BOOKS);
  await app.pressButtons('Menu', 'Settings');
  await app.toggleSwitch('Current date as default ledger end date');
  await app.pressButtons('Back', /^Ledgers/, /^Anand Stores/);
  await expect(app.getButton('To 15 Oct 2026')).toBeVisible();
});

test('acceptance 6: products follow the code order and show three rates', async ({
  app,
  openHome,
}) => {
  const rates = { purchaseRate: 10_00, saleRate: 12_50, mrp: 15_00 };
  await openHome({
    products: [
      { name: 'Atta', code: 'P-10' },
      { name: 'Tea', code: 'p-2', ...rates },
    ],
  });
  await app.pressButtons('Menu', 'Settings');
  await app.selectChip('Code');
  await app.pressButtons('Back', /^Products/);
  await expect(app.getButton(/Stock/)).toHaveText([
    /p-2.*Purchase₹10.00Sale₹12.50MRP₹15.00/,
    /P-10/,
  ]);
});

test('acceptance 7: 31–60 shows only the 45-day bill and its total', async ({ app, openHome }) => {
  await openHome({
    bills: [10, 45, 100].map((days) => ({
      dueDate: getDaysAgo(days),
      pendingAmount: days * 100_00,
    })),
  });
  await app.pressButtons(/^Receivables/);
  await app.selectChip('31–60');
  await expect(app.getButton(/overdue/)).toHaveText([/₹4,500.00.*45 days overdue/s]);
  await expect(app.getRow(/^Total, ₹4,500.00, 1 bill/)).toBeVisible();
});

test('acceptance 8: a new template opens the composer, filled in', async ({
  app,
  page,
  openHome,
}) => {
  await openHome({ bills: [{ pendingAmount: 2_500_00 }], contacts: [{ mobile: '98765 43210' }] });
  await app.pressButtons(/^Receivables/, /^Anand Stores/, 'Send SMS/MMS', 'Create a template');
  await app.saveTemplate('Gentle', 'Dear {party}, {amount} is due.');
  await app.pressButtons('Send SMS');
  await expect(
    page.getByRole('dialog', { name: 'Message composer' }).getByRole('paragraph'),
  ).toHaveText(['To: +919876543210', 'Dear Anand Stores, ₹2,500.00 is due.']);
});

test('acceptance 9: without a mobile number, sending is disabled', async ({ app, openHome }) => {
  await openHome({ bills: [{}], contacts: [{ phone: '020-23456789' }] });
  await app.pressButtons(/^Receivables/, /^Anand Stores/, 'Send SMS/MMS', 'Create a template');
  await app.saveTemplate('Gentle', 'Please pay.');
  await expect(app.getText('No mobile number on file')).toBeVisible();
  for (const name of ['Send SMS', 'Send MMS', 'Other app'])
    await expect(app.getButton(name)).toBeDisabled();
});

for (const [setting, watermark] of [
  ['on', 'SunriseDistributors'],
  ['off', ''],
]) {
  test(`acceptance 10: every PDF page follows the watermark setting (${setting})`, async ({
    app,
    page,
    openHome,
  }) => {
    await openHome({ bills: repeatRows(120, () => ({})) });
    if (setting === 'off') {
      await app.pressButtons('Menu', 'Settings');
      await app.toggleSwitch('PDF watermark');
      await app.pressButtons('Back');
    }
    await app.pressButtons(/^Receivables/, /^Anand Stores/, 'Share PDF');
    expect(await printPages(await openSharedDocument(page))).toMatchObject(
      repeatRows(4, () => ({ size: [595, 842], watermark })),
    );
  });
}

test('acceptance 11: sign-out leaves the first-time notice and the templates', async ({
  app,
  context,
  openHome,
}) => {
  await openHome();
  await app.pressButtons('Menu', 'SMS Templates', 'Create a template');
  await app.saveTemplate('Gentle', 'Please pay.');
  await app.pressButtons('Back', 'Menu', 'Sign out', 'Sign out');
  await expect(app.getField('User ID')).toBeVisible();

  // A phone has the app installed, so its files must load without a network.
  await context.route(`${process.env.APP_URL}/**`, (route) => {
    const path = new URL(route.request().url()).pathname.replace(/\/$/, '/index.html');
    return route.fulfill({ path: join(WEB_EXPORT_DIRECTORY, path) });
  });
  await context.setOffline(true);
  await app.launch();
  await expect(app.getText('Connect to the internet to sign in the first time.')).toBeVisible();

  await app.page.goto('about:blank');
  await context.setOffline(false);
  await context.unrouteAll();
  await app.launch();
  await app.signIn(CREDENTIALS);
  await app.pressButtons(/Not downloaded yet/, 'Menu', 'SMS Templates');
  await expect(app.getButton(/^Gentle/)).toBeVisible();
});
