import styled from 'styled-components/native';

import {
  AppText,
  Burst,
  Caption,
  Circle,
  Column,
  HeroRing,
  HeroText,
  Icon,
  PopIn,
  Row,
  Sparkle,
} from '../../components';
import type { ScoreBand } from '../../domain/results';
import { useActiveChild } from '../../hooks/useActiveChild';
import { durations } from '../../theme';
import { XpPill } from './XpPill';

/** A longer name would push the greeting past the score ring. */
const MAX_GREETED_NAME_LENGTH = 12;

const WORDING: Record<ScoreBand, { greeting: string; message?: string }> = {
  perfect: { greeting: 'Perfect', message: 'Every single one right.' },
  high: { greeting: 'Well done' },
  middle: { greeting: 'Good effort' },
  low: {
    greeting: 'Keep going',
    message: 'That was a tough set. Now you know what to work on.',
  },
};

type Score = { correctCount: number; questionCount: number };

function ScoreText({
  correctCount,
  questionCount,
  isOnAccent = false,
}: Score & { isOnAccent?: boolean }) {
  return (
    <Column
      accessible
      role="group"
      aria-label={`Score: ${correctCount} out of ${questionCount}`}
      $align="center"
    >
      <AppText
        variant="display"
        color={isOnAccent ? 'ink' : 'textInverse'}
        allowFontScaling={false}
      >
        {correctCount}
      </AppText>
      <Caption
        color={isOnAccent ? 'ink' : 'textInverseSecondary'}
        allowFontScaling={false}
      >
        out of {questionCount}
      </Caption>
    </Column>
  );
}

function PerfectMedal(score: Score) {
  return (
    <MedalArea>
      <Burst radius={120} delayMs={durations.long} />
      <Burst radius={170} delayMs={durations.reward} />
      <PopIn delayMs={durations.short}>
        <Circle $size={140} $fill="medalRim">
          <MedalFace $size={118} $fill="accent">
            <Icon name="crown" size={24} color="medalEmblem" />
            <ScoreText {...score} isOnAccent />
          </MedalFace>
        </Circle>
      </PopIn>
      <Sparkle color="rose" size={24} left={16} top={8} />
      <Sparkle color="accent" size={30} left={218} top={4} />
      <Sparkle color="avatarSky" size={18} left={0} top={92} />
      <Sparkle color="mint" size={22} left={232} top={96} />
    </MedalArea>
  );
}

type ScoreHeroProps = Score & { xp: number; band: ScoreBand };

export function ScoreHero({ xp, band, ...score }: ScoreHeroProps) {
  const { name } = useActiveChild();
  const { greeting, message } = WORDING[band];
  const title =
    name.length > MAX_GREETED_NAME_LENGTH
      ? `${greeting}!`
      : `${greeting}, ${name}!`;

  if (band === 'perfect') {
    return (
      <Column $gap={8} $align="center">
        <PerfectMedal {...score} />
        <AppText role="heading" variant="title" color="textInverse" isCentered>
          {title}
        </AppText>
        <Row $gap={8} $wrap $justify="center">
          <AppText color="textInverseSecondary">{message}</AppText>
          <XpPill xp={xp} />
        </Row>
      </Column>
    );
  }
  return (
    <Row $gap={20}>
      <HeroRing fraction={score.correctCount / score.questionCount}>
        <ScoreText {...score} />
      </HeroRing>
      <Column $grow $gap={8}>
        <HeroText title={title} subtitle={message} />
        <Row>
          <XpPill xp={xp} />
        </Row>
      </Column>
    </Row>
  );
}

const MedalArea = styled.View`
  width: 260px;
  align-items: center;
`;

const MedalFace = styled(Circle)`
  padding-bottom: 6px;
  border: 3px solid ${({ theme }) => theme.colors.medalShine};
`;
