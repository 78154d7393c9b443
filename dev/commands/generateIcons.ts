/** Writes the icon and splash files in assets/ from the app mark. */

import { chromium } from '@playwright/test';
import { writeFileSync } from 'node:fs';

import { findChromium } from './chromium';
import { CHOCKS_SHAPE, WHEEL_CIRCLES } from '../../src/components/illustrations/appMarkShapes';
import { NAVY, WHITE } from '../../src/components/theme/colors';

function drawMark(getFill: (fill: string) => string = (fill) => fill): string {
  const circles = WHEEL_CIRCLES.map(
    ({ cx, cy, r, fill }) => `<circle cx="${cx}" cy="${cy}" r="${r}" fill="${getFill(fill)}"/>`,
  );
  return `${circles.join('')}<path d="${CHOCKS_SHAPE.d}" fill="${getFill(CHOCKS_SHAPE.fill)}"/>`;
}

function createSvg(content: string, margin = 0): string {
  const viewBox = [-margin, -margin, 100 + 2 * margin, 100 + 2 * margin].join(' ');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>\n`;
}

const ICON = createSvg(`<rect width="100" height="100" fill="${NAVY}"/>${drawMark()}`);
// Android uses only the alpha channel of a notification icon.
const SILHOUETTE = `<mask id="mark">${drawMark((fill) => (fill === NAVY ? 'black' : WHITE))}</mask>
  <rect width="100" height="100" fill="${WHITE}" mask="url(#mark)"/>`;

const IMAGES = [
  { name: 'icon', size: 1024, svg: ICON },
  { name: 'adaptive-icon', size: 1024, svg: createSvg(drawMark(), 26) },
  { name: 'splash', size: 1024, svg: createSvg(drawMark(), 10) },
  { name: 'notification-icon', size: 96, svg: createSvg(SILHOUETTE, -8) },
];

async function main(): Promise<void> {
  writeFileSync('assets/icon.svg', ICON);
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, size, svg } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0;overflow:hidden">${svg}</body>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void main();
