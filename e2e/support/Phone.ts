import { expect, type CDPSession, type Page } from '@playwright/test';

import { buildSignedInStorage } from '../../dev/preview/signedInStorage';
import { API_URL } from './addresses';

/** Just over the time for which a control ignores a second tap. */
const DOUBLE_TAP_WINDOW_MS = 380;

/** `pauseAt` requires a time that is still in the future when the page receives it. */
const PAUSE_DELAY_MS = 5000;

const RECORD_KEY_PREFIX = 'padak:state:2:';

const APP_PATH = `/app?api=${API_URL}`;

/** What Home requests once it is on screen. */
const HOME_REQUEST_PATHS = [
  '/progress',
  '/revision',
  '/open-sessions',
  '/notifications',
];

/** Controls the app in the browser preview through its visible controls. */
export class Phone {
  constructor(
    readonly page: Page,
    readonly devTools?: CDPSession,
    private readonly hasFixedClock = false,
  ) {}

  /** Passes the double-tap window, by advancing a fixed clock or by waiting on a real one. */
  private passDoubleTapWindow() {
    return this.hasFixedClock
      ? this.page.clock.fastForward(DOUBLE_TAP_WINDOW_MS)
      : this.page.waitForTimeout(DOUBLE_TAP_WINDOW_MS);
  }

  /**
   * Starts the app and, for a family with a child, waits for Home's requests. Home draws before
   * they finish, so a later revocation, clock jump or disconnection could otherwise affect them.
   */
  async launchApp(signIn?) {
    const paths = signIn?.child ? HOME_REQUEST_PATHS : [];
    await Promise.all([
      ...paths.map(path => this.waitForFinishedRequest(path)),
      this.launchAppWithoutWaiting(signIn),
    ]);
  }

  private waitForFinishedRequest(path) {
    return this.page.waitForEvent('requestfinished', request =>
      new URL(request.url()).pathname.endsWith(path),
    );
  }

  /** Stores `storageEntries` before the first launch. */
  async seedStorage(storageEntries) {
    await this.page.addInitScript(entries => {
      if (localStorage.length === 0) {
        Object.entries(entries).forEach(([key, value]) =>
          localStorage.setItem(key, value),
        );
      }
    }, storageEntries);
  }

  /** Opens the app as a fresh install, or already signed in when `signIn` is given. */
  async launchAppWithoutWaiting(signIn?) {
    if (signIn) {
      await this.seedStorage(buildSignedInStorage(signIn));
    }
    await this.page.goto(APP_PATH);
  }

  /** Ends the app's process by leaving for a page without it. */
  async terminateApp() {
    await this.page.route('**/blank', route =>
      route.fulfill({ contentType: 'text/html', body: '' }),
    );
    await this.page.goto('/blank');
  }

  async restartApp() {
    await this.terminateApp();
    await this.launchApp();
  }

  getText(text) {
    return this.page
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true })
      .first();
  }

  getButton(name) {
    return this.page.getByRole('button', { name }).last();
  }

  async tapElement(locator) {
    await locator.click();
    await this.passDoubleTapWindow();
  }

  tapControl(name, role: Parameters<Page['getByRole']>[0] = 'button') {
    return this.tapElement(this.page.getByRole(role, { name }).last());
  }

  /**
   * The second tap goes to the same point, whatever is under it by then. The fixed clock also stamps
   * events, so it is paused: a slow render between the taps would otherwise separate them.
   */
  async doubleTapControl(name) {
    const button = this.getButton(name);
    await button.click({ trial: true });
    const now = await this.page.evaluate(() => Date.now());
    await this.page.clock.pauseAt(now + PAUSE_DELAY_MS);
    await button.dblclick();
    await this.page.clock.resume();
    await this.passDoubleTapWindow();
  }

  openTab(name) {
    return this.tapControl(name, 'tab');
  }

  enterText(name, text) {
    return this.page.getByRole('textbox', { name }).fill(text);
  }

  expectText(text) {
    return expect(this.getText(text)).toBeVisible();
  }

  /** Sets a value that the preview panel would set. */
  setPanelValue(key, value) {
    return this.page.evaluate(
      ([storageKey, newValue]) => {
        localStorage.setItem(storageKey, newValue);
        window.dispatchEvent(
          new StorageEvent('storage', { key: storageKey, newValue }),
        );
      },
      [key, String(value)],
    );
  }

  setSwitch(name, isOn) {
    return this.setPanelValue(`preview:switch:${name}`, isOn);
  }

  async setForeground(isForeground) {
    await this.page.evaluate(
      visibilityState => {
        Object.defineProperty(document, 'visibilityState', {
          value: visibilityState,
          configurable: true,
        });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      isForeground ? 'visible' : 'hidden',
    );
  }

  readStorage() {
    return this.page.evaluate(() => ({ ...localStorage }));
  }

  /** The app's stored records of one kind, such as `session` or `entry`, by id. */
  async readRecords(kind) {
    const prefix = `${RECORD_KEY_PREFIX}${kind}:`;
    return Object.fromEntries(
      Object.entries(await this.readStorage())
        .filter(([key]) => key.startsWith(prefix))
        .map(([key, value]) => [key.slice(prefix.length), JSON.parse(value)]),
    );
  }

  waitUntilSynced() {
    return expect
      .poll(async () =>
        Object.values(await this.readRecords('entry')).filter(
          ({ status }) => status !== 'synced',
        ),
      )
      .toEqual([]);
  }
}
