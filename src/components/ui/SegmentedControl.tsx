import styled from 'styled-components/native';

import { MIN_TOUCH_SIZE, radii } from '../../theme';
import { AppText } from './AppText';
import type { Choice } from './ChipRow';
import { Row } from './layout';
import { Touchable } from './Touchable';

type SegmentedControlProps<Value> = {
  label: string;
  choices: (Choice<Value> & { caption?: string })[];
  value: Value | null;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string | number>({
  label,
  choices,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <Track role="radiogroup" aria-label={label} $align="stretch">
      {choices.map(choice => {
        const isSelected = choice.value === value;
        const color = isSelected ? 'textInverse' : 'textSecondary';
        return (
          <Segment
            key={choice.value}
            role="radio"
            aria-checked={isSelected}
            isRepeatable
            onPress={() => onChange(choice.value)}
            $isSelected={isSelected}
          >
            <AppText isBold isCentered color={color}>
              {choice.label}
            </AppText>
            {choice.caption !== undefined && (
              <AppText
                variant="caption"
                isCentered
                color={color}
                numberOfLines={1}
              >
                {choice.caption}
              </AppText>
            )}
          </Segment>
        );
      })}
    </Track>
  );
}

const Track = styled(Row)`
  padding: 4px;
  border-radius: ${radii.tile}px;
  background-color: ${({ theme }) => theme.colors.background};
`;

const Segment = styled(Touchable)<{ $isSelected: boolean }>`
  flex: 1 1 auto;
  min-height: ${MIN_TOUCH_SIZE}px;
  justify-content: center;
  padding: 2px;
  border-radius: 11px;
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'primary' : 'transparent']};
`;
