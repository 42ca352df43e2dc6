import { execFileSync } from 'node:child_process';
import { expirePlan, readLatestCode } from '../support/account';
import {
  type Account,
  callApi,
  createAccount,
  deliverMail,
  generateAddress,
  postDevRoute,
} from '../support/api';
import { getEditor, releaseAndWaitForMail } from '../support/compose';
import { expect, test } from '../support/fixtures';
import { buildHtmlMail } from '../support/inbox';
import { createConnectedAccount } from '../support/mailbox';

test('on day 15 mail stays readable, with no upgrade prompt', async ({ app, page }) => {
  const account = await createConnectedAccount([buildHtmlMail({ subject: 'Spring catalogue' })]);
  await expirePlan(account);
  await app.open(account, '/inbox');
  const markedAsRead = page.waitForResponse(/thread-actions\/unread/);

  await app.getText('Spring catalogue').click();

  expect((await markedAsRead).ok()).toBe(true);
  await expect(app.getButton('Reply')).toBeVisible();
  await expect(app.getButton('See plans')).toBeHidden();
});

test('on day 15 a tracked send opens the prompt, and a purchase unlocks it', async ({
  app,
  page,
}) => {
  const account = await createConnectedAccount();
  const recipient = generateAddress();
  await expirePlan(account);
  await app.open(account, '/compose');
  await app.getField('To').fill(recipient);
  await app.getField('Subject').fill('Schedule');
  await getEditor(page).pressSequentially('See you on Monday');

  await app.getButton('Send').click();
  await app.getButton('See plans').click();
  await app.getButton('Subscribe to Pro').click();
  await expect(app.getText('You’re on Pro')).toBeVisible();
  await app.getButton('Send').click();

  const mail = await releaseAndWaitForMail(account, recipient);
  expect(mail.text).toContain('See you on Monday');
  expect(mail.html).toContain('/t/o/');
});

test('a new user adds the offered passkey and signs in with it', async ({ app, page }) => {
  const email = generateAddress();
  await page.goto('/');
  await app.getField('Email address').fill(email);
  await app.getButton('Email me a code').click();
  await app.getField('6-digit code').waitFor();
  await app.getField('6-digit code').fill(await readLatestCode(email));
  await app.getButton('Add a passkey').click();
  await app.getText('Passkey added').waitFor();
  await page.goto('/more');
  await app.getButton('Sign out').click();

  await app.getButton('Sign in with a passkey').click();

  await page.getByRole('tab', { name: 'More' }).click();
  await expect(app.getText(email)).toBeVisible();
});

test('signing out another device ends its token', async ({ app }) => {
  const account = await createAccount();
  const otherDevice = await postDevRoute<Account>('/sessions', { email: account.email });
  await app.open(account, '/settings/security');

  await app.getButton('Sign out Test device').click();
  await app.getButton('Sign out').click();

  await expect(app.getButton('Sign out Test device')).toBeHidden();
  await expect(callApi(otherDevice, 'GET /user')).rejects.toThrow('401');
});

test('new mail notifies, and a tap opens its thread', async ({ app, page }) => {
  const account = await createConnectedAccount();
  await app.open(account, '/settings/notifications');
  await app.getButton('Turn on').click();

  await deliverMail(account.email, buildHtmlMail({ subject: 'Revised budget' }));
  await callApi(account, `POST /mailboxes/${account.mailboxId}/sync`);
  await app.getButton('Open').click();

  await expect(page.getByRole('heading', { name: 'Revised budget' })).toBeVisible();
});

test('an export opens in a standard ZIP tool', async ({ app, page }) => {
  await app.open(
    await createConnectedAccount([buildHtmlMail({ subject: 'Quote' })]),
    '/settings/privacy',
  );
  await app.getButton('Export my data').click();
  const download = page.waitForEvent('download');

  await app.getButton('Save or share').click();

  const path = await (await download).path();
  const listing = execFileSync('python3', ['-m', 'zipfile', '--list', path], { encoding: 'utf8' });
  expect(listing).toMatch(/contacts\.csv.*\.mbox/s);
});

test('deleting the account with a fresh code ends its access', async ({ app }) => {
  const account = await createAccount();
  await app.open(account, '/settings/privacy/deletion');
  await app.getButton('Email me a confirmation code').click();
  await app.getField('6-digit code').waitFor();
  await app.getField('6-digit code').fill(await readLatestCode(account.email));

  await app.getButton('Delete for good').click();

  await expect(app.getText('Your account is deleted')).toBeVisible();
  await expect(callApi(account, 'GET /user')).rejects.toThrow('401');
});
