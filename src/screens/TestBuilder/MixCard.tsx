import { useState } from 'react';
import styled from 'styled-components/native';

import { difficultyDetails } from '../../catalog/labels';
import { DIFFICULTIES } from '../../catalog/rules';
import { AppText, Card, Column, Icon, IconButton, Row } from '../../components';
import type { Difficulty, Mix } from '../../api';
import { radii, type ColorName } from '../../theme';
import { applyStepRun, type StepRun } from './stepMix';

type MixCardProps = {
  mix: Mix;

  onChange: (mix: Mix) => void;
};

export function MixCard({ mix, onChange }: MixCardProps) {
  const [lastRun, setLastRun] = useState<StepRun>();

  function renderStepButton(difficulty: Difficulty, direction: -1 | 1) {
    const run =
      lastRun?.difficulty === difficulty
        ? lastRun
        : { startMix: mix, difficulty, stepCount: 0 };
    const nextRun = { ...run, stepCount: run.stepCount + direction };
    const nextMix = applyStepRun(nextRun);
    return (
      <IconButton
        icon={direction === 1 ? 'plus' : 'minus'}
        label={`${direction === 1 ? 'More' : 'Fewer'} ${difficulty} questions`}
        color="primaryText"
        fill="primarySurface"
        isRepeatable
        isDisabled={nextMix === null}
        onPress={() => {
          setLastRun(nextRun);
          onChange(nextMix ?? mix);
        }}
      />
    );
  }

  return (
    <Card>
      <AppText role="heading" variant="label">
        Difficulty mix
      </AppText>
      <Row aria-hidden $gap={2}>
        {DIFFICULTIES.filter(difficulty => mix[difficulty] > 0).map(
          difficulty => (
            <Segment
              key={difficulty}
              $percent={mix[difficulty]}
              $fill={difficultyDetails[difficulty].tone.fill}
            />
          ),
        )}
      </Row>
      {DIFFICULTIES.map(difficulty => (
        <Row key={difficulty} $gap={8}>
          <Icon
            name="circle"
            size={12}
            color={difficultyDetails[difficulty].tone.fill}
          />
          <Column $grow>
            <AppText isBold>{difficultyDetails[difficulty].label}</AppText>
          </Column>
          {renderStepButton(difficulty, -1)}
          <Percent variant="label" isCentered accessibilityLiveRegion="polite">
            {mix[difficulty]}%
          </Percent>
          {renderStepButton(difficulty, 1)}
        </Row>
      ))}
    </Card>
  );
}

const Segment = styled.View<{ $percent: number; $fill: ColorName }>`
  flex: ${({ $percent }) => $percent};
  height: 12px;
  border-radius: ${radii.round}px;
  background-color: ${({ theme, $fill }) => theme.colors[$fill]};
`;

const Percent = styled(AppText)`
  min-width: 48px;
`;
