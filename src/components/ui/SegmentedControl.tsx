import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';

import { MIN_TOUCH_SIZE, radii } from '../../theme';
import { AppText } from './AppText';
import type { Choice } from './ChipRow';
import { Row } from './layout';
import { Touchable } from './Touchable';

/** Three segments share one line, so their text is smaller on a narrow screen, and scales less than other text. */
const MIN_WIDTH_FOR_BODY_TEXT = 360;
const MAX_SEGMENT_FONT_SCALE = 1.3;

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
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_BODY_TEXT;
  return (
    <Track role="radiogroup" aria-label={label} $align="stretch">
      {choices.map(choice => {
        const isSelected = choice.value === value;
        const textProps = {
          color: isSelected ? 'textInverse' : 'textSecondary',
          isCentered: true,
          maxFontSizeMultiplier: MAX_SEGMENT_FONT_SCALE,
        } as const;
        return (
          <Segment
            key={choice.value}
            role="radio"
            aria-checked={isSelected}
            isRepeatable
            onPress={() => onChange(choice.value)}
            $isSelected={isSelected}
          >
            <AppText
              variant={isNarrow ? 'caption' : 'body'}
              isBold
              {...textProps}
            >
              {choice.label}
            </AppText>
            {choice.caption !== undefined && (
              <AppText variant="caption" numberOfLines={1} {...textProps}>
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
