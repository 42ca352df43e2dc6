import type { Locator } from '@playwright/test';
import type { AppPage } from './appPage';

interface MailOptions {
  subject: string;
  html?: string;
  headers?: string[];
}

export function buildHtmlMail({ subject, html = '<p>Hello Alex</p>', headers = [] }: MailOptions) {
  return [
    'From: Camille Morel <camille@lenne.example>',
    'To: Alex Vidal <alex@studio.example>',
    `Subject: ${subject}`,
    `Date: ${new Date().toUTCString()}`,
    `Message-ID: <${crypto.randomUUID()}@lenne.example>`,
    'MIME-Version: 1.0',
    'Content-Type: text/html; charset=utf-8',
    ...headers,
    '',
    html,
  ].join('\r\n');
}

export function getThreadRow(app: AppPage, subject: string): Locator {
  return app.page.getByRole('button', { name: subject });
}

/** Returns the page of the last expanded message. */
export function getMessagePage(app: AppPage) {
  return app.page.locator('iframe').last().contentFrame();
}

/** Drags a finger across `row` and returns the function that lifts it. */
export async function dragRow(row: Locator, distance: number) {
  const box = (await row.boundingBox())!;
  const start = { x: distance > 0 ? 60 : box.width - 60, y: box.y + box.height / 2 };
  const devTools = await row.page().context().newCDPSession(row.page());
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (let step = 1; step <= 8; step++) {
    const touchPoints = [{ x: start.x + (distance * step) / 8, y: start.y }];
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  return () => devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export async function longPress(row: Locator) {
  await row.click({ delay: 900 });
}
