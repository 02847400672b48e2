import type { ColorName } from './palettes';

/** A foreground colour with the background that keeps its contrast at 4.5:1 or more. */
export type Tone = { text: ColorName; tint: ColorName };

export type ToneName = 'primary' | 'success' | 'warning' | 'danger' | 'neutral';

function createTone<Name extends ToneName>(name: Name) {
  return {
    text: `${name}Text`,
    fill: `${name}Fill`,
    soft: `${name}Soft`,
    tint: `${name}Tint`,
    surface: `${name}Surface`,
  } as const;
}

export const tones = {
  primary: createTone('primary'),
  success: createTone('success'),
  warning: createTone('warning'),
  danger: createTone('danger'),
  neutral: createTone('neutral'),
};

export const subjectTones = {
  math: tones.primary,
  science: tones.success,
  english: { text: 'englishText', tint: 'englishTint' },
  hindi: { text: 'hindiText', tint: 'hindiTint' },
  sst: { text: 'sstText', tint: 'sstTint' },
  reasoning: { text: 'reasoningText', tint: 'reasoningTint' },
  gk: { text: 'gkText', tint: 'gkTint' },
} as const;

/** Calendar shades, from no practice to the most. */
export const activityTones = [
  { text: 'text', tint: 'activity0' },
  { text: 'text', tint: 'activity1' },
  { text: 'text', tint: 'activity2' },
  { text: 'textOnStrongActivity', tint: 'activity3' },
  { text: 'textOnStrongActivity', tint: 'activity4' },
] as const;

function createMedalTone<Family extends string>(family: Family) {
  return {
    rim: `${family}MedalRim`,
    face: `${family}MedalFace`,
    shine: 'paper',
    emblem: 'ink',
    leftRibbon: `${family}MedalFace`,
    rightRibbon: 'accent',
  } as const;
}

export const medalTones = {
  milestone: {
    rim: 'medalRim',
    face: 'accent',
    shine: 'medalShine',
    emblem: 'medalEmblem',
    leftRibbon: 'violet',
    rightRibbon: 'rose',
  },
  streak: createMedalTone('streak'),
  chapter: createMedalTone('chapter'),
  answer: createMedalTone('answer'),
  revision: createMedalTone('revision'),
  mock: createMedalTone('mock'),
  level: createMedalTone('level'),
} as const;

export type MedalFamily = keyof typeof medalTones;

export const lockedMedalTone = {
  rim: 'lockedMedalRim',
  face: 'lockedMedalFace',
  shine: 'lockedMedalShine',
  emblem: 'iconMuted',
  leftRibbon: 'border',
  rightRibbon: 'border',
} as const;

export const avatarColors = [
  'accent',
  'avatarTeal',
  'avatarRose',
  'avatarIndigo',
  'avatarLime',
  'avatarSky',
] as const;
