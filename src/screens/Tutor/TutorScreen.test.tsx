import { screen } from '@testing-library/react-native';
import {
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

test('a thread with no messages left has no input', async () => {
  await launchTutor({
    'POST /tutor/threads': () => ({
      ...buildTutorThread(),
      remainingMessageCount: 0,
    }),
  });
  expect(screen.getByText(/^That's all the messages/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(INPUT_LABEL)).toBeNull();
});
