/** The dev console, in which a second page plays the recipient and the caller. */

import { expect, type Page } from '@playwright/test';
import { apiUrl } from './api';

const OPEN_RETRY_INTERVALS_MS = [500];

export const BOOKING_CALL_TEXTS = [
  'I’d like an appointment',
  'The first one',
  'Léa Fournier',
  'Yes',
  'Bye',
];

/** Presses `buttonName` on the only mail that `recipient` has received. */
export async function actAsRecipient(page: Page, recipient: string, buttonName: string) {
  await page.goto(`${apiUrl}/dev/`);
  await page
    .locator('form', { hasText: `To ${recipient}` })
    .getByRole('button', { name: buttonName, exact: true })
    .click();
  return page.getByRole('status').innerText();
}

/** Repeats the open until it falls outside the 5 seconds in which the server ignores opens. */
export async function openAsRecipient(page: Page, recipient: string, buttonName: string) {
  await expect
    .poll(() => actAsRecipient(page, recipient, buttonName), { intervals: OPEN_RETRY_INTERVALS_MS })
    .toContain('Opened as');
}

export async function placeCall(page: Page, ownerEmail: string, callerTexts: string[]) {
  await page.goto(`${apiUrl}/dev/calls`);
  await page.getByRole('button', { name: `Call ${ownerEmail}` }).click();
  for (const text of callerTexts) {
    await page.getByRole('textbox').fill(text);
    await page.getByRole('button', { name: 'Say' }).click();
    await page.getByText(text, { exact: true }).waitFor();
  }
}
