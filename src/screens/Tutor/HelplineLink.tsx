import { Linking } from 'react-native';
import styled from 'styled-components/native';

import { Caption, Icon, TouchableRow } from '../../components';
import { SCREEN_GUTTER } from '../../theme';

const CHILD_HELPLINE_NUMBER = '1098';

/** Shown whenever the tutor cannot reply, because it then cannot offer help to a child in distress. */
export function HelplineLink() {
  return (
    <Line
      role="link"
      $gap={8}
      onPress={() => Linking.openURL(`tel:${CHILD_HELPLINE_NUMBER}`)}
    >
      <Icon name="phone-outline" size={18} color="textSecondary" />
      <Caption>
        Worried or upset? Talk to a grown-up you trust, or call the free Child
        Helpline on{' '}
        <Caption isBold color="primaryText">
          {CHILD_HELPLINE_NUMBER}
        </Caption>
        .
      </Caption>
    </Line>
  );
}

const Line = styled(TouchableRow)`
  padding: 8px ${SCREEN_GUTTER}px;
`;
