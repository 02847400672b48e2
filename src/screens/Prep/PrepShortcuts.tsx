import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';

import {
  AppText,
  Icon,
  Row,
  Touchable,
  type Action,
  type IconName,
} from '../../components';
import { radii } from '../../theme';

function Shortcut({ icon, label, onPress }: Action & { icon: IconName }) {
  return (
    <Frame aria-label={label} onPress={onPress}>
      <Icon name={icon} size={24} color="primaryText" />
      <AppText variant="caption" isBold isCentered>
        {label}
      </AppText>
    </Frame>
  );
}

export function PrepShortcuts({ olympiadId }: { olympiadId: string }) {
  const navigation = useNavigation();
  return (
    <Row $gap={8} $align="stretch">
      <Shortcut
        icon="timer-outline"
        label="Build a test"
        onPress={() => navigation.navigate('TestBuilder')}
      />
      <Shortcut
        icon="file-document-outline"
        label="Paper pattern"
        onPress={() => navigation.navigate('PaperPattern', { olympiadId })}
      />
      <Shortcut
        icon="history"
        label="Past results"
        onPress={() => navigation.navigate('PastResults')}
      />
    </Row>
  );
}

const Frame = styled(Touchable)`
  flex: 1;
  align-items: center;
  gap: 4px;
  padding: 12px 4px;
  border-radius: ${radii.callout}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
