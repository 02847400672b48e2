import { NativeModules } from 'react-native';

// Only the native module is replaced, so the library's own validation of the configuration runs.
const authorize = jest.fn();
NativeModules.RNAppAuth = { authorize };
const { createAppAuthGoogleSignIn } = require('./appAuthGoogleSignIn');

const googleSignIn = createAppAuthGoogleSignIn({
  clientId: 'padak.apps.googleusercontent.com',
  redirectUrl: 'com.padak.app:/oauth2redirect',
});

function buildNativeError(code, message) {
  return Object.assign(new Error(message), { code });
}

test("resolves to the ID token from Google's issuer", async () => {
  authorize.mockResolvedValueOnce({
    idToken: 'id-token',
    accessToken: 'other',
  });
  expect(await googleSignIn.requestIdToken()).toBe('id-token');
  expect(authorize.mock.lastCall).toEqual(
    expect.arrayContaining([
      'https://accounts.google.com',
      ['openid', 'email'],
    ]),
  );
});

test.each([
  ['access_denied', 'The user denied access'],
  ['authentication_error', 'User cancelled flow'],
  ['authentication_error', 'Data intent is null'],
  [
    'authentication_failed',
    'The operation couldn’t be completed. (org.openid.appauth.general error -3.)',
  ],
])('resolves to null for the cancellation %s: %s', async (code, message) => {
  authorize.mockRejectedValueOnce(buildNativeError(code, message));
  expect(await googleSignIn.requestIdToken()).toBeNull();
});

test.each([
  ['service_configuration_fetch_error', 'Network error'],
  ['browser_not_found', 'No browser'],
  ['invalid_request', 'Custom URI scheme is not enabled'],
])('rejects for the failure %s', async (code, message) => {
  authorize.mockRejectedValueOnce(buildNativeError(code, message));
  await expect(googleSignIn.requestIdToken()).rejects.toThrow(message);
});
