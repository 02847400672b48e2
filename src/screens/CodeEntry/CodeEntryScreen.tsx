import { useState } from 'react';

import { rules } from '../../catalog/rules';
import {
  AppText,
  Button,
  Column,
  IconTile,
  InlineError,
  Screen,
  ScrollContent,
  TopBar,
} from '../../components';
import { useSecondsUntil } from '../../hooks/useSecondsUntil';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import {
  useRequestSignInCodeMutation,
  useVerifySignInCodeMutation,
} from '../../api';
import { completeSignIn } from '../../store/account/authThunks';
import { useAppDispatch } from '../../store/hooks';
import { SECOND_MS } from '../../utils/dates';
import { formatMinutesAndSeconds } from '../../utils/durations';
import { describeError, getApiError } from '../../api/errors';
import { CodeInput } from './CodeInput';

const { codeLength, codeLifetimeMinutes } = rules.signIn;

const SAVE_FAILURE_MESSAGE =
  "Your sign-in couldn't be saved on this phone. Send a new code and try again.";

export function CodeEntryScreen({ route }: ScreenProps<'CodeEntry'>) {
  const { email } = route.params;
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const [code, setCode] = useState('');
  const [resendAt, setResendAt] = useState(route.params.resendAt);
  const resendWaitSec = useSecondsUntil(resendAt);
  const [verifyCode, verification] = useVerifySignInCodeMutation();
  const [requestCode, resend] = useRequestSignInCodeMutation();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const error = verification.error ?? resend.error;

  async function submitCode(completeCode: string) {
    const signInCodeVerification = {
      email,
      code: completeCode,
      privacyNoticeVersion: rules.privacyNoticeVersion,
    };
    const { data } = await verifyCode({ signInCodeVerification });
    if (data) {
      await dispatch(completeSignIn(data)).catch(() => {
        verification.reset();
        setHasSaveFailed(true);
      });
    }
  }

  function changeCode(nextCode: string) {
    if (verification.isLoading) {
      return;
    }
    setCode(nextCode);
    setHasSaveFailed(false);
    verification.reset();
    if (nextCode.length === codeLength) {
      submitCode(nextCode);
    }
  }

  async function resendCode() {
    changeCode('');
    const { data } = await requestCode({ signInCodeRequest: { email } });
    if (data) {
      setResendAt(clock.now() + data.resendAfterSec * SECOND_MS);
    }
  }

  return (
    <Screen>
      <TopBar />
      <ScrollContent>
        <IconTile icon="email-fast-outline" />
        <Column $gap={4}>
          <AppText role="heading" variant="title">
            Check your email
          </AppText>
          <AppText color="textSecondary" accessibilityLiveRegion="polite">
            We sent a {resend.isSuccess ? 'new ' : ''}
            {codeLength}-digit code to <AppText isBold>{email}</AppText>. It
            works for {codeLifetimeMinutes} minutes.
          </AppText>
        </Column>
        <CodeInput
          code={code}
          hasError={getApiError(verification.error) !== undefined}
          onChange={changeCode}
        />
        <InlineError
          message={
            hasSaveFailed ? SAVE_FAILURE_MESSAGE : error && describeError(error)
          }
        />
        <Button
          label="Sign in"
          isDisabled={code.length < codeLength}
          isLoading={verification.isLoading || verification.isSuccess}
          onPress={() => submitCode(code)}
        />
        {resendWaitSec > 0 ? (
          <AppText isCentered color="textSecondary">
            Send a new code in {formatMinutesAndSeconds(resendWaitSec)}
          </AppText>
        ) : (
          <Button
            variant="plain"
            label="Send a new code"
            isLoading={resend.isLoading}
            onPress={resendCode}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
