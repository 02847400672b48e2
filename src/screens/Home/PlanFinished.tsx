import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import styled from 'styled-components/native';

import {
  AppText,
  Burst,
  Caption,
  Circle,
  Column,
  Icon,
  PopIn,
  Sparkle,
} from '../../components';
import { useActiveChild } from '../../hooks/useActiveChild';
import { durations, radii } from '../../theme';

type PlanFinishedProps = { isCelebrated: boolean; onCelebrated: () => void };

/** Animates once, when Home is first in view with the plan done. */
export function PlanFinished({
  isCelebrated,
  onCelebrated,
}: PlanFinishedProps) {
  const isFocused = useIsFocused();
  const { name } = useActiveChild();
  const [isAnimated] = useState(!isCelebrated);

  useEffect(() => {
    if (isFocused && !isCelebrated) {
      onCelebrated();
    }
  }, [isFocused, isCelebrated, onCelebrated]);

  if (!isFocused && !isCelebrated) {
    return null;
  }
  const trophy = (
    <Circle $size={64} $fill="accent">
      <Icon name="trophy" size={36} color="medalEmblem" />
    </Circle>
  );
  return (
    <Panel role="status" $gap={2} $align="center">
      <Stage aria-hidden>
        <Sparkle color="rose" size={18} left={22} top={2} />
        <Sparkle color="violet" size={14} left={4} top={44} />
        <Sparkle color="medalRim" size={22} left={138} top={0} />
        <Sparkle color="mint" size={16} left={158} top={42} />
        {isAnimated ? (
          <>
            <Burst radius={90} delayMs={durations.medium} />
            <PopIn delayMs={durations.medium}>{trophy}</PopIn>
          </>
        ) : (
          trophy
        )}
      </Stage>
      <AppText variant="heading" isCentered color="successText">
        That's today done!
      </AppText>
      <Caption isCentered color="successText">
        Well done, {name}. A new plan comes tomorrow.
      </Caption>
    </Panel>
  );
}

const Panel = styled(Column)`
  margin-top: 12px;
  padding: 16px;
  border-radius: ${radii.callout}px;
  background-color: ${({ theme }) => theme.colors.successSurface};
`;

const Stage = styled.View`
  width: 180px;
  height: 72px;
  align-items: center;
`;
