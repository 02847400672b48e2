import { screen } from '@testing-library/react-native';
import {
  advanceAppTime,
  launchApp,
  launchSignedInApp,
  pressControls,
  terminateApp,
} from '../../../test/appDriver';
import { ATTEMPTS_ROUTE, createErrorResponse } from '../../../test/fakeServer';
import { createFakeServices } from '../../../test/fakeServices';
import { answerQuestion, openPractice } from '../../../test/storeDriver';

let services;

beforeEach(async () => {
  services = createFakeServices();
  services.server.handlers[ATTEMPTS_ROUTE] = () =>
    createErrorResponse(404, 'not_found');
  await launchSignedInApp(services, async store =>
    answerQuestion(store, await openPractice(store), 1),
  );
});

test('an answer that the server refuses is named', () => {
  expect(screen.getByText(/^We couldn't save 1 answer/)).toBeOnTheScreen();
});

test('a dismissed notice stays hidden through retries on a later day', async () => {
  await pressControls('OK');
  terminateApp();
  services.clock.setTime('2027-01-11 09:00');
  await launchApp(services);
  await advanceAppTime(5000);
  expect(screen.queryByText(/couldn't save|waiting to sync/)).toBeNull();
});

test('a dismissed notice returns when another answer is refused', async () => {
  await pressControls('OK', /^Continue/, 'Next', 'A: one', 'Check', 'Close');
  expect(screen.getByText(/^We couldn't save 2 answers/)).toBeOnTheScreen();
});
