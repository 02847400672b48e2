import { createFamily } from '../support/server';
import { openChapter } from '../support/steps';
import { expect, test } from '../support/test';

test.use({ viewport: { width: 320, height: 568 } });

/** The second tap goes to the same point, whatever is under it by then. */
async function doubleTapControl(phone, name) {
  await phone.getButton(name).dblclick({ delay: 20 });
}

test('a double tap on Delete child leaves the dialog waiting', async ({
  phone,
}) => {
  await phone.launchApp(await createFamily({}));
  await phone.tapControl(/Switch child/);
  await phone.tapControl('Edit Aanya');
  await doubleTapControl(phone, 'Delete child');
  await phone.tapControl('Cancel');
  await expect(phone.getButton('Delete child')).toBeVisible();
});

test('a double tap on Practise opens question 1', async ({ phone }) => {
  await phone.launchApp(await createFamily({}));
  await openChapter(phone);
  await doubleTapControl(phone, 'Practise this chapter');
  await phone.expectText(/^1\/10$/);
});
