import { DAY_MS, getDate } from '../support/dates';
import {
  failRequests,
  restoreRequests,
  stallRequests,
} from '../support/faults';
import { createFamily, signInAsDemo } from '../support/server';
import { allowFailedRequests, test } from '../support/test';
import { captureScreen, closeSheet, scrollDown } from './capture';

allowFailedRequests();

test('home and prep', async ({ phone }) => {
  await phone.launch(await signInAsDemo());
  await phone.expectText('Recent badges');
  await captureScreen(phone, 'home');
  await phone.tap(/Switch child/);
  await captureScreen(phone, 'child-switcher');
  await closeSheet(phone);
  await phone.openTab('Prep');
  await captureScreen(phone, 'prep');
  await phone.tap('Paper pattern');
  await captureScreen(phone, 'paper-pattern');
  await phone.tap('Back');
  await phone.tap('Past results');
  await captureScreen(phone, 'past-results');
  await phone.tap('Back');
  await phone.openTab('Revision');
  await captureScreen(phone, 'revision');
  await phone.setSwitch('offline', true);
  await phone.openTab('Home');
  await captureScreen(phone, 'home-offline');
});

test('progress', async ({ phone }) => {
  await phone.launch(await signInAsDemo());
  await phone.tap(/^Streak: /);
  await captureScreen(phone, 'activity');
  await phone.tap('Back');
  await phone.tap('See all');
  await captureScreen(phone, 'achievements');
  await phone.tap('30-day streak');
  await captureScreen(phone, 'badge-details');
  await closeSheet(phone);
  await scrollDown(phone);
  await captureScreen(phone, 'achievements-scrolled');
  await phone.tap('Back');
  await phone.openTab('Reports');
  await phone.tap('Previous week');
  await captureScreen(phone, 'reports');
  await scrollDown(phone);
  await captureScreen(phone, 'reports-scrolled');
});

test('settings', async ({ phone }) => {
  await phone.launch(await signInAsDemo());
  await phone.tap('Settings');
  await phone.setSwitch('refuseNotifications', true);
  await phone.tap('Daily reminder', 'switch');
  await captureScreen(phone, 'settings-permission-refused');
  await phone.setSwitch('refuseNotifications', false);
  await phone.tap('Daily reminder', 'switch');
  await captureScreen(phone, 'settings');
  await phone.tap(/^Time/);
  await captureScreen(phone, 'time-sheet');
  await closeSheet(phone);
  await phone.tap('Sign out');
  await captureScreen(phone, 'sign-out-dialog');
  await phone.tap('Cancel');
  await phone.tap('Delete my data');
  await phone.type('Type DELETE to confirm', 'DELETE');
  await captureScreen(phone, 'delete-account-dialog');
  await phone.tap('Cancel');
  await phone.tap(/^Kabir/);
  await captureScreen(phone, 'edit-child');
  await phone.tap('Delete child');
  await captureScreen(phone, 'delete-child-dialog');
});

test('the days around the exam', async ({ phone, page }) => {
  await page.clock.install();
  await phone.launch(await createFamily({ examDate: getDate(1) }));
  await phone.openTab('Prep');
  await captureScreen(phone, 'prep-tomorrow');
  await page.clock.fastForward(DAY_MS);
  await captureScreen(phone, 'prep-exam-day');
  await page.clock.fastForward(DAY_MS);
  await captureScreen(phone, 'prep-exam-passed');
  await phone.openTab('Home');
  await captureScreen(phone, 'home-exam-passed');
});

test('loading and failed reads', async ({ phone, page }) => {
  await stallRequests(page, '/progress');
  await failRequests(page, '/revision', 500, 'internal_error');
  await failRequests(page, '/children', 503, 'service_unavailable');
  await phone.launch(await createFamily({}));
  await phone.expectText("That didn't load");
  await captureScreen(phone, 'account-error');
  await restoreRequests(page);
  await stallRequests(page, '/progress');
  await failRequests(page, '/revision', 500, 'internal_error');
  await phone.tap('Try again');
  await captureScreen(phone, 'home-loading');
  await phone.openTab('Prep');
  await captureScreen(phone, 'prep-loading');
  await phone.openTab('Revision');
  await captureScreen(phone, 'revision-error');
  await phone.setSwitch('offline', true);
  await phone.openTab('Reports');
  await captureScreen(phone, 'reports-offline');
});
