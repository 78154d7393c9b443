import { listSeriousViolations } from './accessibility';
import { expect, type Phone } from './phone';

// The last variant is the default, so the test continues as it began.
const VARIANTS = [
  { width: 320, height: 568, colorScheme: 'light' },
  { width: 320, height: 568, colorScheme: 'dark' },
  { width: 390, height: 844, colorScheme: 'dark' },
  { width: 390, height: 844, colorScheme: 'light' },
] as const;
const TRANSITION_MS = 450;
const LAYOUT_MS = 200;

/** Saves the current screen in both themes and sizes under screenshots/, and audits it with axe. */
export async function captureScreen(phone: Phone, name: string) {
  const { page } = phone;
  await page.waitForTimeout(TRANSITION_MS);
  for (const { width, height, colorScheme } of VARIANTS) {
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(LAYOUT_MS);
    await page.screenshot({ path: `screenshots/${name}.${width}.${colorScheme}.png` });
  }
  expect.soft(await listSeriousViolations(phone), `axe on ${name}`).toEqual([]);
}

/** Scrolls the visible screen or sheet. */
export async function scrollScreen({ page }: Phone, distance = 5000) {
  await page.mouse.move(8, 500);
  await page.mouse.wheel(0, distance);
}
