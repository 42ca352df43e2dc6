import { expect, type Page, test as baseTest } from '@playwright/test';
import type { TFunction } from 'i18next';
import { AppPage } from './appPage';
import { loadTranslations } from './translations';

const NOTCHED_PHONE_INSETS = { top: 47, bottom: 34 };
const SMALL_PHONE_INSETS = { top: 20, bottom: 0 };

interface Fixtures {
  language: string;
  app: AppPage;
  /** Another person's browser. */
  clientPage: Page;
  t: TFunction;
}

export const test = baseTest.extend<Fixtures>({
  language: ({ locale }, use) => use(locale?.startsWith('fr') ? 'fr' : 'en'),

  t: async ({ language }, use) => use(await loadTranslations(language)),

  // A second tab in the app's context would put the app in the background and slow its frames.
  clientPage: async ({ browser }, use) => {
    const page = await browser.newPage();
    await use(page);
    await page.close();
  },

  app: async ({ page, context, viewport, language }, use) => {
    const insets = viewport?.width === 320 ? SMALL_PHONE_INSETS : NOTCHED_PHONE_INSETS;
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.addInitScript(() => {
      Object.defineProperty(navigator, 'onLine', {
        get: () => sessionStorage.getItem('isOffline') !== 'true',
      });
    });
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));

    await use(new AppPage(page, language));

    // A refetch can still be inside a route handler when the test ends.
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
