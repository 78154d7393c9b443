/** The wheel between two chocks, on a 100 × 100 canvas. The icon files are exported from it. */

import { CHOCK_YELLOW, NAVY, WHITE } from '../theme/colors';

export const WHEEL_CIRCLES = [
  { cx: 50, cy: 48, r: 23, fill: WHITE },
  { cx: 50, cy: 48, r: 11.5, fill: NAVY },
  { cx: 50, cy: 48, r: 4.5, fill: WHITE },
];

export const CHOCKS_SHAPE = {
  d: 'M14 72Q11 72 12.5 69.5L21.5 56.5Q23 54.5 24.5 56.5L36.5 69.5Q38.5 72 35.5 72ZM86 72Q89 72 87.5 69.5L78.5 56.5Q77 54.5 75.5 56.5L63.5 69.5Q61.5 72 64.5 72Z',
  fill: CHOCK_YELLOW,
};
