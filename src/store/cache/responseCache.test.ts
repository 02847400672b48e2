import { KABIR } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakeServices';
import {
  advanceTime,
  answerQuestion,
  launchSignedInStore,
  openPractice,
} from '../../../test/storeDriver';
import { api } from '../../api';
import { signOut } from '../account/authThunks';
import { getNotesStorageKey } from './responseCache';

test("a sibling's revision outlives the refresh that follows a sync", async () => {
  const store = await launchSignedInStore(createFakeServices());
  const args = { childId: KABIR.id };
  await store.dispatch(
    api.endpoints.getRevision.initiate(args, { subscribe: false }),
  );
  answerQuestion(store, await openPractice(store), 1);
  await advanceTime(1000);
  expect(
    api.endpoints.getRevision.select(args)(store.getState()).data,
  ).toBeDefined();
});

test('signing out removes the stored notes', async () => {
  const services = createFakeServices();
  const store = await launchSignedInStore(services);
  const key = getNotesStorageKey('math-7-1-8');
  await services.storage.setItem(key, '## Reciprocals');
  await store.dispatch(signOut());
  expect(await services.storage.getItem(key)).toBeNull();
});
