import { View } from 'react-native';
import styled from 'styled-components/native';

import { rules } from '../../catalog/rules';
import { AppText, Row } from '../../components';
import { radii, type ColorName } from '../../theme';
import { readCode } from './readCode';

const { codeLength } = rules.signIn;

type CodeInputProps = {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
};

/** One invisible input over the boxes, so that paste and one-time-code autofill work. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps) {
  function getBorderColor(index: number) {
    if (hasError) {
      return 'dangerFill';
    }
    return index === code.length ? 'primaryFill' : 'borderStrong';
  }

  return (
    <View>
      <Row aria-hidden $gap={8}>
        {Array.from({ length: codeLength }, (_, index) => (
          <DigitBox key={index} $border={getBorderColor(index)}>
            <AppText variant="title" maxFontSizeMultiplier={1.2}>
              {code[index]}
            </AppText>
          </DigitBox>
        ))}
      </Row>
      <HiddenInput
        aria-label={`${codeLength}-digit code`}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={text => onChange(readCode(code, text))}
      />
    </View>
  );
}

const DigitBox = styled.View<{ $border: ColorName }>`
  flex: 1;
  height: 60px;
  align-items: center;
  justify-content: center;
  border: 2px solid ${({ theme, $border }) => theme.colors[$border]};
  border-radius: ${radii.tile}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

/** iOS does not deliver touches to a view whose opacity is 0.01 or less. */
const HiddenInput = styled.TextInput`
  position: absolute;
  width: 100%;
  height: 100%;
  opacity: 0.02;
  color: ${({ theme }) => theme.colors.transparent};
`;
