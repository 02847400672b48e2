import { getDate } from '../support/dates';
import { dropAllRequests, restoreRequests } from '../support/faults';
import { createEmail, createFamily, getLastCode } from '../support/server';
import { chooseExamDate } from '../support/steps';
import { allowFailedRequests, test } from '../support/test';
import { captureScreen, closeSheet, scrollDown } from './capture';

allowFailedRequests();

test('sign-in', async ({ phone, page }) => {
  const email = createEmail();
  await phone.launch();
  await phone.expectText('Parents, sign in here');
  await captureScreen(phone, 'sign-in');
  await phone.tap('privacy notice', 'link');
  await captureScreen(phone, 'privacy-notice');
  await phone.tap('Back');
  await phone.type('Email', email);
  await dropAllRequests(page);
  await phone.tap('Email me a code');
  await captureScreen(phone, 'sign-in-unreachable');
  await restoreRequests(page);
  await phone.tap('Email me a code');
  await phone.expectText('Check your email');
  await captureScreen(phone, 'code-entry');
  await phone.type(
    '6-digit code',
    (await getLastCode(email)) === '482913' ? '482914' : '482913',
  );
  await phone.expectText("That code isn't right");
  await captureScreen(phone, 'code-wrong');
});

test('child setup', async ({ phone }) => {
  await phone.launch(await createFamily());
  await phone.tap('Save and start');
  await captureScreen(phone, 'child-setup-errors');
  await phone.type('Name', 'Aanya');
  await phone.tap('Class 7', 'radio');
  await phone.tap(/^Target Olympiad/);
  await captureScreen(phone, 'olympiad-picker');
  await phone.type('Search by name or organiser', 'chess');
  await captureScreen(phone, 'olympiad-picker-empty');
  await phone.type('Search by name or organiser', 'sof imo');
  await phone.tap('IMO', 'radio');
  await chooseExamDate(phone, getDate(30));
  await captureScreen(phone, 'child-setup');
  await phone.tap(/^Exam date/);
  await captureScreen(phone, 'exam-date-sheet');
  await closeSheet(phone);
  await phone.tap('Save and start');
  await phone.expectText('30 days to SOF IMO');
  await captureScreen(phone, 'home-new');
  await scrollDown(phone);
  await captureScreen(phone, 'home-new-scrolled');
  await phone.openTab('Revision');
  await captureScreen(phone, 'revision-empty');
  await phone.openTab('Reports');
  await captureScreen(phone, 'reports-empty');
  await phone.openTab('Prep');
  await phone.tap('Past results');
  await captureScreen(phone, 'past-results-empty');
});

test('long names and an exam without a known pattern', async ({ phone }) => {
  const name = 'Venkatanarasimha Rajuvaripetaa';
  await phone.launch(
    await createFamily(
      { name, classLevel: 8, targetOlympiadId: 'ei-asset-sst' },
      { name: 'अनन्या' },
    ),
  );
  await phone.expectText('30 days to');
  await captureScreen(phone, 'home-long-name');
  await phone.tap(/Switch child/);
  await captureScreen(phone, 'child-switcher-long-name');
  await closeSheet(phone);
  await phone.openTab('Prep');
  await captureScreen(phone, 'prep-long-titles');
  await phone.tap('Paper pattern');
  await captureScreen(phone, 'paper-pattern-unknown');
});
