import { screen } from '@testing-library/react-native';
import {
  advanceAppTime,
  applyChange,
  launchSignedInApp,
  pressControls,
} from '../../../test/appDriver';
import { buildProgress } from '../../../test/builders';
import { SUBMIT_ROUTE } from '../../../test/fakeServer';
import { createFakeServices } from '../../../test/fakeServices';
import { buildMockResult, openMock } from '../../../test/mockPapers';
import { chooseOption } from '../../../test/storeDriver';

let services;

/** Leaves the Player on a mock with questions 1 and 5 right, 2 wrong, and the others blank. */
beforeEach(async () => {
  services = createFakeServices();
  services.server.handlers['GET /progress'] = () =>
    buildProgress({ mocks: [buildMockResult(1, 1)] });
  await launchSignedInApp(services, async store => {
    const sessionId = await openMock(store);
    chooseOption(store, sessionId, 1, 0);
    chooseOption(store, sessionId, 2, 1);
    chooseOption(store, sessionId, 5, 0);
  });
  await pressControls('Continue paper');
});

function submitPaper() {
  return pressControls('All questions', 'Submit paper', 'Submit');
}

test('the Player names the section and its marks', async () => {
  await pressControls('All questions', 'Question 5, answered');
  expect(screen.getByText('Achievers Section')).toBeOnTheScreen();
  expect(screen.getByText('3 marks')).toBeOnTheScreen();
});

test('offline, Results give the marks and the change from the last mock', async () => {
  await applyChange(() => services.network.setOnline(false));
  await submitPaper();
  expect(screen.getByLabelText('Marks: 4 out of 10')).toBeOnTheScreen();
  expect(screen.getByText('Up 3 marks, your best')).toBeOnTheScreen();
  expect(screen.getByLabelText('4 out of 10 on 10 Jan')).toBeOnTheScreen();
});

test('a cause of lost marks opens Review on its questions only', async () => {
  await submitPaper();
  await pressControls('Left blank', 'Next', 'Next');
  expect(screen.getByText('Solution 6')).toBeOnTheScreen();
  expect(screen.getByText('3 of 3')).toBeOnTheScreen();
});

test('"Fix my mistakes" is requested only after the server has the answers', async () => {
  let respondToSubmission;
  services.server.handlers[SUBMIT_ROUTE] = () =>
    new Promise(resolve => {
      respondToSubmission = resolve;
    });
  const listRequestedKinds = () =>
    services.server.listRequests('POST /sessions').map(({ body }) => body.kind);
  await submitPaper();
  await pressControls('Fix my mistakes');
  expect(listRequestedKinds()).toEqual(['mock']);

  await applyChange(() =>
    respondToSubmission(new Response(null, { status: 204 })),
  );
  await advanceAppTime();
  expect(listRequestedKinds()).toEqual(['mock', 'mistakes']);
  expect(screen.getByText('1/10')).toBeOnTheScreen();
});
