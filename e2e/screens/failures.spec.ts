import { API_URL } from '../support/addresses';
import { createFamily } from '../support/server';
import { test } from '../support/test';
import { captureScreen } from './capture';

test.use({ allowedLog: /Cannot read properties of null/ });

test('crash fallback', async ({ phone, page }) => {
  const family = await createFamily({});
  await page.route(`${API_URL}/children`, route =>
    route.fulfill({
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: [{ ...family.child, name: null }],
    }),
  );
  await phone.launchAppWithoutWaiting(family);
  await phone.expectText('Something went wrong');
  await captureScreen(phone, 'crash');
});

test('launch with unreadable storage', async ({ phone, page }) => {
  await page.addInitScript(() => {
    // The preview lists its storage with `Object.keys`.
    const listKeys = Object.keys;
    Object.keys = value => {
      if (value === localStorage) {
        throw new Error('Injected read failure');
      }
      return listKeys(value);
    };
  });
  await phone.launchApp();
  await phone.expectText("Padak can't read its saved data");
  await captureScreen(phone, 'launch-storage-failure');
});
