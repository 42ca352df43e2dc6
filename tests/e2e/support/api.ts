import { simpleParser, type ParsedMail } from 'mailparser';
import { loadDevConfig } from '../../../dev/config';

export const { apiUrl } = loadDevConfig(true);

const DEMO_EMAIL = 'alex@studio-vela.example';

export interface Account {
  token: string;
  userId: string;
  email: string;
  deviceId: string;
}

export interface NewAccount extends Account {
  mailboxRequest: Record<string, string | number>;
}

async function requestJson<Result>(path: string, init: RequestInit = {}): Promise<Result> {
  const response = await fetch(apiUrl + path, init);
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${path} returned HTTP status ${response.status}: ${text}`);
  }
  return JSON.parse(text || 'null');
}

/** Calls `route`, such as `GET /threads`, under `/api/v1` as `account`. */
export function callApi<Result>(account: Account, route: string, body?: unknown): Promise<Result> {
  const [method, path] = route.split(' ');
  const headers = { Authorization: `Bearer ${account.token}`, 'Content-Type': 'application/json' };
  return requestJson(`/api/v1${path}`, { method, headers, body: JSON.stringify(body) });
}

export function postDevRoute<Result>(path: string, body: unknown = {}): Promise<Result> {
  const headers = { 'Content-Type': 'application/json' };
  return requestJson(`/dev${path}`, { method: 'POST', headers, body: JSON.stringify(body) });
}

export function createAccount(options: { trialAgeDays?: number } = {}): Promise<NewAccount> {
  return postDevRoute('/users', options);
}

export function getDemoAccount(): Promise<Account> {
  return postDevRoute('/sessions', { email: DEMO_EMAIL });
}

export function generateAddress(): string {
  return `person-${crypto.randomUUID().slice(0, 8)}@client.example`;
}

export async function deliverMail(
  address: string,
  rawMessage: string,
  folder = 'INBOX',
): Promise<void> {
  await requestJson(`/dev/mail?${new URLSearchParams({ address, folder })}`, {
    method: 'POST',
    body: rawMessage,
  });
}

export async function listDeliveredMail(address: string, folder = 'INBOX'): Promise<ParsedMail[]> {
  const { items } = await requestJson<{ items: { raw: string }[] }>(
    `/dev/mail?${new URLSearchParams({ address, folder })}`,
  );
  return Promise.all(items.map(({ raw }) => simpleParser(raw)));
}
