import { createFamily } from '../support/server';
import { openChapter } from '../support/steps';
import { expect, test } from '../support/test';

test.use({ viewport: { width: 320, height: 568 } });

test('a double tap on Delete child leaves the dialog waiting', async ({
  phone,
}) => {
  await phone.launchApp(await createFamily({}));
  await phone.tapControl(/Switch child/);
  await phone.tapControl('Edit Aanya');
  await phone.doubleTapControl('Delete child');
  await phone.tapControl('Cancel');
  await expect(phone.getButton('Delete child')).toBeVisible();
});

test('a double tap on Practise opens question 1', async ({ phone }) => {
  await phone.launchApp(await createFamily({}));
  await openChapter(phone);
  await phone.doubleTapControl('Practise this chapter');
  await phone.expectText(/^1\/10$/);
});
