export const colors = {
  primary: '#4F46E5',
  primaryText: '#4338CA',
  primarySoft: '#C7D2FE',
  primaryTint: '#E0E7FF',
  primarySurface: '#EEF2FF',
  background: '#F0F4FF',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F5F9',
  surfaceInverse: '#1E1B4B',
  border: '#E2E8F0',
  borderStrong: '#CBD5E1',
  skeleton: '#E6EAF9',
  text: '#1E1B4B',
  textSecondary: '#566379',
  textInverse: '#FFFFFF',
  textInverseSecondary: '#EEF2FF',
  iconMuted: '#8492A6',
  accent: '#FBBF24',
  streak: '#EA580C',
  overlayFaint: 'rgba(255, 255, 255, 0.07)',
  overlayLight: 'rgba(255, 255, 255, 0.16)',
  overlayDark: 'rgba(30, 27, 75, 0.28)',
  scrim: 'rgba(15, 23, 42, 0.55)',
  transparent: 'transparent',
} as const;

/** A foreground colour with the background that keeps its contrast at 4.5:1 or more. */
export type Tone = { text: string; tint: string };

export const tones = {
  primary: {
    text: '#4338CA',
    fill: '#4F46E5',
    soft: '#C7D2FE',
    tint: '#E0E7FF',
    surface: '#EEF2FF',
  },
  success: {
    text: '#047857',
    fill: '#059669',
    soft: '#A7F3D0',
    tint: '#D1FAE5',
    surface: '#ECFDF5',
  },
  warning: {
    text: '#92400E',
    fill: '#F59E0B',
    soft: '#FDE68A',
    tint: '#FEF3C7',
    surface: '#FFFBEB',
  },
  danger: {
    text: '#B91C1C',
    fill: '#EF4444',
    soft: '#FECACA',
    tint: '#FEE2E2',
    surface: '#FEF2F2',
  },
  neutral: {
    text: '#475569',
    fill: '#94A3B8',
    soft: '#E2E8F0',
    tint: '#F1F5F9',
    surface: '#F8FAFC',
  },
} as const;

export type ToneName = keyof typeof tones;

export const subjectTones = {
  math: { text: '#4338CA', tint: '#E0E7FF' },
  science: { text: '#047857', tint: '#D1FAE5' },
  english: { text: '#0369A1', tint: '#E0F2FE' },
  hindi: { text: '#BE185D', tint: '#FCE7F3' },
  sst: { text: '#C2410C', tint: '#FFEDD5' },
  reasoning: { text: '#0F766E', tint: '#CCFBF1' },
  gk: { text: '#7E22CE', tint: '#F3E8FF' },
} as const;

/** Calendar shades, from no practice to the most. */
export const activityTones = [
  { text: colors.text, tint: '#F1F5F9' },
  { text: colors.text, tint: '#E0E7FF' },
  { text: colors.text, tint: '#A5B4FC' },
  { text: colors.textInverse, tint: '#5F62EF' },
  { text: colors.textInverse, tint: '#3730A3' },
] as const;

export const avatarColors = [
  '#FBBF24',
  '#5EEAD4',
  '#FDA4AF',
  '#A5B4FC',
  '#BEF264',
  '#7DD3FC',
] as const;

export const medalColors = {
  won: {
    rim: '#F59E0B',
    face: '#FBBF24',
    shine: '#FEF3C7',
    emblem: '#92400E',
    leftRibbon: '#818CF8',
    rightRibbon: '#FB7185',
  },
  locked: {
    rim: '#CBD5E1',
    face: '#F1F5F9',
    shine: '#FFFFFF',
    emblem: '#8492A6',
    leftRibbon: '#E2E8F0',
    rightRibbon: '#E2E8F0',
  },
} as const;

export const sparkleColors = {
  gold: '#FBBF24',
  rose: '#FB7185',
  violet: '#818CF8',
  mint: '#34D399',
} as const;
