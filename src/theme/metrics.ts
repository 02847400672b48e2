export type Spacing = 0 | 2 | 4 | 8 | 12 | 16 | 20 | 24 | 32;

export const SCREEN_GUTTER = 16;
export const CARD_GAP = 12;
export const MIN_TOUCH_SIZE = 44;

export const radii = {
  tile: 14,
  option: 16,
  callout: 18,
  card: 24,
  sheet: 28,
  header: 32,
  round: 999,
} as const;

export const durations = { short: 150, medium: 250 } as const;

/** Passed through the `style` prop: styled-components rewrites `box-shadow` to iOS-only properties. */
export const cardShadow = {
  boxShadow: '0 4px 12px rgba(99, 102, 241, 0.08)',
} as const;
