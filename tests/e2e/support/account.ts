import { expect } from '@playwright/test';
import { type Account, apiUrl, listDeliveredMail } from './api';

async function submitStoreForm(path: string, fields: Record<string, string>) {
  const response = await fetch(`${apiUrl}/dev/store/${path}`, {
    method: 'POST',
    body: new URLSearchParams(fields),
  });
  expect(response.status).toBe(200);
}

export function setPurchaseOutcome(outcome: 'purchased' | 'pending' | 'cancelled' | 'failed') {
  return submitStoreForm('outcome', { outcome });
}

/** Moves the account to day 15 of its trial and ends its subscription, through the dev console. */
export function expirePlan({ email }: Pick<Account, 'email'>) {
  return submitStoreForm('plan-changes', { email, action: 'Expire the plan' });
}

export async function readLatestCode(address: string): Promise<string> {
  return (await listDeliveredMail(address)).at(-1)!.subject!.slice(0, 6);
}
