import { expect } from '@playwright/test';
import { type Account, callApi, createAccount, deliverMail, type NewAccount } from './api';

export interface ConnectedAccount extends NewAccount {
  mailboxId: string;
}

export async function listMailboxes(account: Account) {
  return (await callApi<{ items: { id: string; status: string }[] }>(account, 'GET /mailboxes'))
    .items;
}

/** Creates a user whose mailbox holds `rawMessages` and has finished its initial sync. */
export async function createConnectedAccount(
  rawMessages: string[] = [],
): Promise<ConnectedAccount> {
  const account = await createAccount();
  for (const rawMessage of rawMessages) {
    await deliverMail(account.email, rawMessage);
  }
  const mailbox = await callApi<{ id: string }>(account, 'POST /mailboxes', account.mailboxRequest);
  await expect.poll(async () => (await listMailboxes(account))[0]?.status).toBe('ok');
  return { ...account, mailboxId: mailbox.id };
}
