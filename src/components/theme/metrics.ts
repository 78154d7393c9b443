export const SCREEN_MARGIN = 16;
export const CARD_PADDING = 16;
export const CARD_GAP = 12;
export const MIN_TOUCH_SIZE = 44;

export const radii = { card: 16, summaryCard: 20, button: 14, tile: 12, sheet: 24, pill: 999 };

/** Cards are flat. Only what floats over other content has this shadow. */
export const FLOATING_SHADOW = '0 4px 16px rgba(9, 17, 28, 0.18)';
