import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import { type Account, apiUrl, callApi } from './api';

const KEYBOARD_HEIGHTS = { small: 260, large: 336 };
const SMALL_PHONE_WIDTH = 320;

/** The app in the browser preview. Its locators skip the screens that others cover. */
export class AppPage {
  constructor(
    readonly page: Page,
    readonly language: string,
  ) {}

  /** Opens the deep link `path`, signed in as `account`. */
  async open(account: Account, path = '/') {
    await callApi(account, 'PATCH /user', { locale: this.language });
    await this.page.goto('/status');
    await this.page.evaluate(({ token, userId, deviceId }) => {
      localStorage.clear();
      localStorage.setItem('secure:sessionToken', token);
      localStorage.setItem('storage:userId', userId);
      localStorage.setItem(
        'storage:notificationOffer',
        JSON.stringify({ version: 1, state: { isDismissed: true } }),
      );
      localStorage.setItem('deviceId', deviceId);
    }, account);
    await this.page.goto(path);
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  /** Until Chromium draws a frame after a scroll, a click can reach the iframe that was there. */
  async scrollAndClick(locator: Locator) {
    await locator.scrollIntoViewIfNeeded();
    await this.page.screenshot();
    await locator.click();
  }

  /** Taps above the open sheet. */
  async closeSheet() {
    await this.page.getByRole('dialog').click({ position: { x: 8, y: 8 } });
  }

  /** Shortens the viewport by the height of a phone's keyboard. */
  async showKeyboard() {
    const { width, height } = this.page.viewportSize()!;
    const keyboardHeight = KEYBOARD_HEIGHTS[width === SMALL_PHONE_WIDTH ? 'small' : 'large'];
    await this.page.setViewportSize({ width, height: height - keyboardHeight });
  }

  /** Makes the API unreachable and reports it to the app, while the page itself can still reload. */
  async setOffline(isOffline: boolean) {
    if (isOffline) {
      await this.page.route('**/api/v1/**', (route) => route.abort('internetdisconnected'));
    } else {
      await this.page.unroute('**/api/v1/**');
    }
    await this.page.evaluate((value) => {
      sessionStorage.setItem('isOffline', String(value));
      window.dispatchEvent(new Event(value ? 'offline' : 'online'));
    }, isOffline);
  }

  /** Leaves requests whose URL matches `pattern` pending, to show a loading state. */
  async stallRequests(pattern: RegExp) {
    await this.page.route(pattern, () => undefined);
  }

  /** Answers requests whose URL matches `pattern` with an API error. */
  async failRequests(pattern: RegExp, status = 500, code = 'internal_error') {
    await this.page.route(pattern, (route) =>
      route.fulfill({ status, json: { code, message: code, details: {} } }),
    );
  }

  /** Saves `screenshots/<language>/<name>.png` once `readyLocator` is visible. A public page must pass axe. */
  async capture(name: string, readyLocator: Locator) {
    await readyLocator.first().waitFor();
    await this.page.mouse.move(0, 0);
    await this.page.evaluate(() => document.fonts.ready);
    // A chart draws itself in the frame after its layout.
    await this.page.evaluate(
      () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 })),
    );
    await this.page.screenshot({
      path: `screenshots/${this.language}/${name}.png`,
      animations: 'disabled',
    });
    if (this.page.url().startsWith(apiUrl)) {
      const { violations } = await new AxeBuilder({ page: this.page }).setLegacyMode().analyze();
      expect
        .soft(violations.map(({ id, nodes }) => `${name}: ${id} ${nodes[0]?.html}`))
        .toEqual([]);
    }
  }
}
