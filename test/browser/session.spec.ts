import { expect } from '@playwright/test';
import { CREDENTIALS, grantModules, pushBooks } from '../support/accounts';
import { buildMarkedBooks } from '../support/sampleBooks';
import { resumeApp, test } from './fixtures';

test('a wrong password shows the message', async ({ app }) => {
  await app.launch();
  await app.signIn(CREDENTIALS);
  await expect(app.getText('User ID or password is incorrect.')).toBeVisible();
});

test('an empty picker finds a company on Refresh', async ({ app, server }) => {
  await grantModules(server.desktop);
  await app.launch();
  await app.signIn(CREDENTIALS);
  await expect(app.getText('No company has been shared with this user yet.')).toBeVisible();
  await pushBooks(server.desktop);
  await app.pressButtons('Refresh');
  await expect(app.getButton(/^Sunrise Distributors/)).toBeVisible();
});

test('with the server stopped, a restart opens the last company', async ({
  app,
  server,
  openHome,
}) => {
  await openHome({ bills: [{ pendingAmount: 2_500_00 }] });
  await server.stop();
  await app.launch();
  await expect(app.getButton(/^Receivables, ₹2,500.00/)).toBeVisible();
  await expect(app.getText('Offline — showing data from')).toBeVisible();
});

test('after 24 hours, a data screen shows the stale badge', async ({ app, page, openHome }) => {
  await openHome();
  await app.pressButtons(/^Ledgers/);
  await page.clock.fastForward('24:02:00');
  await expect(app.getText('Out of date — last synced yesterday')).toBeVisible();
});

test('a sync updates the open screen', async ({ app, page, server, openHome }) => {
  await openHome({ entries: [{ debit: 100_00 }] });
  await app.pressButtons(/^Ledgers/, /^Anand Stores/);
  await pushBooks(server.desktop, {
    entries: [{ debit: 100_00 }, { date: '2026-10-01', debit: 50_00 }],
  });
  await resumeApp(page);
  await expect(app.getRow('Closing balance, ₹150.00 Dr')).toBeVisible();
});

test('a 401 leads to sign-in', async ({ app, server, openHome }) => {
  await openHome();
  await server.desktop.deleteUser('meera');
  await app.pressButtons('Sync');
  await expect(app.getText('Your sign-in has ended.')).toBeVisible();
});

test('losing the open company leads to the picker', async ({ app, server, openHome }) => {
  await openHome();
  await server.desktop.deleteCompany('main');
  await app.pressButtons('Sync');
  await expect(app.getText('No company has been shared with this user yet.')).toBeVisible();
});

test('clearing the cache leads to the picker', async ({ app, openHome }) => {
  await openHome();
  await app.pressButtons('Menu', 'Settings', /^Clear cached data/, 'Clear');
  await expect(app.getButton(/Not downloaded yet/)).toBeVisible();
});

test("switching company shows that company's figures and currency", async ({
  app,
  server,
  openHome,
}) => {
  await openHome();
  await pushBooks(
    server.desktop,
    {
      company: { name: 'Cascade', currency: 'USD', country: 'US' },
      bills: [{ pendingAmount: 123_456_00 }],
    },
    'second',
  );
  await grantModules(server.desktop, undefined, { companyIds: ['main', 'second'] });
  await app.pressButtons(/^Switch company/, /^Cascade/);
  await expect(app.getButton(/^Receivables, \$123,456.00/)).toBeVisible();
});

test('removing a module closes its open screen and its tile', async ({
  app,
  page,
  server,
  openHome,
}) => {
  await openHome(buildMarkedBooks('secret'));
  await app.pressButtons(/^Ledgers/, /^secret ledger/, /secret narration/);
  await grantModules(server.desktop, ['products']);
  await page.route('**/snapshot', (route) => route.abort());
  await resumeApp(page);
  await expect(app.getButton(/^Products/)).toBeVisible();
  expect(await page.content()).not.toMatch(/Ledgers|secret ledger|secret narration/);
});

test('with only receivables, a party has its bills and no other action', async ({
  app,
  page,
  openHome,
}) => {
  await openHome(buildMarkedBooks('v1'), ['receivables']);
  await app.pressButtons(/^Receivables/, /^v1 ledger debtor/);
  await expect(app.getRow(/^v1 receivable, ₹100.00/)).toBeVisible();
  await expect(page.getByRole('button').filter({ hasText: /\w/ })).toHaveText([/Share view/]);
});

test('with no module, Home says to ask the administrator', async ({ app, openHome }) => {
  await openHome({}, []);
  await expect(app.getText('Ask your administrator')).toBeVisible();
});
