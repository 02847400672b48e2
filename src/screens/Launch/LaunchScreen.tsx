import { StatusBar } from 'react-native';
import styled from 'styled-components/native';

import { Medal } from '../../components';
import { colors } from '../../theme';

/** Continues the native launch screen while stored data is read. */
export function LaunchScreen() {
  return (
    <Backdrop accessible role="progressbar" aria-label="Opening Padak">
      <StatusBar barStyle="light-content" />
      <Medal size={96} />
    </Backdrop>
  );
}

const Backdrop = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
  background-color: ${colors.primary};
`;
