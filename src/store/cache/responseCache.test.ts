import { buildWeeklyReport, KABIR } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakeServices';
import {
  advanceTime,
  answerQuestion,
  launchSignedInStore,
  openPractice,
  relaunchStore,
} from '../../../test/storeDriver';
import { api } from '../../api';
import { addDays } from '../../utils/dates';
import { selectChildren } from '../selectors';
import { signOut } from '../account/authThunks';
import { getNotesStorageKey, MAX_RESPONSE_COUNT } from './responseCache';

async function fetchReports(store, weekCount) {
  const weeks = Array.from({ length: weekCount }, (_, index) =>
    addDays('2027-01-04', -7 * index),
  );
  for (const week of weeks) {
    await store.dispatch(
      api.endpoints.getWeeklyReport.initiate(
        { childId: KABIR.id, week },
        { subscribe: false },
      ),
    );
    await advanceTime(1);
  }
}

function selectLatestReport(store) {
  return api.endpoints.getWeeklyReport.select({
    childId: KABIR.id,
    week: '2027-01-04',
  })(store.getState()).data;
}

test("a sibling's report outlives the refresh that follows a sync", async () => {
  const store = await launchSignedInStore(createFakeServices());
  await fetchReports(store, 1);
  answerQuestion(store, await openPractice(store), 1);
  await advanceTime(1000);
  expect(selectLatestReport(store)).toBeDefined();
});

test('a stored response that no longer fits its type is discarded', async () => {
  const store = await launchSignedInStore(createFakeServices());
  store.services.server.handlers['GET /reports'] = ({ query }) => ({
    ...buildWeeklyReport(query.week),
    days: 'none',
  });
  await fetchReports(store, 1);
  expect(selectLatestReport(await relaunchStore(store))).toBeUndefined();
});

test('a launch evicts the oldest responses beyond the limit, but never the children', async () => {
  const services = createFakeServices();
  const store = await launchSignedInStore(services);
  await fetchReports(store, MAX_RESPONSE_COUNT + 5);
  services.network.setOnline(false);
  const relaunched = await relaunchStore(store);
  expect(
    [...services.storage.values.keys()].filter(key =>
      key.startsWith('response:'),
    ),
  ).toHaveLength(MAX_RESPONSE_COUNT);
  expect(selectChildren(relaunched.getState())).toHaveLength(2);
});

test('signing out removes the stored notes', async () => {
  const services = createFakeServices();
  const store = await launchSignedInStore(services);
  const key = getNotesStorageKey('math-7-1-8');
  await services.storage.setItem(key, '## Reciprocals');
  await store.dispatch(signOut());
  expect(await services.storage.getItem(key)).toBeNull();
});
