import { authorize, type AppAuthError } from 'react-native-app-auth';

import type { GoogleSignIn } from './types';

/** AppAuth has no error code for a dismissed browser, only these messages. */
const DISMISSAL_MESSAGES = [
  'User cancelled flow', // Android: the browser was closed.
  'Data intent is null', // Android: the app was reopened over the browser.
  'org.openid.appauth.general error -3', // iOS
];

type GoogleClient = { clientId: string; redirectUrl: string };

function isCancellation(error: unknown): boolean {
  const { code, message } = error as AppAuthError;
  return (
    code === 'access_denied' ||
    DISMISSAL_MESSAGES.some(dismissal => message.includes(dismissal))
  );
}

export function createAppAuthGoogleSignIn(client: GoogleClient): GoogleSignIn {
  return {
    async requestIdToken() {
      try {
        const { idToken } = await authorize({
          ...client,
          issuer: 'https://accounts.google.com',
          scopes: ['openid', 'email'],
          additionalParameters: { prompt: 'select_account' },
        });
        return idToken;
      } catch (error) {
        if (isCancellation(error)) {
          return null;
        }
        throw error;
      }
    },
  };
}
