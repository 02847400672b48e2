import { getDate } from '../support/dates';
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
  await phone.tap(/Switch child/);
  await phone.tap(`Edit ${name}`);
  await phone.tap('Delete child');
  await phone.tap(/^Delete$/);
}

async function readSchedule(phone) {
  return JSON.parse((await phone.readStorage())['preview:schedule']);
}

test("switching child shows the second child's Prep and report", async ({
  phone,
  page,
}) => {
  const family = await createFamily({}, KABIR);
  await recordPractice(family, family.children[0], { wrongCount: 1 });
  await recordPractice(family, family.children[1], {
    wrongCount: 6,
    chapterId: 'science-6-1-2',
  });
  await phone.launch(family);
  await phone.openTab('Reports');
  await expect(
    page.getByRole('group', { name: 'Accuracy: 90%' }),
  ).toBeVisible();

  await switchChild(phone, 'Kabir');
  await expect(
    page.getByRole('group', { name: 'Accuracy: 40%' }),
  ).toBeVisible();
  await phone.openTab('Prep');
  await phone.expectText(/^CREST CSO$/);
  await expect(page.getByRole('timer')).toHaveAccessibleName(/^45 days/);
});

test('deleting a child erases their sessions and leaves the other child', async ({
  phone,
  page,
}) => {
  const family = await createFamily({}, KABIR);
  const session = await recordPractice(family, family.child);
  await phone.launch(family);
  await startPractice(phone, 'Number Play');
  await phone.restart();
  await deleteChild(phone, 'Aanya');
  await phone.tap(/Switch child/);

  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([
    /Kabir/,
  ]);
  await expect(
    callApi('GET', `/sessions/${session.id}`, family),
  ).rejects.toThrow('404');
  expect(JSON.stringify(await phone.readStorage())).not.toContain(
    family.child.id,
  );
});

test('deleting the last child opens Child Setup', async ({ phone }) => {
  await phone.launch(await createFamily({}));
  await deleteChild(phone, 'Aanya');

  await phone.expectText('Add your child');
});

test('an added child becomes active, with the name as typed', async ({
  phone,
}) => {
  await phone.launch(await createFamily({}));
  await phone.tap(/Switch child/);
  await phone.tap('Add a child');
  await fillChildForm(phone, { name: ' <b>Ria</b> ', examDate: getDate(10) });
  await phone.tap('Save and start');

  await phone.expectText('10 days to SOF IMO');
  await expect(phone.getButton('<b>Ria</b>, Class 7')).toBeVisible();
});

test('an edit shows in Settings after saving', async ({ phone }) => {
  await phone.launch(await createFamily({}));
  await phone.tap('Settings');
  await phone.tap(/^Aanya/);
  await phone.type('Name', 'अनन्या');
  await phone.tap('Save changes');

  await expect(phone.getButton('अनन्या Class 7')).toBeVisible();
});

test('leaving an edited form asks first', async ({ phone }) => {
  await phone.launch(await createFamily({}));
  await phone.tap('Settings');
  await phone.tap(/^Aanya/);
  await phone.type('Name', 'Anya');
  await phone.tap('Back');
  await phone.tap(/^Leave$/);

  await expect(phone.getButton('Aanya Class 7')).toBeVisible();
});

test("the weekly notification opens last week's report", async ({ phone }) => {
  await phone.launch(await createFamily({}));
  await phone.tap('Settings');
  await phone.setPanelValue('preview:pressedNotification', 'weekly-report');

  await phone.expectText("Aanya didn't practise that week.");
});

test('signing out cancels the reminders', async ({ phone }) => {
  await phone.launch(await createFamily({}));
  await phone.tap('Settings');
  await phone.tap('Daily reminder', 'switch');
  expect(await readSchedule(phone)).toMatchObject([{ id: 'daily-reminder' }]);
  await phone.tap('Sign out');
  await phone.tap('Sign out');

  await phone.expectText('Parents, sign in here');
  expect(await readSchedule(phone)).toEqual([]);
});

test('signing out with unsynced answers says so', async ({ phone }) => {
  await phone.launch(await createFamily({}));
  await startPractice(phone);
  await phone.setSwitch('offline', true);
  await answerQuestion(phone, true);
  await phone.restart();
  await phone.tap('Settings');
  await phone.tap('Sign out');

  await phone.expectText('1 answer has not synced yet');
});

test('typing DELETE erases the account and clears the phone', async ({
  phone,
}) => {
  const family = await createFamily({});
  await phone.launch(family);
  await phone.tap('Settings');
  await phone.tap('Delete my data');
  await expect(phone.getButton(/^Delete$/)).toBeDisabled();
  await phone.type('Type DELETE to confirm', 'DELETE');
  await phone.tap(/^Delete$/);

  await phone.expectText('Your account has been deleted.');
  await expect(callApi('GET', '/children', family)).rejects.toThrow('401');
  expect(JSON.stringify(await phone.readStorage())).not.toMatch(
    new RegExp(`${family.account.id}|${family.child.id}`),
  );
});
