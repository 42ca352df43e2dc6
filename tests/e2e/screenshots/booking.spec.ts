import { apiUrl, callApi, createAccount, generateAddress, getDemoAccount } from '../support/api';
import { enableBookingPage, fillBookingForm } from '../support/booking';
import { test } from '../support/fixtures';

test('booking settings', async ({ app, t }) => {
  await app.open(await getDemoAccount(), '/booking-page');
  await app.capture('booking-settings', app.getButton(t('share')));
  await app.getText(t('booking:address.title')).click();
  await app.capture('booking-address', app.getField(t('booking:address.label')));
  await app.getButton(t('close')).click();
  await app.getText(t('booking:hours.title')).click();
  await app.capture('booking-hours', app.getButton(t('booking:hours.addPeriod')));

  await app.page.goto('/compose');
  await app.getButton(t('booking:compose.title')).click();
  await app.capture('booking-compose', app.getText(t('booking:compose.linkHint')));
});

test('public booking pages', async ({ app, page }) => {
  const account = await createAccount();
  await callApi(account, 'PATCH /user', { name: 'Alex Vidal', company: 'Studio Vela' });
  const url = await enableBookingPage(account, {
    hasVideo: true,
    bufferMinutes: 10,
    minimumNoticeMinutes: 0,
  });
  await page.goto(url);
  await app.capture('booking-public', page.getByRole('radio'));

  await fillBookingForm(page, 'Inès Garnier');
  const start = await page.getByRole('radio').first().inputValue();
  await callApi(account, `POST /public/booking-pages/${url.split('/').at(-1)}/bookings`, {
    start,
    name: 'Paul Roy',
    email: generateAddress(),
  });
  await page.getByRole('button').click();
  await app.capture('booking-public-taken', page.getByRole('alert'));
  await page.getByRole('radio').first().check();
  await page.locator('#email').focus();
  await app.capture('booking-public-details', page.locator('#email'));
  await page.getByRole('button').click();
  await app.capture('booking-public-confirmed', page.locator('.confirmed'));

  const bookingUrl = page.url();
  await page.goto(`${bookingUrl}/reschedule`);
  await app.capture('booking-public-reschedule', page.getByRole('radio'));
  await page.goto(`${bookingUrl}/cancel`);
  await app.capture('booking-public-cancel', page.getByRole('button'));
  await page.getByRole('button').click();
  await app.capture('booking-public-cancelled', page.locator('.cancelled'));

  await page.setViewportSize({ width: 1280, height: 860 });
  await page.goto(url);
  await page.getByRole('radio').first().check();
  await app.capture('booking-desktop', page.getByRole('button'));
});

test('booking settings after the trial', async ({ app, t }) => {
  await app.open(await createAccount({ trialAgeDays: 15 }), '/booking-page');
  await app.capture('booking-locked', app.getText(t('booking:planExpired')));
});

test('unknown public page', async ({ app, page }) => {
  await page.goto(`${apiUrl}/book/unknown`);
  await app.capture('public-not-found', page.getByRole('heading'));
});
