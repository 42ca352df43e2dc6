import type { Page } from '@playwright/test';
import { apiUrl } from './api';
import type { AppPage } from './appPage';

const ADDRESS = { name: 'Paul Roy', street: '8 place Neuve', postcode: '59000', city: 'Lille' };

export async function fillPostalAddress(app: AppPage, name: 'recipientAddress' | 'senderAddress') {
  for (const [field, value] of Object.entries(ADDRESS)) {
    await app.page.getByTestId(`${name}.${field}`).fill(value);
  }
}

export async function openMailroomPage(page: Page, subject: string) {
  await page.goto(`${apiUrl}/dev/mailroom`);
  await page.getByRole('link', { name: subject }).first().click();
}
