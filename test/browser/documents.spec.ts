import { expect } from '@playwright/test';
import { repeatRows } from '../support/sampleBooks';
import { EXTREME_BOOKS } from './extremeBooks';
import { test } from './fixtures';
import { openSharedDocument, printPages } from './sharedPdf';

const VIEWS = {
  'Ledger List': [/^Ledgers/, 'Share'],
  'Ledger Statement': [/^Ledgers/, /^Aadinath/],
  'Product List': [/^Products/, 'Share'],
  Receivables: [/^Receivables/, 'Share'],
  Payables: [/^Payables/, 'Share'],
  'Party Outstanding': [/^Receivables/, /^Aadinath/],
};

/** Runs in the browser. Returns the text that overflows its cell or reaches the footer. */
function findOverflowingText() {
  return [...document.querySelectorAll('header p, .row p, .total p')]
    .filter((cell) => {
      const footerTop = cell.closest('.page').querySelector('footer').getBoundingClientRect().top;
      return (
        cell.scrollWidth > cell.clientWidth + 1 || cell.getBoundingClientRect().bottom > footerTop
      );
    })
    .map((cell) => cell.textContent);
}

for (const [view, path] of Object.entries(VIEWS)) {
  test(`the ${view} PDF holds extreme books on numbered pages`, async ({
    app,
    page,
    openHome,
  }, testInfo) => {
    await openHome(EXTREME_BOOKS);
    await app.pressButtons(...path, 'Share PDF');
    const documentPage = await openSharedDocument(page);
    const pages = await printPages(documentPage, testInfo.outputPath(`${view}.pdf`));

    expect(await documentPage.evaluate(findOverflowingText)).toEqual([]);
    expect(pages.map(({ text }) => /Page \d+ of \d+/.exec(text)?.[0])).toEqual(
      repeatRows(pages.length, (index) => `Page ${index + 1} of ${pages.length}`),
    );
  });
}

test('markup in a name stays text in a PDF', async ({ app, page, openHome }) => {
  await openHome(EXTREME_BOOKS);
  await app.pressButtons(...VIEWS['Ledger List'], 'Share PDF');
  const [{ text }] = await printPages(await openSharedDocument(page));
  expect(text).toContain('Cash $& <b>Carry</b>');
});

test('a long watermark stays on the page', async ({ app, page, openHome }) => {
  await openHome({ company: { name: 'Wholesale Merchants '.repeat(20) } });
  await app.pressButtons(...VIEWS['Ledger List'], 'Share PDF');
  const { x, y, width, height } = await (
    await openSharedDocument(page)
  )
    .locator('.watermark')
    .boundingBox();
  expect(Math.min(x, y, 792 - x - width, 1112 - y - height)).toBeGreaterThan(0);
});

test('a shared product list has purchase rates only when they are switched in', async ({
  app,
  page,
  openHome,
}) => {
  await openHome({ products: [{ purchaseRate: 77_00, saleRate: 99_00 }] });
  await app.pressButtons(/^Products/, 'Share');
  await app.toggleSwitch('Include purchase rates');
  await app.pressButtons('Share view');
  await expect(page.getByRole('dialog', { name: 'Share sheet' })).toContainText(
    '1 kg · Purchase ₹77.00 · Sale ₹99.00',
  );

  await app.pressButtons('Done', 'Share', 'Share view');
  await expect(page.getByRole('dialog', { name: 'Share sheet' })).toContainText(
    '1 kg · Sale ₹99.00',
  );
});
