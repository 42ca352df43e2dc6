import type { Locator, Page } from '@playwright/test';

/** Signs in as `address` on the consent page that `button` opens, and returns that page. */
export async function grantAccess(button: Locator, address: string): Promise<Page> {
  const [page] = await Promise.all([button.page().context().waitForEvent('page'), button.click()]);
  const allowButton = page.getByRole('button', { name: 'Allow' });
  await allowButton.waitFor();
  // The emulator lists only its first accounts, and the one in `login_hint`.
  await page.goto(`${page.url()}&login_hint=${encodeURIComponent(address)}`);
  await page.getByRole('radio', { name: address }).check();
  await allowButton.click();
  return page;
}
