import { readFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { CHROMIUM } from './chromium';

// Redraws the PNGs in assets/ from assets/mark.svg: `npx tsx dev/drawIcons.ts`.
const mark = await readFile('assets/mark.svg', 'utf8');

const ICONS = [
  { name: 'icon', size: 1024, share: 72, css: 'body { background: linear-gradient(#4b1d6b, #2b0540) }' },
  { name: 'adaptive-icon', size: 1024, share: 54, css: '' },
  { name: 'logo', size: 512, share: 100, css: '' },
  // Android draws a notification's icon from its outline alone.
  { name: 'notification-icon', size: 96, share: 160, css: 'circle, [stroke] { display: none } path { fill: #fff }' },
];

const browser = await chromium.launch(CHROMIUM);
for (const { name, size, share, css } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<style>body { margin: 0; overflow: hidden } svg { scale: ${share}% } ${css}</style>${mark}`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== 'icon' });
}
await browser.close();
