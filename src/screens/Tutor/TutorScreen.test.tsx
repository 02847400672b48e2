import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  applyChange,
  enterText,
  launchSignedInApp,
  pressControls,
} from '../../../test/appDriver';
import { buildTutorThread } from '../../../test/builders';
import { createErrorResponse } from '../../../test/fakeServer';
import { createFakeServices } from '../../../test/fakeServices';
import { openPractice } from '../../../test/storeDriver';
import openApi from '../../../server/openapi.json';

const INPUT_LABEL = 'Ask about this question';
const { maxLength } =
  openApi.components.schemas.TutorMessage.properties.message;

async function launchTutor(handlers) {
  const services = createFakeServices();
  Object.assign(services.server.handlers, handlers);
  await launchSignedInApp(services, openPractice);
  await pressControls('Continue practice', 'Ask AI Tutor');
  return services.server;
}

test('a reply that looks like markup is shown as written', async () => {
  const reply = 'In (c), 2*3*4 = _____ when x < 5 <b>';
  await launchTutor({ 'POST /tutor/threads': () => buildTutorThread(reply) });
  expect(screen.getByText(reply)).toBeOnTheScreen();
});

test('a failed message returns to the input, and Retry reuses its id', async () => {
  const server = await launchTutor({
    'POST /tutor': () => createErrorResponse(503, 'model_unavailable'),
  });
  await enterText(INPUT_LABEL, 'Why?');
  await pressControls('Send');
  expect(screen.getByDisplayValue('Why?')).toBeOnTheScreen();

  await pressControls('Retry');
  const [first, second] = server.listRequests('POST /tutor');
  expect(second).toEqual(first);
});

test.each([
  [maxLength, 1],
  [maxLength + 1, 0],
])(
  "at the API's limit, %i characters send %i requests",
  async (length, expectedCount) => {
    const server = await launchTutor({
      'POST /tutor': () => buildTutorThread(),
    });
    await enterText(INPUT_LABEL, 'a'.repeat(length));
    await pressControls('Send');
    expect(server.listRequests('POST /tutor')).toHaveLength(expectedCount);
  },
);

const HELPLINE_PATTERN = /Child Helpline on 1098/;
const buildFinishedThread = () => ({
  ...buildTutorThread(),
  remainingMessageCount: 0,
});

test('at the limit, a message can still be sent, since the server answers distress', async () => {
  const server = await launchTutor({
    'POST /tutor/threads': buildFinishedThread,
    'POST /tutor': buildFinishedThread,
  });
  expect(screen.getByText(/^That's all the messages/)).toBeOnTheScreen();
  await enterText(INPUT_LABEL, 'I feel unsafe');
  await pressControls('Send');
  expect(server.listRequests('POST /tutor')).toHaveLength(1);
});

describe('the helpline', () => {
  test('is not shown while the tutor can reply', async () => {
    await launchTutor({});
    expect(screen.queryByText(HELPLINE_PATTERN)).toBeNull();
  });

  test('is shown at the limit, and a tap dials it', async () => {
    await launchTutor({ 'POST /tutor/threads': buildFinishedThread });
    await pressControls(HELPLINE_PATTERN);
    expect(Linking.openURL).toHaveBeenCalledWith('tel:1098');
  });

  test('is shown when the thread cannot open', async () => {
    await launchTutor({
      'POST /tutor/threads': () =>
        createErrorResponse(503, 'model_unavailable'),
    });
    expect(screen.getByText(HELPLINE_PATTERN)).toBeOnTheScreen();
  });

  test.each([
    [503, 'model_unavailable'],
    [429, 'rate_limited'],
  ])('is shown when a reply fails with %i', async (status, code) => {
    await launchTutor({
      'POST /tutor': () => createErrorResponse(status, code),
    });
    await pressControls('Give me another hint');
    expect(screen.getByText(HELPLINE_PATTERN)).toBeOnTheScreen();
  });

  test('is shown offline', async () => {
    const services = createFakeServices();
    await launchSignedInApp(services, openPractice);
    await pressControls('Continue practice', 'Ask AI Tutor');
    await applyChange(() => services.network.setOnline(false));
    expect(screen.getByText(HELPLINE_PATTERN)).toBeOnTheScreen();
  });
});
