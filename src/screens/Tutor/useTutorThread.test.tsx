import { screen } from '@testing-library/react-native';
import {
  applyChange,
  enterText,
  launchSignedInApp,
  pressControls,
} from '../../../test/appDriver';
import { buildTutorThread } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakeServices';
import { openPractice } from '../../../test/storeDriver';

let services;

beforeEach(async () => {
  services = createFakeServices();
  await launchSignedInApp(services, openPractice);
  await pressControls('Continue practice', 'Ask AI Tutor');
});

test('a message to a slow model is still there after going back, and gets its reply', async () => {
  let sendReply;
  services.server.handlers['POST /tutor'] = () =>
    new Promise(resolve => (sendReply = resolve));
  await enterText('Ask about this question', 'Why?');
  await pressControls('Send', 'Back', 'Ask AI Tutor');
  expect(screen.getByText('Why?')).toBeOnTheScreen();

  await applyChange(() => sendReply(buildTutorThread('Because.')));
  expect(screen.getByText('Because.')).toBeOnTheScreen();
});

test('a thread seen a moment ago opens offline', async () => {
  await pressControls('Back');
  await applyChange(() => services.network.setOnline(false));
  await pressControls('Ask AI Tutor');
  expect(screen.getByText('Start with the denominators.')).toBeOnTheScreen();
});
