import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';

import { radii } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { TouchableRow } from '../ui/Touchable';

/** Looks like a search box, and opens the chapter search. */
export function ChapterSearchButton() {
  const navigation = useNavigation();
  return (
    <Box $gap={8} onPress={() => navigation.navigate('ChapterSearch')}>
      <Icon name="magnify" color="textSecondary" />
      <AppText color="textSecondary">Find a chapter or topic</AppText>
    </Box>
  );
}

const Box = styled(TouchableRow)`
  min-height: 48px;
  padding: 0px 16px;
  border-radius: ${radii.round}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
