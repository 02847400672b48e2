import { authorize } from 'react-native-app-auth';

import type { GoogleSignIn } from './types';

/** AppAuth has no cancellation code: Android reports it in words, iOS as general error -3. */
const CANCELLATION_PATTERN = /cancel|access_denied|error -3\b/i;

type GoogleClient = { clientId: string; redirectUrl: string };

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
        if (CANCELLATION_PATTERN.test(String(error))) {
          return null;
        }
        throw error;
      }
    },
  };
}
