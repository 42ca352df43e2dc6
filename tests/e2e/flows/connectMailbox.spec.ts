import { apiUrl, createAccount, deliverMail, generateAddress } from '../support/api';
import type { AppPage } from '../support/appPage';
import { expect, test } from '../support/fixtures';
import { listMailboxes } from '../support/mailbox';
import { grantAccess } from '../support/oauth';

const RAW_MESSAGE =
  'From: Camille <camille@lenne.example>\r\nSubject: Spring catalogue\r\n\r\nHello';

async function submitImapForm(app: AppPage, address: string, password: string) {
  await app.getButton(/Another provider/).click();
  await app.getField('Email address').fill(address);
  await app.getField('Password').fill(password);
  await app.getButton('Connect').click();
}

test('acceptance 1: a wrong password fails at the login step and saves no mailbox', async ({
  app,
}) => {
  const account = await createAccount();
  await app.open(account, '/connect');

  await submitImapForm(app, account.email, 'wrong password');

  await expect(app.getText('Login refused')).toBeVisible();
  expect(await listMailboxes(account)).toEqual([]);
});

test('a new user signs in with the dev console’s code, connects and sees their mail', async ({
  app,
  page,
  context,
}) => {
  const email = generateAddress();
  await deliverMail(email, RAW_MESSAGE);
  await page.goto('/');
  await app.getField('Email address').fill(email);
  await app.getButton('Email me a code').click();
  await app.getField('6-digit code').waitFor();
  const devConsole = await context.newPage();
  await devConsole.goto(`${apiUrl}/dev/`);
  await app
    .getField('6-digit code')
    .fill(await devConsole.getByText(email).locator('code').innerText());
  await app.getButton('Not now').click();

  await submitImapForm(app, email, 'password');

  await expect(app.getText('Spring catalogue')).toBeVisible();
});

test('a Google account connects through the consent page and the deep link', async ({ app }) => {
  const account = await createAccount();
  await deliverMail(account.email, RAW_MESSAGE);
  await app.open(account, '/connect');

  const consentPage = await grantAccess(app.getButton(/Gmail/), account.email);

  await expect(consentPage.getByText('Spring catalogue')).toBeVisible();
});
