import {
  AppText,
  Caption,
  Column,
  HeroRing,
  HeroText,
  Pill,
  Row,
} from '../../components';
import { useActiveChild } from '../../hooks/useActiveChild';
import type { Tone } from '../../theme';

const XP_TONE: Tone = { text: 'textInverse', tint: 'overlayDark' };

/** A longer name would push the greeting past the score ring. */
const MAX_GREETED_NAME_LENGTH = 12;

function getPraise(accuracy: number, isComplete: boolean): string {
  if (accuracy === 1 && isComplete) {
    return 'Perfect';
  }
  if (accuracy >= 0.75) {
    return 'Well done';
  }
  return accuracy >= 0.5 ? 'Good effort' : 'Keep going';
}

type ScoreHeroProps = {
  correctCount: number;
  questionCount: number;
  xp: number;
  /** False when some of the session's questions never arrived. */
  isComplete: boolean;
};

export function ScoreHero({
  correctCount,
  questionCount,
  xp,
  isComplete,
}: ScoreHeroProps) {
  const { name } = useActiveChild();
  const accuracy = correctCount / questionCount;
  const praise = getPraise(accuracy, isComplete);
  return (
    <Row $gap={20}>
      <HeroRing fraction={accuracy}>
        <Column
          accessible
          role="group"
          aria-label={`Score: ${correctCount} out of ${questionCount}`}
          $align="center"
        >
          <AppText
            variant="display"
            color="textInverse"
            allowFontScaling={false}
          >
            {correctCount}
          </AppText>
          <Caption color="textInverseSecondary" allowFontScaling={false}>
            out of {questionCount}
          </Caption>
        </Column>
      </HeroRing>
      <Column $grow $gap={8}>
        <HeroText
          title={
            name.length > MAX_GREETED_NAME_LENGTH
              ? `${praise}!`
              : `${praise}, ${name}!`
          }
        />
        <Row>
          <Pill
            icon="star-four-points"
            iconColor="accent"
            tone={XP_TONE}
            label={`+${xp} XP`}
          />
        </Row>
      </Column>
    </Row>
  );
}
