import styled from 'styled-components/native';

import { InlineText } from '../markdown/InlineText';
import {
  OptionFrame,
  OptionLetter,
  OptionMark,
  type OptionProps,
} from './optionParts';

export function TextOption(option: OptionProps) {
  return (
    <Frame {...option}>
      <OptionLetter {...option} />
      <Label variant="option" runs={[{ text: option.text }]} />
      <OptionMark {...option} />
    </Frame>
  );
}

const Frame = styled(OptionFrame)`
  align-items: center;
  gap: 12px;
  min-height: 58px;
  padding: 8px 12px;
`;

const Label = styled(InlineText)`
  flex: 1;
`;
