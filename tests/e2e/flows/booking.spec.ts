import { callApi, createAccount } from '../support/api';
import { buildSingleSlotSettings, enableBookingPage, fillBookingForm } from '../support/booking';
import { getEditor, waitForOnlyMail } from '../support/compose';
import { expect, test } from '../support/fixtures';
import { createConnectedAccount } from '../support/mailbox';

test('acceptance 7: of two visitors who book the one free slot, one sees "Slot taken"', async ({
  browser,
}) => {
  const account = await createAccount();
  const url = await enableBookingPage(account, buildSingleSlotSettings());
  const visitors = await Promise.all(
    ['Inès Garnier', 'Paul Roy'].map(async (name) => {
      const page = await browser.newPage();
      await page.goto(url);
      await fillBookingForm(page, name);
      return { name, page };
    }),
  );

  const results = await Promise.all(
    visitors.map(async (visitor) => {
      const [response] = await Promise.all([
        visitor.page.waitForResponse(url),
        visitor.page.getByRole('button', { name: /^Book \w+ at 11:00$/ }).click(),
      ]);
      return { ...visitor, status: response.status() };
    }),
  );

  const [winner, loser] = results.sort((first, second) => first.status - second.status);
  expect(results.map(({ status }) => status)).toEqual([303, 409]);
  await expect(winner!.page.getByRole('heading')).toHaveText('You’re booked');
  await expect(loser!.page.getByRole('alert')).toContainText('Slot taken');
  await expect(loser!.page.getByLabel('Your name')).toHaveValue(loser!.name);
  expect(await callApi(account, 'GET /events')).toMatchObject({
    items: [{ attendeeName: winner!.name }],
  });
});

test.describe('a visitor in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('books by keyboard in their time zone, with no third-party request', async ({ page }) => {
    const url = await enableBookingPage(await createAccount());
    const requestedOrigins = new Set<string>();
    page.on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));
    await page.goto(url);
    await expect(page.locator('#booking-form')).toHaveAttribute('aria-busy', 'false');
    const address = await fillBookingForm(page, 'Ada Moore');

    await page.getByRole('link', { name: 'Next month' }).press('Enter');
    await expect(page.getByRole('radio').first()).not.toBeChecked();
    await page.getByRole('radio').first().press('Space');
    await page.keyboard.press('Tab');
    await page.keyboard.press('Enter');

    await expect(page.getByText(/0[34]:00 – 0[34]:30 \(New York time\)/)).toBeVisible();
    expect((await waitForOnlyMail(address)).attachments).toMatchObject([
      { filename: 'invite.ics' },
    ]);
    expect([...requestedOrigins]).toEqual([new URL(url).origin]);
  });
});

test('Compose inserts three free times', async ({ app }) => {
  await app.open(await createConnectedAccount(), '/compose');

  await app.getButton('Suggest a meeting').click();
  await app.getButton(/Insert three free times/).click();

  await expect(getEditor(app.page)).toContainText(
    /Paris time\)(\s*• \w+ \d+ \w+( \d{4})?, \d\d:\d\d){3}/,
  );
});
