import { screen } from '@testing-library/react-native';
import { launchApp, pressControls } from '../../test/appDriver';
import { ATTEMPTS_ROUTE } from '../../test/fakeServer';
import { createFakeServices } from '../../test/fakeServices';
import storedValues from '../../test/fixtures/storage-format-1.json';
import { advanceTime, launchStore } from '../../test/storeDriver';

test('a network status reported while storage is being read is kept', async () => {
  const services = createFakeServices();
  services.network.setOnline(false);
  expect((await launchStore(services)).getState().device.isOnline).toBe(false);
});

// Phones hold data in this format, so a failure here calls for a migration and not for a new fixture.
describe('storage format 1', () => {
  const storedState = storedValues['state:1:rootState'];
  let services;

  beforeEach(async () => {
    services = createFakeServices();
    await services.tokenStorage.saveToken('token-parent');
    for (const [key, value] of Object.entries(storedValues)) {
      await services.storage.setItem(key, JSON.stringify(value));
    }
  });

  test('every stored slice is restored', async () => {
    services.network.setOnline(false);
    expect((await launchStore(services)).getState()).toMatchObject(storedState);
  });

  test('a read that fails at launch is repeated, and nothing is overwritten', async () => {
    services.network.setOnline(false);
    jest
      .spyOn(services.storage, 'getItem')
      .mockRejectedValueOnce(new Error('Database locked'));
    const store = await launchStore(services);
    await advanceTime(3000);
    expect(store.getState()).toMatchObject(storedState);
  });

  test('the stored queue is sent', async () => {
    await launchStore(services);
    expect(services.server.listRequests(ATTEMPTS_ROUTE)).toMatchObject([
      { id: 'session-1', body: { attempts: storedState.sessions[0].attempts } },
    ]);
  });

  test('the stored session continues offline at its current question', async () => {
    services.network.setOnline(false);
    await launchApp(services);
    await pressControls('Continue revision');
    expect(screen.getByText('What is 1/3 of 9?')).toBeOnTheScreen();
  });
});
