import { test as baseTest, expect } from '@playwright/test';

import { getInstant } from './dates';
import { Phone } from './Phone';

/** Chromium logs each failed request itself; the app logged nothing. */
const FAILED_REQUEST_LOG = /^Failed to load resource/;

/** A tall phone has a notch and a home bar; a short one only a status bar. */
export async function applySafeArea(devTools, { height }) {
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: height > 700 ? { top: 44, bottom: 24 } : { top: 20, bottom: 0 },
  });
}

/** Every test fails on a console error or warning, or an uncaught exception. */
export const test = baseTest.extend<{
  phone: Phone;
  allowedLog: RegExp | null;
  /** Starts the phone's clock at 16:00 in India, whatever the real time. */
  hasFixedClock: boolean;
}>({
  allowedLog: [null, { option: true }],
  hasFixedClock: [false, { option: true }],
  phone: async ({ page, allowedLog, hasFixedClock }, provide) => {
    const consoleErrors = [];
    page.on('pageerror', error => consoleErrors.push(error.stack));
    page.on('console', message => {
      if (
        ['error', 'warning'].includes(message.type()) &&
        !allowedLog?.test(message.text())
      ) {
        consoleErrors.push(message.text());
      }
    });
    const devTools = await page.context().newCDPSession(page);
    await applySafeArea(devTools, page.viewportSize());
    if (hasFixedClock) {
      await page.clock.install({ time: getInstant(0) });
    }
    await provide(new Phone(page, devTools, hasFixedClock));
    expect(consoleErrors).toEqual([]);
  },
});

/** Call in a file or `describe` block whose tests make requests fail on purpose. */
export function allowFailedRequests() {
  test.use({ allowedLog: FAILED_REQUEST_LOG });
}

export { expect };
