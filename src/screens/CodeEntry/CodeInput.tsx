import { StyleSheet, TextInput, View } from 'react-native';
import styled from 'styled-components/native';

import { rules } from '../../catalog/rules';
import { AppText, Row } from '../../components';
import { colors, radii, tones } from '../../theme';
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
      return tones.danger.fill;
    }
    return index === code.length ? colors.primary : colors.borderStrong;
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
      <TextInput
        aria-label={`${codeLength}-digit code`}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={text => onChange(readCode(code, text))}
        style={styles.input}
      />
    </View>
  );
}

const DigitBox = styled.View<{ $border: string }>`
  flex: 1;
  height: 60px;
  align-items: center;
  justify-content: center;
  border: 2px solid ${({ $border }) => $border};
  border-radius: ${radii.tile}px;
  background-color: ${colors.surface};
`;

const styles = StyleSheet.create({
  // iOS does not deliver touches to a view whose opacity is 0.01 or less.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: colors.transparent,
  },
});
