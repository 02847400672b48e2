import { screen } from '@testing-library/react-native';
import {
  applyChange,
  launchSignedInApp,
  pressControls,
} from '../../../test/appDriver';
import { buildChild } from '../../../test/builders';
import { createErrorResponse } from '../../../test/fakeServer';
import { createFakeServices } from '../../../test/fakeServices';
import { buildMock } from '../../../test/mockPapers';

async function openMockStart(classLevel = 7) {
  const services = createFakeServices({
    children: [buildChild({ classLevel })],
  });
  services.server.handlers['POST /sessions'] = ({ body }) => buildMock(body);
  await launchSignedInApp(services);
  await pressControls('Prep', 'Start mock 1');
  return services;
}

test('Class 7 is told of its share from Class 6', async () => {
  await openMockStart();
  expect(screen.getByLabelText('Marks: 60')).toBeOnTheScreen();
  expect(screen.getByText(/^About 40% .* from Class 6/)).toBeOnTheScreen();
  expect(screen.queryByText('Different from the real paper')).toBeNull();
});

test('Class 6 is told how its mock differs from the real paper', async () => {
  await openMockStart(6);
  expect(screen.getByText('Different from the real paper')).toBeOnTheScreen();
  expect(screen.queryByText(/^About 40%/)).toBeNull();
});

test('Level 2 requests stage 2', async () => {
  const { server } = await openMockStart();
  await pressControls('Level 2', 'Start the paper');
  expect(server.listRequests('POST /sessions')).toMatchObject([
    { body: { kind: 'mock', olympiadId: 'sof-imo', stage: 2 } },
  ]);
});

test('a paper cannot be started offline', async () => {
  const { network } = await openMockStart();
  await applyChange(() => network.setOnline(false));
  expect(screen.getByLabelText('Start the paper')).toBeDisabled();
});

test('a refused paper says why, and starts no timer', async () => {
  const { server } = await openMockStart();
  server.handlers['POST /sessions'] = () =>
    createErrorResponse(409, 'questions_exhausted');
  await pressControls('Start the paper');
  expect(screen.getByText(/^You've seen every question/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Time left/)).toBeNull();
});
