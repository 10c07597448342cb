import { fileURLToPath } from 'node:url';
import { MARK } from '@carryfolio/app/src/theme/mark';
import { chromium } from '@playwright/test';
import { getChromiumOptions } from './automation/chromium';

// Renders app/assets from the mark. Run it with `npm run icons` after changing the mark.

const ICON_SIZE = 1024;

const GRADIENT = `
  <linearGradient id="gradient" x1="0" y1="1" x2="1" y2="0">
    <stop offset="0" stop-color="${MARK.gradientStart}"/>
    <stop offset="1" stop-color="${MARK.gradientEnd}"/>
  </linearGradient>`;

function drawBackground(cornerRadius: number): string {
  return `<rect width="100" height="100" rx="${cornerRadius}" fill="url(#gradient)"/>`;
}

function drawCase(scale: number): string {
  return `<path d="${MARK.path}" fill="none" stroke="${MARK.strokeColor}" stroke-linecap="round"
    stroke-width="${MARK.strokeWidth}" transform="scale(${scale})" transform-origin="50 50"/>`;
}

const IMAGES = {
  icon: drawBackground(0) + drawCase(1),
  mark: drawBackground(MARK.cornerRadius) + drawCase(1),
  'adaptive-background': drawBackground(0),
  // Android masks an adaptive icon down to its central two thirds.
  'adaptive-foreground': drawCase(0.62),
};

const browser = await chromium.launch(getChromiumOptions());
const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
for (const [name, shapes] of Object.entries(IMAGES)) {
  await page.setContent(
    `<body style="margin: 0"><svg viewBox="0 0 100 100">${GRADIENT}${shapes}</svg>`,
  );
  const path = fileURLToPath(new URL(`../app/assets/${name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
