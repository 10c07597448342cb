import { expect } from '@playwright/test';
import { CREDENTIALS, grantModules } from '../support/accounts';
import { getDaysAgo, test } from './fixtures';
import { openSharedDocument, printPages } from './sharedPdf';

test('the screen, PDF, message and image share one total, whichever chip led there', async ({
  app,
  page,
  openHome,
}) => {
  await openHome({
    bills: [
      { dueDate: getDaysAgo(10), pendingAmount: 2_000_00 },
      { dueDate: getDaysAgo(45), pendingAmount: 500_00 },
    ],
    contacts: [{ mobile: '9876543210' }],
  });
  await app.pressButtons(/^Receivables/);
  await app.selectChip('31–60');
  await app.pressButtons(/^Anand Stores/);
  await expect(app.getText('₹2,500.00')).toBeVisible();

  await app.pressButtons('Share PDF');
  const [pdfPage] = await printPages(await openSharedDocument(page));
  expect(pdfPage.text).toMatch(/Total \(2 bills\) ₹ ?2,500\.00/);

  await app.pressButtons('Done', 'Send SMS/MMS', 'Create a template');
  await app.saveTemplate('Short', 'Please pay {amount}');
  await expect(app.getText('Total (2 bills)₹2,500.00')).toBeAttached();
  await app.pressButtons('Send MMS');
  await expect(page.getByRole('dialog')).toContainText('Please pay ₹2,500.00');
  await expect(page.getByRole('dialog').getByRole('img')).toHaveJSProperty('naturalWidth', 560);
});

test('a template created from a reminder is selected there', async ({ app, page, openHome }) => {
  await openHome({ bills: [{}] });
  await app.pressButtons(/^Receivables/, /^Anand Stores/, 'Send SMS/MMS', 'Create a template');
  await app.saveTemplate('First', 'One');
  await app.pressButtons('New template');
  await app.saveTemplate('Second', 'Two');
  await expect(page.getByRole('radio', { checked: true })).toHaveText('Second');
});

for (const [bills, destination] of [
  [[{}], 'Send Reminder'],
  [[], 'Message composer'],
]) {
  test(`SMS on the statement of a party with ${bills.length} bills opens ${destination}`, async ({
    app,
    openHome,
  }) => {
    await openHome({ bills, contacts: [{ mobile: '9876543210' }] });
    await app.pressButtons(/^Ledgers/, /^Anand Stores/, 'SMS');
    await expect(app.getText(destination)).toBeVisible();
  });
}

test.describe('with a saved template', () => {
  test.beforeEach(async ({ app, openHome }) => {
    await openHome();
    await app.pressButtons('Menu', 'SMS Templates', 'Create a template');
    await app.saveTemplate('Gentle', 'Please pay.');
  });

  test('editing replaces it', async ({ app }) => {
    await app.pressButtons(/^Gentle/);
    await app.saveTemplate('Firm', 'Please pay now.');
    await expect(app.getButton(/Please pay/)).toHaveText([/FirmPlease pay now/]);
  });

  test('deleting removes it', async ({ app }) => {
    await app.pressButtons(/^Gentle/, 'Delete template', 'Delete');
    await expect(app.getText('No templates yet')).toBeVisible();
  });

  test('a placeholder is inserted at the cursor', async ({ app, page }) => {
    await app.pressButtons(/^Gentle/);
    await app.getField('Message').fill('Dear .');
    await page.keyboard.press('ArrowLeft');
    await app.pressButtons('{party}');
    await expect(app.getField('Message')).toHaveValue('Dear {party}.');
  });

  test('leaving the editor asks before losing changes', async ({ app }) => {
    await app.pressButtons(/^Gentle/);
    await app.getField('Message').fill('Changed');
    await app.pressButtons('Back', 'Cancel');
    await expect(app.getField('Message')).toHaveValue('Changed');
  });

  test('another user of the phone does not see it', async ({ app, server }) => {
    await grantModules(server.desktop, undefined, { userId: 'arjun' });
    await app.pressButtons('Back', 'Menu', 'Sign out', 'Sign out');
    await app.signIn({ ...CREDENTIALS, userId: 'arjun' });
    await app.pressButtons(/Not downloaded yet/, 'Menu', 'SMS Templates');
    await expect(app.getText('No templates yet')).toBeVisible();
  });
});
