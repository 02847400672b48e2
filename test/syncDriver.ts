import { ATTEMPTS_ROUTE } from './fakeServer';
import { createFakeServices } from './fakeServices';
import {
  advanceTime,
  answerQuestion,
  launchSignedInStore,
  openPractice,
} from './storeDriver';

/** A signed-in store with an open practice, and a server that has recorded no request yet. */
export async function createSyncFixture() {
  const services = createFakeServices();
  const { server } = services;
  const store = await launchSignedInStore(services);
  const sessionId = await openPractice(store);
  await advanceTime();
  server.requests.length = 0;
  return {
    services,
    server,
    store,
    sessionId,
    acceptAttempts: server.handlers[ATTEMPTS_ROUTE],
  };
}

export function listSentQuestionIds(server) {
  return server
    .listRequests(ATTEMPTS_ROUTE)
    .map(({ body }) => body.attempts[0].questionId);
}

export async function answerOffline(store, sessionId) {
  store.services.network.setOnline(false);
  answerQuestion(store, sessionId, 1);
  await advanceTime();
}

export async function reconnectNetwork(services) {
  services.network.setOnline(true);
  await advanceTime();
}
