import { ASHA, KABIR, OTHER_PARENT, PARENT } from '../../../test/builders';
import {
  createErrorResponse,
  failConnection,
  withholdResponse,
} from '../../../test/fakeServer';
import { createFakeServices } from '../../../test/fakeServices';
import {
  advanceTime,
  launchSignedInStore,
  openPractice,
  relaunchStore,
  signIn,
} from '../../../test/storeDriver';
import { api } from '../../api';
import { sleep } from '../../utils/dates';
import { remindersChanged } from './accountSlice';
import { completeSignIn, signOut } from './authThunks';
import { foregroundChanged } from '../device/deviceSlice';
import { selectAppPhase } from '../selectors';

let services, store;

beforeEach(async () => {
  services = createFakeServices();
  store = await launchSignedInStore(services);
});

const fetchProgress = childId =>
  store.dispatch(api.endpoints.getProgress.initiate({ childId }));
const dumpStorage = () => [...services.storage.values].join();
const getPhaseAfterRelaunch = async () =>
  selectAppPhase((await relaunchStore(store)).getState());

test('a request carries the token as a bearer header', () => {
  expect(services.server.listRequests('GET /children')[0].authorization).toBe(
    'Bearer token-parent',
  );
});

test('the token is never written to general storage', () => {
  expect(dumpStorage()).not.toContain('token-parent');
});

test('an offline cold start restores the account and its children', async () => {
  services.network.setOnline(false);
  expect(await getPhaseAfterRelaunch()).toBe('ready');
});

test('a token that outlived a reinstallation is ignored', async () => {
  services.storage.values.clear();
  expect(await getPhaseAfterRelaunch()).toBe('signedOut');
});

test('a stored account without a token is signed out', async () => {
  await services.tokenStorage.clearToken();
  expect(await getPhaseAfterRelaunch()).toBe('signedOut');
});

test('an unreadable cached response does not block the launch', async () => {
  services.storage.values.set('response:2:listSessions', '{"endpointName":');
  expect(await getPhaseAfterRelaunch()).not.toBe('launching');
});

test('a 401 signs out and clears the token', async () => {
  services.server.handlers['GET /progress'] = () =>
    createErrorResponse(401, 'unauthorized');
  fetchProgress(ASHA.id);
  await advanceTime();
  expect(store.getState().auth.signOutReason).toBe('expired');
  expect(await services.tokenStorage.loadToken()).toBeNull();
});

test("a proxy's 401 does not sign out", async () => {
  services.server.handlers['GET /progress'] = () =>
    Response.json({}, { status: 401 });
  fetchProgress(ASHA.id);
  await advanceTime();
  expect(selectAppPhase(store.getState())).toBe('ready');
});

test("a late 401 for the previous account's token does not sign out the next account", async () => {
  let sendResponse;
  services.server.handlers['POST /content-reports'] = () =>
    new Promise(resolve => (sendResponse = resolve));
  store.dispatch(api.endpoints.reportContent.initiate({ contentReport: {} }));
  await advanceTime();
  await store.dispatch(signOut());
  await signIn(store, OTHER_PARENT);
  sendResponse(createErrorResponse(401, 'unauthorized'));
  await advanceTime();
  expect(selectAppPhase(store.getState())).toBe('ready');
});

test('an offline sign-out leaves nothing of the account in storage', async () => {
  await fetchProgress(ASHA.id);
  await openPractice(store);
  services.network.setOnline(false);
  await store.dispatch(signOut());
  await advanceTime();
  expect(dumpStorage()).not.toMatch(/asha|parent@example/i);
});

test('a child deleted on another device is erased from storage', async () => {
  await fetchProgress(KABIR.id);
  await openPractice(store, { childId: KABIR.id });
  services.server.handlers['GET /children'] = () => [ASHA];
  store.dispatch(api.util.invalidateTags(['Children']));
  await advanceTime();
  expect(dumpStorage()).not.toMatch(/kabir/i);
});

test('an expired sign-in keeps the reminders, also after the next sign-in', async () => {
  store.dispatch(remindersChanged({ isDailyOn: true }));
  await services.tokenStorage.clearToken();
  await advanceTime();
  store = await relaunchStore(store);
  expect(services.notifications.schedule).toHaveLength(1);

  await signIn(store);
  expect(store.getState().account.reminders.isDailyOn).toBe(true);
});

describe('signing out', () => {
  const listRevokedTokens = () =>
    services.server
      .listRequests('POST /auth/sign-out')
      .map(({ authorization }) => authorization);

  async function signOutOffline() {
    services.network.setOnline(false);
    await store.dispatch(signOut());
    await advanceTime();
  }

  test('does not wait for a server that hangs', () => {
    services.server.handlers['POST /auth/sign-out'] = withholdResponse;
    store.dispatch(signOut());
    expect(selectAppPhase(store.getState())).toBe('signedOut');
  });

  test('offline stays signed out after a restart', async () => {
    await signOutOffline();
    expect(await getPhaseAfterRelaunch()).toBe('signedOut');
  });

  test('offline revokes the token on reconnecting, then removes it', async () => {
    await signOutOffline();
    services.network.setOnline(true);
    await advanceTime();
    expect(listRevokedTokens()).toEqual(['Bearer token-parent']);
    expect(await services.tokenStorage.loadToken()).toBeNull();
  });
});

test('a return to the foreground during sign-in does not revoke the new token', async () => {
  await store.dispatch(signOut());
  const { tokenStorage, server } = services;
  const { loadToken } = tokenStorage;
  tokenStorage.loadToken = () => sleep(100).then(loadToken);
  server.requests.length = 0;

  store.dispatch(completeSignIn({ token: 'token-new', account: PARENT }));
  await advanceTime(50);
  store.dispatch(foregroundChanged({ isForeground: true }));
  await advanceTime();

  expect(server.listRequests('POST /auth/sign-out')).toEqual([]);
});

describe('a 401 after an account deletion that got no response', () => {
  const DELETION_ROUTE = 'DELETE /account/data';
  const rejectToken = () => createErrorResponse(401, 'unauthorized');
  let handlers, acceptDeletion;

  beforeEach(async () => {
    ({ handlers } = services.server);
    acceptDeletion = handlers[DELETION_ROUTE];
    handlers[DELETION_ROUTE] = failConnection;
    await store.dispatch(api.endpoints.deleteAccountData.initiate());
    await advanceTime();
    handlers['GET /progress'] = rejectToken;
  });

  async function getSignOutReason() {
    fetchProgress(ASHA.id);
    await advanceTime();
    return store.getState().auth.signOutReason;
  }

  test('is reported as a deletion if the server applied it', async () => {
    handlers[DELETION_ROUTE] = acceptDeletion;
    expect(await getSignOutReason()).toBe('deleted');
  });

  test('is reported as a deletion after a restart', async () => {
    handlers[DELETION_ROUTE] = acceptDeletion;
    store = await relaunchStore(store);
    expect(await getSignOutReason()).toBe('deleted');
  });

  test('is reported as an expiry if the server did not apply it', async () => {
    handlers[DELETION_ROUTE] = rejectToken;
    expect(await getSignOutReason()).toBe('expired');
  });
});
