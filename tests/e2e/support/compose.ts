import { expect, type Locator, type Page } from '@playwright/test';
import type { ParsedMail } from 'mailparser';
import { type Account, apiUrl, callApi, listDeliveredMail } from './api';
import type { ConnectedAccount } from './mailbox';

/** Covers the undo window and one sweep of the server's due deliveries. */
const DELIVERY_TIMEOUT_MS = 40_000;
const PDF_SIZE = 186_000;

export function getEditor(page: Page): Locator {
  return page
    .locator('iframe:visible')
    .last()
    .contentFrame()
    .getByRole('textbox', { name: 'Message' });
}

export async function attachPdf(attachButton: Locator, name: string) {
  const chooser = attachButton.page().waitForEvent('filechooser');
  await attachButton.click();
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/pdf', buffer: Buffer.alloc(PDF_SIZE) });
}

/** Waits for mail to `address` and asserts that exactly one message arrived. */
export async function waitForOnlyMail(address: string): Promise<ParsedMail> {
  await expect
    .poll(() => listDeliveredMail(address), { timeout: DELIVERY_TIMEOUT_MS })
    .toHaveLength(1);
  return (await listDeliveredMail(address))[0]!;
}

/** Like `waitForOnlyMail`, but ends the undo window of the messages that `sender` has queued. */
export async function releaseAndWaitForMail(sender: Account, address: string): Promise<ParsedMail> {
  async function releaseAndListMail() {
    const outbox = await callApi<{ items: { message: { id: string } }[] }>(sender, 'GET /outbox');
    for (const { message } of outbox.items) {
      await callApi(sender, `POST /outbox/${message.id}/release`);
    }
    return listDeliveredMail(address);
  }
  await expect.poll(releaseAndListMail).toHaveLength(1);
  return waitForOnlyMail(address);
}

export function postMessage(account: ConnectedAccount, fields: Record<string, unknown>) {
  return callApi<{ threadId: string }>(account, 'POST /messages', {
    id: crypto.randomUUID(),
    mailboxId: account.mailboxId,
    subject: 'Your quote',
    bodyHtml: '<p>Here is the quote that we discussed.</p>',
    ...fields,
  });
}

/** Returns the id of the upload. */
export async function uploadPdf({ token }: ConnectedAccount, name: string): Promise<string> {
  const id = crypto.randomUUID();
  const body = new FormData();
  body.set('file', new Blob([Buffer.alloc(PDF_SIZE)], { type: 'application/pdf' }));
  const response = await fetch(`${apiUrl}/api/v1/uploads/${id}?${new URLSearchParams({ name })}`, {
    method: 'PUT',
    headers: { Authorization: `Bearer ${token}` },
    body,
  });
  expect(response.status).toBe(200);
  return id;
}

export function getFirstLink(mail: ParsedMail): string {
  return /href="([^"]+)"/.exec(String(mail.html))![1]!;
}
