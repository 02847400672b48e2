import { v4 as createUuid } from 'uuid';
import {
  ASHA,
  buildQuestion,
  buildRevision,
  buildProgress,
  FRACTIONS,
  KABIR,
} from '../../../test/builders';
import { withholdResponse } from '../../../test/fakeServer';
import { createFakeServices } from '../../../test/fakeServices';
import { IMO_PAPER, openMock } from '../../../test/mockPapers';
import format2 from '../../../test/fixtures/storage-format-2.json';
import { createServicesWithStorage } from '../../../test/storageDriver';
import {
  advanceTime,
  getSession,
  launchSignedInStore,
  launchStore,
  relaunchStore,
  watchSnapshot,
} from '../../../test/storeDriver';
import { FORCE_FETCH } from '../../api/baseApi';
import { findBlueprint } from '../../catalog/blueprints';
import {
  choiceChanged,
  questionOpened,
  timerStarted,
  timeSpent,
} from '../sessions/sessionsSlice';
import { selectProgress } from '../progress/progressSelectors';
import { snapshotApi } from '../progress/snapshotApi';
import { markNotesRead } from '../sync/syncThunks';

const ENTRY_KEY = 'state:2:entry:entry-1';

function buildLargeQuestion(number) {
  return buildQuestion(number, {
    id: createUuid(),
    figure: { svg: 'x'.repeat(12000), description: 'A figure' },
  });
}

test('a network status reported while storage is being read is kept', async () => {
  const services = createFakeServices();
  services.network.setOnline(false);
  expect((await launchStore(services)).getState().device.isOnline).toBe(false);
});

test.each(['getAllKeys', 'getItem'])(
  'a %s that fails at launch is repeated',
  async method => {
    const services = await createServicesWithStorage(format2);
    jest
      .spyOn(services.storage, method)
      .mockRejectedValueOnce(new Error('Database locked'));
    const store = await launchStore(services);
    await advanceTime(3000);
    expect(store.getState()).toMatchObject({
      auth: { token: 'token-parent' },
      syncQueue: [{ id: 'entry-1' }],
    });
  },
);

test('a record that cannot be parsed affects no other record, and is not overwritten', async () => {
  const services = await createServicesWithStorage(format2);
  await services.storage.setItem(ENTRY_KEY, '{"id":');
  const store = await launchStore(services);
  store.dispatch(markNotesRead(ASHA.id, FRACTIONS));
  await advanceTime();
  expect(getSession(store, 'session-1')).toBeDefined();
  expect(services.storage.values.get(ENTRY_KEY)).toBe('{"id":');
});

test('a change is written while no timer runs', async () => {
  const services = await createServicesWithStorage(format2);
  const store = await launchStore(services);
  store.dispatch(markNotesRead(ASHA.id, FRACTIONS));
  await new Promise(resolve => setImmediate(resolve));
  expect([...services.storage.values.values()].join()).toContain(
    'markNotesRead',
  );
});

test('a kill between storing a snapshot and removing its synced entries counts no answer twice', async () => {
  const services = await createServicesWithStorage(format2);
  services.server.handlers['GET /progress'] = () => buildProgress({ xp: 630 });
  const store = await launchStore(services);
  services.network.setOnline(true);
  await advanceTime();
  jest
    .spyOn(services.storage, 'removeMany')
    .mockImplementationOnce(withholdResponse);
  await watchSnapshot(store, KABIR.id);
  await advanceTime();
  services.network.setOnline(false);
  expect(
    selectProgress((await relaunchStore(store)).getState(), KABIR.id).xp,
  ).toBe(630);
});

test('a failed write is included in the next one', async () => {
  const services = await createServicesWithStorage(format2);
  const store = await launchStore(services);
  jest
    .spyOn(services.storage, 'setMany')
    .mockRejectedValueOnce(new Error('Disk full'));
  for (const chapterId of ['math-7-1-1', 'math-7-1-2']) {
    store.dispatch(markNotesRead(ASHA.id, chapterId));
    await advanceTime();
  }
  expect((await relaunchStore(store)).getState().syncQueue).toHaveLength(3);
});

test('the last answer of a mock of 50 with figures writes under 20 KB, offline with a long history', async () => {
  const services = createFakeServices();
  const questions = Array.from({ length: 50 }, (_, index) =>
    buildLargeQuestion(index),
  );
  const { sections } = findBlueprint(IMO_PAPER, ASHA.classLevel);
  const store = await launchSignedInStore(services);
  const sessionId = await openMock(store, { questions, sections });
  services.network.setOnline(false);
  store.dispatch(timerStarted({ sessionId, now: services.clock.now() }));
  Array.from({ length: 500 }).forEach(() =>
    store.dispatch(markNotesRead(ASHA.id, FRACTIONS)),
  );

  async function answerAndMoveOn(index) {
    const ids = { sessionId, questionId: questions[index].id };
    store.dispatch(
      choiceChanged({ ...ids, chosenIndex: 1, now: services.clock.now() }),
    );
    await advanceTime(1);
    store.dispatch(questionOpened({ sessionId, index: index + 1 }));
    store.dispatch(timeSpent({ ...ids, elapsedMs: 45000 }));
    await advanceTime(1);
  }
  for (let index = 0; index < 49; index += 1) {
    await answerAndMoveOn(index);
  }
  const setMany = jest.spyOn(services.storage, 'setMany');
  await answerAndMoveOn(49);

  expect(setMany).toHaveBeenCalled();
  expect(JSON.stringify(setMany.mock.calls).length).toBeLessThan(20000);
});

test("a revision list of 280 questions with figures is stored within Android's 2 MB a value", async () => {
  const services = createFakeServices();
  const { items, dueCounts } = buildRevision(Array(280).fill('2027-01-10'));
  const store = await launchSignedInStore(services);
  services.server.handlers['GET /revision'] = () => ({
    dueCounts,
    items: items.map((item, index) => ({
      ...item,
      question: buildLargeQuestion(index),
    })),
  });
  await watchSnapshot(store);
  await advanceTime();
  const storedLength = services.storage.values.get(
    'state:2:revision:asha',
  ).length;
  expect(storedLength).toBeGreaterThan(40 * 12000);
  expect(3 * storedLength).toBeLessThan(2_000_000);
});

test('a refresh that changes nothing writes nothing', async () => {
  const services = createFakeServices();
  const store = await launchSignedInStore(services);
  await watchSnapshot(store);
  await advanceTime();
  const setMany = jest.spyOn(services.storage, 'setMany');
  await store.dispatch(
    snapshotApi.endpoints.refreshSnapshot.initiate(
      { childId: ASHA.id },
      FORCE_FETCH,
    ),
  );
  await advanceTime();
  expect(setMany).not.toHaveBeenCalled();
});
