import { screen } from '@testing-library/react-native';
import {
  doubleTapControl,
  enterText,
  launchApp,
  pressControls,
} from '../../../test/appDriver';
import { createErrorResponse } from '../../../test/fakeServer';
import { createFakeServices } from '../../../test/fakeServices';

let server;

beforeEach(async () => {
  const services = createFakeServices({ children: [] });
  server = services.server;
  await launchApp(services);
  await enterText('Email', ' Parent@Example.COM ');
});

test('a double tap requests one code, for the normalised address', async () => {
  await doubleTapControl('Email me a code');
  expect(server.listRequests('POST /auth/code')).toMatchObject([
    { body: { email: 'parent@example.com' } },
  ]);
});

test.each(['123 456', ' 123-456\n', '१२३४५६'])(
  'the pasted code %j signs in',
  async pastedText => {
    await pressControls('Email me a code');
    await enterText('6-digit code', pastedText);
    expect(server.listRequests('POST /auth/verify')).toMatchObject([
      { body: { code: '123456' } },
    ]);
    expect(screen.getByText('Add your child')).toBeOnTheScreen();
  },
);

test('a wrong code shows an inline error', async () => {
  server.handlers['POST /auth/verify'] = () =>
    createErrorResponse(400, 'invalid_code');
  await pressControls('Email me a code');
  await enterText('6-digit code', '000000');
  expect(
    screen.getByText("That code isn't right. Try again."),
  ).toBeOnTheScreen();
});

test('cancelling Google sign-in is not an error', async () => {
  await pressControls('Continue with Google');
  expect(screen.queryByText(/didn't work|couldn't reach/)).toBeNull();
  expect(server.requests).toEqual([]);
});

test('a build without a Google client id has no Google button', async () => {
  await launchApp({ ...createFakeServices(), googleSignIn: null });
  expect(screen.getByText('Email me a code')).toBeOnTheScreen();
  expect(screen.queryByText('Continue with Google')).toBeNull();
});

test('a code that is already in the inbox is entered without requesting another', async () => {
  await pressControls('I already have a code');
  await enterText('6-digit code', '123456');
  expect(server.listRequests('POST /auth/code')).toEqual([]);
  expect(screen.getByText('Add your child')).toBeOnTheScreen();
});

test('a code that a newer one replaced says so', async () => {
  server.handlers['POST /auth/verify'] = () =>
    createErrorResponse(400, 'code_replaced', 'code');
  await pressControls('Email me a code');
  await enterText('6-digit code', '000000');
  expect(screen.getByText(/^A newer code has replaced/)).toBeOnTheScreen();
});
