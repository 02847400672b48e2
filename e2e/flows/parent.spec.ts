import { DAY_MS, getDate } from '../support/dates';
import { callApi, createFamily, recordPractice } from '../support/server';
import {
  answerQuestion,
  fillChildForm,
  startPractice,
  switchChild,
} from '../support/steps';
import { expect, test } from '../support/test';

const KABIR = {
  name: 'Kabir',
  classLevel: 6,
  targetOlympiadId: 'crest-cso',
  examDate: getDate(45),
};

async function deleteChild(phone, name) {
  await phone.tapControl(/Switch child/);
  await phone.tapControl(`Edit ${name}`);
  await phone.tapControl('Delete child');
  await phone.tapControl(/^Delete$/);
}

async function readSchedule(phone) {
  return JSON.parse((await phone.readStorage())['preview:schedule']);
}

test("switching child shows the second child's report", async ({
  phone,
  page,
}) => {
  const family = await createFamily({}, KABIR);
  await recordPractice(family, family.children[0], { wrongCount: 1 });
  await recordPractice(family, family.children[1], {
    wrongCount: 6,
    chapterId: 'science-6-1-2',
  });
  await phone.launchApp(family);
  await phone.openTab('Reports');
  await expect(
    page.getByRole('group', { name: 'Accuracy: 90%' }),
  ).toBeVisible();
  await switchChild(phone, 'Kabir');

  await expect(
    page.getByRole('group', { name: 'Accuracy: 40%' }),
  ).toBeVisible();
});

test("switching child shows the second child's Prep", async ({
  phone,
  page,
}) => {
  await phone.launchApp(await createFamily({}, KABIR));
  await phone.openTab('Prep');
  await switchChild(phone, 'Kabir');

  await phone.expectText(/^CREST CSO$/);
  await expect(page.getByRole('timer')).toHaveAccessibleName(/^45 days/);
});

test('deleting a child erases their sessions on the server and the phone', async ({
  phone,
}) => {
  const family = await createFamily({}, KABIR);
  const session = await recordPractice(family, family.child);
  await phone.launchApp(family);
  await startPractice(phone, 'Number Play');
  await phone.restartApp();
  await deleteChild(phone, 'Aanya');

  await expect
    .poll(async () => JSON.stringify(await phone.readStorage()))
    .not.toContain(family.child.id);
  await expect(
    callApi('GET', `/sessions/${session.id}`, family),
  ).rejects.toThrow('404');
});

test('deleting a child leaves the other child', async ({ phone, page }) => {
  await phone.launchApp(await createFamily({}, KABIR));
  await deleteChild(phone, 'Aanya');
  await phone.tapControl(/Kabir.*Switch child/);

  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([
    /Kabir/,
  ]);
});

test('deleting the last child opens Child Setup', async ({ phone }) => {
  await phone.launchApp(await createFamily({}));
  await deleteChild(phone, 'Aanya');

  await phone.expectText('Add your child');
});

test('an added child becomes active, with the name as typed', async ({
  phone,
}) => {
  await phone.launchApp(await createFamily({}));
  await phone.tapControl(/Switch child/);
  await phone.tapControl('Add a child');
  await fillChildForm(phone, { name: ' <b>Ria</b> ', examDate: getDate(10) });
  await phone.tapControl('Save and start');

  await phone.expectText('10 days to SOF IMO');
  await expect(phone.getButton('<b>Ria</b>, Class 7')).toBeVisible();
});

test('saving an edit goes to Home, which shows it', async ({ phone }) => {
  await phone.launchApp(await createFamily({}));
  await phone.tapControl('Settings');
  await phone.tapControl(/^Aanya/);
  await phone.enterText('Name', 'अनन्या');
  await phone.tapControl('Save changes');

  await expect(phone.getButton('अनन्या, Class 7')).toBeVisible();
});

test('leaving an edited form asks first', async ({ phone }) => {
  await phone.launchApp(await createFamily({}));
  await phone.tapControl('Settings');
  await phone.tapControl(/^Aanya/);
  await phone.enterText('Name', 'Anya');
  await phone.tapControl('Back');
  await phone.tapControl(/^Leave$/);

  await expect(phone.getButton('Aanya Class 7')).toBeVisible();
});

test("the weekly notification opens last week's report", async ({
  phone,
  page,
}) => {
  const family = await createFamily({});
  await page.clock.setSystemTime(
    Date.parse(family.child.createdAt) + 7 * DAY_MS,
  );
  await phone.launchApp(family);
  await phone.tapControl('Settings');
  await phone.setPanelValue('preview:pressedNotification', 'weekly-report');

  await phone.expectText("Aanya didn't practise that week.");
});

test('signing out cancels the reminders', async ({ phone }) => {
  await phone.launchApp(await createFamily({}));
  await phone.tapControl('Settings');
  await phone.tapControl('Daily reminder', 'switch');
  expect(await readSchedule(phone)).toMatchObject([{ id: 'daily-reminder' }]);
  await phone.tapControl('Sign out');
  await phone.tapControl('Sign out');

  await phone.expectText('Parents, sign in here');
  expect(await readSchedule(phone)).toEqual([]);
});

test('signing out with unsynced answers says so', async ({ phone }) => {
  await phone.launchApp(await createFamily({}));
  await startPractice(phone);
  await phone.setSwitch('offline', true);
  await answerQuestion(phone, true);
  await phone.restartApp();
  await phone.tapControl('Settings');
  await phone.tapControl('Sign out');

  await phone.expectText('1 answer has not synced yet');
});

test('typing DELETE erases the account and clears the phone', async ({
  phone,
}) => {
  const family = await createFamily({});
  await phone.launchApp(family);
  await phone.tapControl('Settings');
  await phone.tapControl('Delete my data');
  await expect(phone.getButton(/^Delete$/)).toBeDisabled();
  await phone.enterText('Type DELETE to confirm', 'DELETE');
  await phone.tapControl(/^Delete$/);

  await phone.expectText('Your account has been deleted.');
  await expect(callApi('GET', '/children', family)).rejects.toThrow('401');
  expect(JSON.stringify(await phone.readStorage())).not.toMatch(
    new RegExp(`${family.account.id}|${family.child.id}`),
  );
});
