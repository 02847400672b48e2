import { getDate } from '../support/dates';
import { dropAllRequests, restoreRequests } from '../support/faults';
import { createEmail, createFamily, getLastCode } from '../support/server';
import { chooseExamDate } from '../support/steps';
import { allowFailedRequests, test } from '../support/test';
import { captureScreen, closeSheet, scrollDown } from './capture';

allowFailedRequests();

test('sign-in', async ({ phone, page }) => {
  const email = createEmail();
  await phone.launchApp();
  await phone.expectText('Parents, sign in here');
  await captureScreen(phone, 'sign-in');
  await phone.tapControl('privacy notice', 'link');
  await captureScreen(phone, 'privacy-notice');
  await phone.tapControl('Back');
  await phone.enterText('Email', email);
  await dropAllRequests(page);
  await phone.tapControl('Email me a code');
  await captureScreen(phone, 'sign-in-unreachable');
  await restoreRequests(page);
  await phone.tapControl('Email me a code');
  await phone.expectText('Check your email');
  await captureScreen(phone, 'code-entry');
  await phone.enterText(
    '6-digit code',
    (await getLastCode(email)) === '482913' ? '482914' : '482913',
  );
  await phone.expectText("That code isn't right");
  await captureScreen(phone, 'code-wrong');
});

test('child setup', async ({ phone }) => {
  await phone.launchApp(await createFamily());
  await phone.tapControl('Save and start');
  await captureScreen(phone, 'child-setup-errors');
  await phone.enterText('Name', 'Aanya');
  await phone.tapControl('Class 7', 'radio');
  await phone.tapControl(/^Target Olympiad/);
  await captureScreen(phone, 'olympiad-picker');
  await phone.enterText('Name or organiser', 'chess');
  await captureScreen(phone, 'olympiad-picker-empty');
  await phone.enterText('Name or organiser', 'sof imo');
  await phone.tapControl('IMO', 'radio');
  await chooseExamDate(phone, getDate(30));
  await captureScreen(phone, 'child-setup');
  await phone.tapControl(/^Exam date/);
  await captureScreen(phone, 'exam-date-sheet');
  await closeSheet(phone);
  await phone.tapControl('Save and start');
  await phone.expectText('30 days to SOF IMO');
  await captureScreen(phone, 'home-new');
  await scrollDown(phone);
  await captureScreen(phone, 'home-new-scrolled');
  await phone.openTab('Revision');
  await captureScreen(phone, 'revision-empty');
  await phone.openTab('Reports');
  await captureScreen(phone, 'reports-empty');
  await phone.openTab('Prep');
  await phone.tapControl('Past results');
  await captureScreen(phone, 'past-results-empty');
});

test('long names and an exam without a known pattern', async ({ phone }) => {
  const name = 'Venkatanarasimha Rajuvaripetaa';
  await phone.launchApp(
    await createFamily(
      { name, classLevel: 8, targetOlympiadId: 'ei-asset-sst' },
      { name: 'अनन्या' },
    ),
  );
  await phone.expectText('30 days to');
  await captureScreen(phone, 'home-long-name');
  await phone.tapControl(/Switch child/);
  await captureScreen(phone, 'child-switcher-long-name');
  await closeSheet(phone);
  await phone.openTab('Prep');
  await captureScreen(phone, 'prep-long-titles');
  await phone.tapControl('Paper pattern');
  await captureScreen(phone, 'paper-pattern-unknown');
});
