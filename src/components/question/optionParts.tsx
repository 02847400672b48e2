import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import styled from 'styled-components/native';

import { radii, type ColorName } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Burst, PopIn } from '../ui/motion';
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

export type OptionProps = {
  index: number;
  /** For a figure, its description. */
  text: string;
  state: OptionState;
  isChosen: boolean;
  isLocked: boolean;
  onPress: () => void;
};

export function getOptionLetter(index: number): string {
  return 'ABCD'.charAt(index);
}

/** The radio button around an option's text or figure. */
export function OptionFrame({
  index,
  text,
  state,
  isChosen,
  isLocked,
  ...frameProps
}: OptionProps & { children: ReactNode; style?: StyleProp<ViewStyle> }) {
  const { border, fill, mark } = APPEARANCES[state];
  return (
    <Frame
      role="radio"
      aria-label={`${getOptionLetter(index)}: ${text}${mark ? `, ${mark.label}` : ''}`}
      aria-checked={isChosen}
      disabled={isLocked}
      isRepeatable
      $border={border}
      $fill={fill}
      {...frameProps}
    />
  );
}

export function OptionLetter({
  index,
  state,
}: Pick<OptionProps, 'index' | 'state'>) {
  const { badge, letter } = APPEARANCES[state];
  return (
    <LetterBadge $fill={badge}>
      <AppText isBold color={letter} allowFontScaling={false}>
        {getOptionLetter(index)}
      </AppText>
    </LetterBadge>
  );
}

/** The tick or cross of a revealed option. The tick is animated when the child's own choice turns out correct. */
export function OptionMark({
  state,
  isChosen,
}: Pick<OptionProps, 'state' | 'isChosen'>) {
  const [initialState] = useState(state);
  const { border, mark } = APPEARANCES[state];
  const icon = mark && <Icon name={mark.icon} size={24} color={border} />;
  return isChosen && state === 'correct' && initialState !== 'correct' ? (
    <View>
      <Burst radius={44} />
      <PopIn>{icon}</PopIn>
    </View>
  ) : (
    icon
  );
}

const Frame = styled(Touchable)<{ $border: ColorName; $fill: ColorName }>`
  flex-direction: row;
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
