import styled from 'styled-components/native';

import { difficultyDetails } from '../../catalog/labels';
import { DIFFICULTIES } from '../../catalog/rules';
import {
  AppText,
  Card,
  Column,
  Icon,
  IconButton,
  InlineError,
  Row,
} from '../../components';
import type { Difficulty, Mix } from '../../store/api';
import { colors, radii } from '../../theme';
import { sumMix } from './testSchema';

const STEP_PERCENT = 5;

type MixCardProps = {
  mix: Mix;
  error: string | undefined;
  onChange: (mix: Mix) => void;
};

export function MixCard({ mix, error, onChange }: MixCardProps) {
  const unassignedPercent = 100 - sumMix(mix);

  function renderStepButton(difficulty: Difficulty, direction: -1 | 1) {
    const nextPercent = mix[difficulty] + direction * STEP_PERCENT;
    return (
      <IconButton
        icon={direction === 1 ? 'plus' : 'minus'}
        label={`${direction === 1 ? 'More' : 'Fewer'} ${difficulty} questions`}
        color={colors.primaryText}
        fill={colors.primarySurface}
        isRepeatable
        isDisabled={nextPercent < 0 || nextPercent > 100}
        onPress={() => onChange({ ...mix, [difficulty]: nextPercent })}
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
        {unassignedPercent > 0 && (
          <Segment $percent={unassignedPercent} $fill={colors.border} />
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
      <InlineError message={error} />
    </Card>
  );
}

const Segment = styled.View<{ $percent: number; $fill: string }>`
  flex: ${({ $percent }) => $percent};
  height: 12px;
  border-radius: ${radii.round}px;
  background-color: ${({ $fill }) => $fill};
`;

const Percent = styled(AppText)`
  min-width: 48px;
`;
