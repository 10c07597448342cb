import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { EXTREME_BOOKS } from './extremeBooks';
import { test } from './fixtures';

const createPressStep =
  (...names) =>
  (app) =>
    app.pressButtons(...names);

/** Each step leads from the previous screen to the named one. */
const TOUR = {
  home: createPressStep(),
  ledgers: createPressStep(/^Ledgers/),
  statement: createPressStep(/^Aadinath/),
  entry: createPressStep(/Export/),
  'no match': (app) =>
    app.pressButtons('Close', 'Back').then(() => app.getField(/^Search/).fill('zzz')),
  products: createPressStep('Back', /^Products/),
  share: createPressStep('Share'),
  product: createPressStep('Close', /^Aadinath/),
  'address book': createPressStep('Back', 'Back', /^Address Book/),
  receivables: createPressStep('Back', /^Receivables/),
  'custom range': (app) => app.selectChip('Custom').then(() => app.pressButtons('Show bills')),
  party: createPressStep('Close', /^Aadinath/),
  'reminder without templates': createPressStep('Send SMS/MMS'),
  'template editor': createPressStep('Create a template', '{party}', 'Save template'),
  reminder: (app) => app.saveTemplate('Gentle', 'Dear {party}, {amount} is due to {company}.'),
  menu: createPressStep('Back', 'Back', 'Back', 'Menu'),
  templates: createPressStep('SMS Templates'),
  settings: createPressStep('Back', 'Menu', 'Settings'),
  picker: createPressStep('Back', /^Switch company/),
  'sign-out dialog': createPressStep('Sign out'),
  'sign-in': createPressStep('Sign out', 'Sign in'),
};

/** Runs in the browser. Returns the amounts that are truncated or leave the screen. */
function findClippedAmounts() {
  const amounts = [...document.querySelectorAll('div[dir]')].filter(
    (element) => element.textContent.includes('₹') && !element.closest('[aria-hidden="true"]'),
  );
  return amounts
    .filter(
      (element) =>
        element.scrollWidth > element.clientWidth + 1 ||
        element.getBoundingClientRect().right > innerWidth - 12,
    )
    .map((element) => element.textContent);
}

/** Runs in the browser. Returns the controls that are too small for a thumb. */
function findSmallControls() {
  return [...document.querySelectorAll('button, input, [role="radio"], [role="switch"]')]
    .filter(
      (element) =>
        element.checkVisibility() && Math.min(element.offsetWidth, element.offsetHeight) < 44,
    )
    .map((element) => element.ariaLabel ?? element.textContent);
}

for (const [width, height, colorScheme] of [
  [320, 568, 'light'],
  [390, 844, 'dark'],
  [768, 1024, 'light'],
]) {
  test(`every screen is accessible and unclipped at ${width} wide, ${colorScheme}`, async ({
    app,
    context,
    page,
    openHome,
  }, testInfo) => {
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await openHome(EXTREME_BOOKS);
    await context.setOffline(true);

    for (const [screenName, openScreen] of Object.entries(TOUR)) {
      await openScreen(app);
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      await page.screenshot({ path: testInfo.outputPath(`${screenName}.png`) });

      const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
      expect.soft(seriousViolations, screenName).toEqual([]);
      expect.soft(await page.evaluate(findClippedAmounts), screenName).toEqual([]);
      expect.soft(await page.evaluate(findSmallControls), screenName).toEqual([]);
    }
  });
}
