import { expect } from '@playwright/test';
import { repeatRows } from '../support/sampleBooks';
import { getDaysAgo, test } from './fixtures';

async function applyCustomRange(app, fromDays, toDays) {
  await app.pressButtons(/^Payables/);
  await app.selectChip('Custom');
  await app.getField(/^From/).fill(fromDays);
  await app.getField(/^To/).fill(toDays);
  await app.pressButtons('Show bills');
}

test('a statement scrolls across pages with few rows mounted', async ({ app, page, openHome }) => {
  await openHome({ entries: repeatRows(1_001, () => ({ debit: 1_00 })) });
  await app.pressButtons(/^Ledgers/, /^Anand Stores/);
  await page.mouse.move(200, 600);
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(app.getButton(/S-1001, .*Balance ₹1,001.00 Dr/)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  expect(await app.getButton(/Sales/).count()).toBeLessThan(100);
});

test('a date outside the year shows the message and no figures', async ({ app, openHome }) => {
  await openHome({ entries: [{ debit: 1_00 }] });
  await app.pressButtons(/^Ledgers/, /^Anand Stores/, /^From/);
  await app.getField('Date').fill('2026-03-31');
  await app.pressButtons('Done');
  await expect(app.getText('Choose dates inside the financial year.')).toBeVisible();
  await expect(app.getText('₹')).toHaveCount(0);
});

test('a preset moves earlier entries into the opening balance', async ({ app, openHome }) => {
  await openHome({
    entries: [
      { date: '2026-08-31', debit: 70_00 },
      { date: '2026-09-01', debit: 5_00 },
    ],
  });
  await app.pressButtons(/^Ledgers/, /^Anand Stores/);
  await app.selectChip('Last month');
  await expect(app.getRow('Opening balance, ₹70.00 Dr')).toBeVisible();
});

test('a group chip and a search narrow the ledgers together', async ({ app, openHome }) => {
  await openHome({
    ledgers: [
      { name: 'Anand Stores' },
      { name: 'Anand Mills', group: 'supplier' },
      { group: 'supplier' },
    ],
  });
  await app.pressButtons(/^Ledgers/);
  await app.selectChip('Suppliers');
  await app.getField('Search ledgers').fill('anand');
  await expect(app.getButton(/Settled/)).toHaveText([/Anand Mills/]);
});

test('on a short screen, the search field keeps its focus while the rows change', async ({
  app,
  page,
  openHome,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openHome();
  await app.pressButtons(/^Ledgers/);
  await app.getField('Search ledgers').pressSequentially('nothing', { delay: 50 });
  await expect(app.getField('Search ledgers')).toHaveValue('nothing');
});

test('a custom range includes both of its ends', async ({ app, openHome }) => {
  await openHome({
    bills: [14, 15, 45, 46].map((days) => ({ kind: 'payable', dueDate: getDaysAgo(days) })),
  });
  await applyCustomRange(app, '15', '45');
  await expect(app.getRow('Total, ₹200.00, 2 bills · 15–45 days')).toBeVisible();
});

test('a reversed custom range shows its error', async ({ app, openHome }) => {
  await openHome();
  await applyCustomRange(app, '45', '15');
  await expect(app.getText('To cannot be less than From.')).toBeVisible();
});

for (const [action, target] of [
  ['Call', 'tel:+919876543210'],
  ['SMS', 'To: +919876543210'],
  ['Email', 'mailto:ravi@shop.example'],
]) {
  test(`${action} in the address book opens ${target}`, async ({ app, page, openHome }) => {
    await openHome({
      contacts: [{ name: 'Ravi', mobile: '098765-43210', email: 'ravi@shop.example' }],
    });
    await app.pressButtons(/^Address Book/, `${action} Ravi`);
    await expect(page.getByRole('dialog')).toContainText(target);
  });
}
