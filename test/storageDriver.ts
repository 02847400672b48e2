import { createFakeServices } from './fakeServices';

/** The services of an offline phone that is signed in and holds `storedValues`. */
export async function createServicesWithStorage(storedValues) {
  const services = createFakeServices();
  services.network.setOnline(false);
  await services.tokenStorage.saveToken('token-parent');
  for (const [key, value] of Object.entries(storedValues)) {
    await services.storage.setItem(key, JSON.stringify(value));
  }
  return services;
}
