export type Spacing = 0 | 2 | 4 | 8 | 12 | 16 | 20 | 24 | 32;

export const SCREEN_GUTTER = 16;
export const CARD_GAP = 12;
export const MIN_TOUCH_SIZE = 44;
/** Below this window height, decoration shrinks. */
export const SHORT_SCREEN_HEIGHT = 700;

export const radii = {
  tile: 14,
  option: 16,
  callout: 18,
  card: 24,
  sheet: 28,
  header: 32,
  round: 999,
} as const;

export const durations = {
  short: 150,
  medium: 250,
  long: 300,
  reward: 600,
} as const;
