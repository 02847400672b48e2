import Config from 'react-native-config';

import { createNativeServices } from './createNativeServices';

jest.mock('react-native-config', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

function createServicesWith(settings) {
  Object.assign(Config, {
    API_URL: 'https://padak.test',
    GOOGLE_ANDROID_CLIENT_ID: '',
    GOOGLE_IOS_CLIENT_ID: '',
    OPERATOR_NAME: '',
    OPERATOR_EMAIL: '',
    ...settings,
  });
  return createNativeServices();
}

test('a missing API_URL is named in the error', () => {
  expect(() => createServicesWith({ API_URL: '' })).toThrow(
    'API_URL is missing',
  );
});

test("on iOS, Google sign-in needs the iOS client id and not Android's", () => {
  expect(
    createServicesWith({ GOOGLE_ANDROID_CLIENT_ID: 'id' }).googleSignIn,
  ).toBeNull();
  expect(
    createServicesWith({ GOOGLE_IOS_CLIENT_ID: 'id' }).googleSignIn,
  ).not.toBeNull();
});

test('the operator comes from OPERATOR_NAME and OPERATOR_EMAIL', () => {
  const { config } = createServicesWith({
    OPERATOR_NAME: 'Acme',
    OPERATOR_EMAIL: 'privacy@acme.test',
  });
  expect(config.operator).toEqual({ name: 'Acme', email: 'privacy@acme.test' });
});
