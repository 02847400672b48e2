import { screen } from '@testing-library/react-native';
import {
  enterText,
  launchSignedInApp,
  pressControls,
} from '../../../test/appDriver';
import { buildChild } from '../../../test/builders';
import {
  DELETE_EXAM_ROUTE,
  failConnection,
  SAVE_EXAM_ROUTE,
} from '../../../test/fakeServer';
import { createFakeServices } from '../../../test/fakeServices';

const ISO = { olympiadId: 'sof-iso', examDate: '2027-01-25' };

let server;

async function openPrep(otherExams = []) {
  const services = createFakeServices({
    children: [buildChild({ otherExams })],
  });
  ({ server } = services);
  await launchSignedInApp(services);
  await pressControls('Prep');
}

async function fillExamForm(code) {
  await pressControls('Add an exam', /^Olympiad:/);
  await enterText('Name or organiser', `sof ${code}`);
  await pressControls(code, /^Exam date:/, 'Wed, 20 Jan 2027');
}

test('Home counts down to an added exam that is nearer', async () => {
  await openPrep();
  await fillExamForm('IEO');
  await pressControls('Add exam', 'Home');
  expect(screen.getByText('10 days to SOF IEO')).toBeOnTheScreen();
});

test('a duplicate is named, and not sent', async () => {
  await openPrep();
  await fillExamForm('IMO');
  await pressControls('Add exam');
  expect(
    screen.getByText('SOF IMO is already one of the exams.'),
  ).toBeOnTheScreen();
  expect(server.listRequests(SAVE_EXAM_ROUTE)).toEqual([]);
});

test('a failed save is shown, and keeps the choices', async () => {
  await openPrep();
  server.handlers[SAVE_EXAM_ROUTE] = failConnection;
  await fillExamForm('IEO');
  await pressControls('Add exam');
  expect(screen.getByText(/^We couldn't reach Padak/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Olympiad: SOF IEO')).toBeOnTheScreen();
});

test('a date that has passed cannot be saved again', async () => {
  await openPrep([{ ...ISO, examDate: '2027-01-05' }]);
  await pressControls('SOF ISO', 'Move or remove this exam', 'Save date');
  expect(screen.getByText(/^Choose a date from today/)).toBeOnTheScreen();
});

test('an exam is removed after a confirmation', async () => {
  await openPrep([ISO]);
  await pressControls(/Edit exam$/, 'Remove exam', 'Remove');
  expect(server.listRequests(DELETE_EXAM_ROUTE)).toMatchObject([
    { olympiadId: 'sof-iso' },
  ]);
  expect(screen.queryByText('SOF ISO')).toBeNull();
});

test('the only exam cannot be removed', async () => {
  await openPrep();
  await pressControls(/Edit exam$/);
  expect(screen.getByText('Save date')).toBeOnTheScreen();
  expect(screen.queryByText('Remove exam')).toBeNull();
});

test('a sixth exam is the last that can be added', async () => {
  await openPrep(
    ['iso', 'ieo', 'igko', 'isso', 'iho'].map(code => ({
      ...ISO,
      olympiadId: `sof-${code}`,
    })),
  );
  expect(screen.queryByLabelText('Add an exam')).toBeNull();
});
