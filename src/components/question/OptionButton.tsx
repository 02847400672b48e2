import styled from 'styled-components/native';

import { colors, radii, tones } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/layout';
import { Touchable } from '../ui/Touchable';

const APPEARANCES = {
  idle: {
    border: colors.border,
    fill: colors.surface,
    badge: colors.primarySurface,
    letter: colors.primaryText,
    mark: null,
  },
  selected: {
    border: colors.primary,
    fill: colors.primarySurface,
    badge: colors.primary,
    letter: colors.textInverse,
    mark: null,
  },
  correct: {
    border: tones.success.fill,
    fill: tones.success.surface,
    badge: tones.success.text,
    letter: colors.textInverse,
    mark: { icon: 'check-circle', label: 'right answer' },
  },
  wrong: {
    border: tones.danger.fill,
    fill: tones.danger.surface,
    badge: tones.danger.text,
    letter: colors.textInverse,
    mark: { icon: 'close-circle', label: 'wrong answer' },
  },
} as const;

export type OptionState = keyof typeof APPEARANCES;

type OptionButtonProps = {
  index: number;
  text: string;
  state: OptionState;
  isChosen: boolean;
  isLocked: boolean;
  onPress: () => void;
};

export function OptionButton({
  index,
  text,
  state,
  isChosen,
  isLocked,
  onPress,
}: OptionButtonProps) {
  const { border, fill, badge, letter, mark } = APPEARANCES[state];
  const optionLetter = 'ABCD'.charAt(index);
  return (
    <OptionFrame
      role="radio"
      aria-label={`${optionLetter}: ${text}${mark ? `, ${mark.label}` : ''}`}
      aria-checked={isChosen}
      disabled={isLocked}
      isRepeatable
      onPress={onPress}
      $border={border}
      $fill={fill}
    >
      <LetterBadge $fill={badge}>
        <AppText isBold color={letter} allowFontScaling={false}>
          {optionLetter}
        </AppText>
      </LetterBadge>
      <Column $grow>
        <AppText variant="option">{text}</AppText>
      </Column>
      {mark && <Icon name={mark.icon} size={24} color={badge} />}
    </OptionFrame>
  );
}

const OptionFrame = styled(Touchable)<{ $border: string; $fill: string }>`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: 58px;
  padding: 8px 12px;
  border: 2px solid ${({ $border }) => $border};
  border-bottom-width: 4px;
  border-radius: ${radii.option}px;
  background-color: ${({ $fill }) => $fill};
`;

const LetterBadge = styled.View<{ $fill: string }>`
  width: 32px;
  height: 32px;
  align-items: center;
  justify-content: center;
  border-radius: 10px;
  background-color: ${({ $fill }) => $fill};
`;
