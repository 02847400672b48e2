import styled from 'styled-components/native';

import { radii, type ColorName } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/layout';
import { Touchable } from '../ui/Touchable';

const APPEARANCES = {
  idle: {
    border: 'border',
    fill: 'surface',
    badge: 'primarySurface',
    letter: 'primaryText',
    mark: null,
  },
  selected: {
    border: 'primaryFill',
    fill: 'primarySurface',
    badge: 'primary',
    letter: 'textInverse',
    mark: null,
  },
  correct: {
    border: 'successFill',
    fill: 'successSurface',
    badge: 'successSolid',
    letter: 'textInverse',
    mark: { icon: 'check-circle', label: 'right answer' },
  },
  wrong: {
    border: 'dangerFill',
    fill: 'dangerSurface',
    badge: 'dangerSolid',
    letter: 'textInverse',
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
      {mark && <Icon name={mark.icon} size={24} color={border} />}
    </OptionFrame>
  );
}

const OptionFrame = styled(Touchable)<{ $border: ColorName; $fill: ColorName }>`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: 58px;
  padding: 8px 12px;
  border: 2px solid ${({ theme, $border }) => theme.colors[$border]};
  border-bottom-width: 4px;
  border-radius: ${radii.option}px;
  background-color: ${({ theme, $fill }) => theme.colors[$fill]};
`;

const LetterBadge = styled.View<{ $fill: ColorName }>`
  width: 32px;
  height: 32px;
  align-items: center;
  justify-content: center;
  border-radius: 10px;
  background-color: ${({ theme, $fill }) => theme.colors[$fill]};
`;
