import { useState } from 'react';

import { rules } from '../../catalog/rules';
import { Button, InlineError } from '../../components';
import { useSignInWithGoogleMutation } from '../../api';
import { completeSignIn } from '../../store/account/authThunks';
import { useAppDispatch } from '../../store/hooks';
import { describeError, GOOGLE_FAILURE_MESSAGE } from '../../api/errors';
import type { GoogleSignIn } from '../../services/types';

export function GoogleButton({ googleSignIn }: { googleSignIn: GoogleSignIn }) {
  const dispatch = useAppDispatch();
  const [signInWithGoogle] = useSignInWithGoogleMutation();
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function handlePress() {
    setIsBusy(true);
    setErrorMessage(undefined);
    try {
      const idToken = await googleSignIn.requestIdToken();
      if (idToken !== null) {
        const googleSignInRequest = {
          idToken,
          privacyNoticeVersion: rules.privacyNoticeVersion,
        };
        await dispatch(
          completeSignIn(
            await signInWithGoogle({ googleSignInRequest }).unwrap(),
          ),
        );
      }
    } catch (error) {
      setErrorMessage(
        error instanceof Error ? GOOGLE_FAILURE_MESSAGE : describeError(error),
      );
    } finally {
      setIsBusy(false);
    }
  }

  return (
    <>
      <Button
        variant="outline"
        icon="google"
        label="Continue with Google"
        isLoading={isBusy}
        onPress={handlePress}
      />
      <InlineError message={errorMessage} />
    </>
  );
}
