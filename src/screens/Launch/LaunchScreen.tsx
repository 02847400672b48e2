import { StatusBar } from 'react-native';
import styled from 'styled-components/native';

import { AppText, Medal } from '../../components';
import { useAppSelector } from '../../store/hooks';

/** Continues the native launch screen while stored data is read. */
export function LaunchScreen() {
  const hasStorageFailed = useAppSelector(
    state => state.device.hasStorageFailed,
  );
  return (
    <Backdrop accessible role="progressbar" aria-label="Opening Padak">
      <StatusBar barStyle="light-content" />
      <Medal size={96} />
      {hasStorageFailed && (
        <AppText isCentered color="textInverse">
          Padak can't read its saved data. Free some space or restart your
          phone.
        </AppText>
      )}
    </Backdrop>
  );
}

const Backdrop = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 16px;
  padding: 32px;
  background-color: ${({ theme }) => theme.colors.header};
`;
