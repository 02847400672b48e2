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
  await phone.launchApp(await signInAsDemo());
  await phone.expectText('Recent badges');
  await captureScreen(phone, 'home');
  await phone.tapControl(/Switch child/);
  await captureScreen(phone, 'child-switcher');
  await closeSheet(phone);
  await phone.openTab('Prep');
  await captureScreen(phone, 'prep');
  await phone.tapControl('Paper pattern');
  await captureScreen(phone, 'paper-pattern');
  await phone.tapControl('Back');
  await phone.tapControl('Past results');
  await captureScreen(phone, 'past-results');
  await phone.tapControl('Back');
  await phone.openTab('Revision');
  await captureScreen(phone, 'revision');
  await phone.setSwitch('offline', true);
  await phone.openTab('Home');
  await captureScreen(phone, 'home-offline');
});

test('progress', async ({ phone }) => {
  await phone.launchApp(await signInAsDemo());
  await phone.tapControl(/^Streak: /);
  await captureScreen(phone, 'activity');
  await phone.tapControl('Back');
  await phone.tapControl('See all');
  await captureScreen(phone, 'achievements');
  await phone.tapControl('30-day streak');
  await captureScreen(phone, 'badge-details');
  await closeSheet(phone);
  await scrollDown(phone);
  await captureScreen(phone, 'achievements-scrolled');
  await phone.tapControl('Back');
  await phone.openTab('Reports');
  await phone.tapControl('Previous week');
  await captureScreen(phone, 'reports');
  await scrollDown(phone);
  await captureScreen(phone, 'reports-scrolled');
});

test('settings', async ({ phone }) => {
  await phone.launchApp(await signInAsDemo());
  await phone.tapControl('Settings');
  await phone.setSwitch('refuseNotifications', true);
  await phone.tapControl('Daily reminder', 'switch');
  await captureScreen(phone, 'settings-permission-refused');
  await phone.setSwitch('refuseNotifications', false);
  await phone.tapControl('Daily reminder', 'switch');
  await captureScreen(phone, 'settings');
  await phone.tapControl(/^Time/);
  await captureScreen(phone, 'time-sheet');
  await closeSheet(phone);
  await phone.tapControl('Sign out');
  await captureScreen(phone, 'sign-out-dialog');
  await phone.tapControl('Cancel');
  await phone.tapControl('Delete my data');
  await phone.enterText('Type DELETE to confirm', 'DELETE');
  await captureScreen(phone, 'delete-account-dialog');
  await phone.tapControl('Cancel');
  await phone.tapControl(/^Kabir/);
  await captureScreen(phone, 'edit-child');
  await phone.tapControl('Delete child');
  await captureScreen(phone, 'delete-child-dialog');
});

test('the days around the exam', async ({ phone, page }) => {
  await page.clock.install();
  await phone.launchApp(await createFamily({ examDate: getDate(1) }));
  await phone.openTab('Prep');
  await captureScreen(phone, 'prep-tomorrow');
  await page.clock.fastForward(DAY_MS);
  await captureScreen(phone, 'prep-exam-day');
  await page.clock.fastForward(DAY_MS);
  await captureScreen(phone, 'prep-exam-passed');
  await phone.openTab('Home');
  await captureScreen(phone, 'home-exam-passed');
});

test('loading', async ({ phone, page }) => {
  await stallRequests(page, '/progress');
  await phone.launchAppWithoutWaiting(await createFamily({}));
  await phone.expectText("Today's plan");
  await captureScreen(phone, 'home-loading');
  await phone.openTab('Prep');
  await captureScreen(phone, 'prep-loading');
});

test('failed reads', async ({ phone, page }) => {
  await failRequests(page, '/children', 503, 'service_unavailable');
  await phone.launchAppWithoutWaiting(await createFamily({}));
  await phone.expectText("That didn't load");
  await captureScreen(phone, 'account-error');
  await restoreRequests(page);
  await failRequests(page, '/revision', 500, 'internal_error');
  await phone.tapControl('Try again');
  await phone.openTab('Revision');
  await captureScreen(phone, 'revision-error');
  await phone.setSwitch('offline', true);
  await phone.openTab('Reports');
  await captureScreen(phone, 'reports-offline');
});
