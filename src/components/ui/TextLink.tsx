import styled from 'styled-components/native';

import { MIN_TOUCH_SIZE } from '../../theme';
import { AppText } from './AppText';
import { Touchable, type Action } from './Touchable';

/** A text-only action whose touch area is taller than the line it sits in. */
export function TextLink({ label, onPress }: Action) {
  return (
    <LinkArea onPress={onPress}>
      <AppText isBold color="primaryText">
        {label}
      </AppText>
    </LinkArea>
  );
}

const LinkArea = styled(Touchable)`
  min-width: ${MIN_TOUCH_SIZE}px;
  min-height: ${MIN_TOUCH_SIZE}px;
  margin: -10px 0px;
  align-items: center;
  justify-content: center;
`;
