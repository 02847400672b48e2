import styled from 'styled-components/native';

import { MIN_TOUCH_SIZE, radii, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { EdgeToEdgeRow } from './EdgeToEdgeRow';
import { Touchable } from './Touchable';

const CHIP_TONES = {
  page: {
    selected: { text: 'textInverse', tint: 'primary' },
    idle: { text: 'text', tint: 'surface' },
  },
  hero: {
    selected: { text: 'ink', tint: 'paper' },
    idle: { text: 'textInverse', tint: 'overlayDark' },
  },
} as const;

export type Choice<Value> = { value: Value; label: string };

type ChipRowProps<Value> = {
  label: string;
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  surface?: keyof typeof CHIP_TONES;
};

/** A row of single-choice filters. */
export function ChipRow<Value extends string | number | null>({
  label,
  choices,
  value,
  onChange,
  surface = 'page',
}: ChipRowProps<Value>) {
  return (
    <EdgeToEdgeRow role="radiogroup" aria-label={label}>
      {choices.map(choice => {
        const isSelected = choice.value === value;
        const tone = CHIP_TONES[surface][isSelected ? 'selected' : 'idle'];
        return (
          <Chip
            key={String(choice.value)}
            role="radio"
            aria-checked={isSelected}
            isRepeatable
            onPress={() => onChange(choice.value)}
            $tint={tone.tint}
          >
            <AppText isBold color={tone.text}>
              {choice.label}
            </AppText>
          </Chip>
        );
      })}
    </EdgeToEdgeRow>
  );
}

export const Chip = styled(Touchable)<{ $tint: ColorName }>`
  min-height: ${MIN_TOUCH_SIZE}px;
  justify-content: center;
  padding: 0px 16px;
  border-radius: ${radii.round}px;
  background-color: ${({ theme, $tint }) => theme.colors[$tint]};
`;
