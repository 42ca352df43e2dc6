import type { Page } from '@playwright/test';
import { addDays, formatISO, getISODay } from 'date-fns';
import { type Account, callApi, generateAddress } from './api';

const HORIZON_WEEK_COUNT = 26;

export async function enableBookingPage(account: Account, settings = {}): Promise<string> {
  return (
    await callApi<{ url: string }>(account, 'PATCH /booking-page', { enabled: true, ...settings })
  ).url;
}

/** Returns settings whose only slot is at 11:00 in three days. */
export function buildSingleSlotSettings() {
  const day = addDays(new Date(), 3);
  return {
    weeklyHours: [{ weekday: getISODay(day), start: '11:00', end: '11:30' }],
    daysOff: Array.from({ length: HORIZON_WEEK_COUNT }, (_, index) =>
      formatISO(addDays(day, 7 * (index + 1)), { representation: 'date' }),
    ),
  };
}

/** Picks the first time, fills in the form and returns the visitor's address. */
export async function fillBookingForm(page: Page, name: string): Promise<string> {
  const address = generateAddress();
  await page.getByRole('radio').first().check();
  await page.locator('#name').fill(name);
  await page.locator('#email').fill(address);
  return address;
}
