import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import {
  AppText,
  Banner,
  Caption,
  Card,
  Column,
  Divider,
  HeroScreen,
  Medal,
  Row,
  Touchable,
} from '../../components';
import { useServices } from '../../hooks/useServices';
import type { SignOutReason } from '../../store/account/accountEvents';
import { useAppSelector } from '../../store/hooks';
import { SHORT_SCREEN_HEIGHT } from '../../theme';
import { EmailForm } from './EmailForm';
import { GoogleButton } from './GoogleButton';

const SIGN_OUT_NOTICES: Partial<Record<SignOutReason, string>> = {
  expired: 'You were signed out. Please sign in again.',
  deleted: 'Your account has been deleted.',
};

export function SignInScreen() {
  const navigation = useNavigation();
  const { googleSignIn } = useServices();
  const { top } = useSafeAreaInsets();
  const isShort = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const notice = useAppSelector(
    ({ auth }) => auth.signOutReason && SIGN_OUT_NOTICES[auth.signOutReason],
  );

  const hero = (
    <Brand $gap={4} $align="center" $isShort={isShort}>
      <Medal size={isShort ? 56 : 92} />
      <AppText role="heading" variant="display" color="textInverse">
        Padak
      </AppText>
      <AppText variant="reading" isCentered color="textInverseSecondary">
        Olympiad practice for Classes 6 to 8.{'\n'}New questions every time.
      </AppText>
    </Brand>
  );

  return (
    <HeroScreen
      bar={<Column style={{ height: top }} />}
      hero={hero}
      isOverlapping
    >
      <Card>
        <AppText role="heading" variant="heading">
          Parents, sign in here
        </AppText>
        {notice && <Banner icon="information-outline" message={notice} />}
        <EmailForm />
        {googleSignIn && (
          <>
            <Row $gap={12}>
              <Column $grow>
                <Divider />
              </Column>
              <Caption>or</Caption>
              <Column $grow>
                <Divider />
              </Column>
            </Row>
            <GoogleButton googleSignIn={googleSignIn} />
          </>
        )}
      </Card>
      <Consent role="link" onPress={() => navigation.navigate('PrivacyNotice')}>
        <Caption isCentered>
          By continuing you confirm that you are the parent or guardian and
          accept the{' '}
          <Caption isBold color="primaryText">
            privacy notice
          </Caption>
          .
        </Caption>
      </Consent>
    </HeroScreen>
  );
}

const Brand = styled(Column)<{ $isShort: boolean }>`
  padding: ${({ $isShort }) => ($isShort ? '16px 0px 0px' : '48px 0px 12px')};
`;

const Consent = styled(Touchable)`
  padding: 4px 16px;
`;
