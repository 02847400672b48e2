import { act, screen } from '@testing-library/react-native';
import {
  emitAppState,
  launchApp,
  launchSignedInApp,
  pressControls,
  setAppState,
  terminateApp,
} from '../../../test/appDriver';
import { createFakeServices } from '../../../test/fakeServices';
import { listTexts } from '../../../test/renderedTree';

function buildNotesFigure(blockIndex) {
  return {
    blockIndex,
    svg: '<svg viewBox="0 0 300 100"><circle r="9"/></svg>',
    description: 'A circle.',
    caption: `Caption ${blockIndex}`,
  };
}

async function openNotes(markdownBlocks, figures) {
  const services = createFakeServices();
  services.server.handlers['GET /chapters/:id'] = ({ id }) => ({
    chapterId: id,
    markdownBlocks,
    figures,
  });
  await launchSignedInApp(services);
  await pressControls('Start this chapter');
  return services;
}

test('each figure precedes its block', async () => {
  await openNotes(
    ['Block 0', 'Block 1', 'Block 2'],
    [0, 2, 3].map(buildNotesFigure),
  );
  expect(
    listTexts(screen.toJSON()).filter(text => /^(Block|Caption)/.test(text)),
  ).toEqual([
    'Caption 0',
    'Block 0',
    'Block 1',
    'Caption 2',
    'Block 2',
    'Caption 3',
  ]);
});

test('a tap enlarges a figure', async () => {
  await openNotes(['Block 0'], [buildNotesFigure(0)]);
  await pressControls(/^Figure: A circle/);
  expect(screen.getByRole('img', { name: 'A circle.' })).toBeOnTheScreen();
});

test('fetched notes are shown again after an offline restart', async () => {
  const services = createFakeServices();
  services.server.handlers['GET /chapters/:id'] = ({ id }) => ({
    chapterId: id,
    markdownBlocks: ['Revised notes'],
    figures: [buildNotesFigure(1)],
  });
  await launchSignedInApp(services);
  await pressControls('Start this chapter');
  terminateApp();
  services.network.setOnline(false);
  await launchApp(services);
  await pressControls('Read Large Numbers Around Us');
  expect(screen.getByText('Revised notes')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Figure: A circle/)).toBeOnTheScreen();
});

test("a visit's foreground time is recorded, up to 10 minutes in all", async () => {
  const services = createFakeServices();
  await launchSignedInApp(services);
  services.clock.setTime('2027-01-10 16:00');
  await pressControls('Start this chapter');
  services.clock.setTime('2027-01-10 16:04');
  await setAppState('background');
  services.clock.setTime('2027-01-10 17:00');
  await setAppState('active');
  services.clock.setTime('2027-01-10 17:30');
  await pressControls('Back');
  expect(
    services.server
      .listRequests('POST /activity')
      .map(({ body }) => body.seconds),
  ).toEqual([240, 360]);
});

test('a visit that ends in a practice is sent when the Player closes', async () => {
  const { clock, server } = await openNotes(['Block 0'], []);
  clock.setTime('2027-01-10 16:04');
  await pressControls('Practise this chapter');
  expect(server.listRequests('POST /activity')).toEqual([]);
  await pressControls('Close');
  expect(server.listRequests('POST /activity')).toMatchObject([
    { body: { kind: 'notes' } },
  ]);
});

test('a visit is stored on backgrounding, although no timer runs afterwards', async () => {
  const { clock, storage } = await openNotes(['Block 0'], []);
  clock.setTime('2027-01-10 16:04');
  await act(async () => emitAppState('background'));
  expect([...storage.values.values()].join()).toContain('recordActivity');
});

test('the child can practise at another level than the suggested one', async () => {
  const { server } = await openNotes(['Block 0'], []);
  expect(
    screen.getByRole('radio', { name: 'Suggested', checked: true }),
  ).toBeOnTheScreen();
  await pressControls('Achievers', 'Practise this chapter');
  expect(server.listRequests('POST /sessions')).toMatchObject([
    { body: { level: 'achievers' } },
  ]);
});
