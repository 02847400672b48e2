import { Pill } from '../../components';
import type { Tone } from '../../theme';

export const HERO_PILL_TONE: Tone = {
  text: 'textInverse',
  tint: 'overlayDark',
};

export function XpPill({ xp }: { xp: number }) {
  return (
    <Pill
      icon="star-four-points"
      iconColor="accent"
      tone={HERO_PILL_TONE}
      label={`+${xp} XP`}
    />
  );
}
