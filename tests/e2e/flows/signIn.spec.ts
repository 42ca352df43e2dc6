import { callApi, createAccount, listDeliveredMail } from '../support/api';
import { expect, test } from '../support/fixtures';

test('a returning user signs in with the emailed code', async ({ app, page }) => {
  const { email } = await createAccount();
  await page.goto('/');
  await app.getField('Email address').fill(email);
  await app.getButton('Email me a code').click();
  await app.getField('6-digit code').waitFor();
  const [codeMail] = await listDeliveredMail(email);

  await app.getField('6-digit code').fill(codeMail!.subject!.slice(0, 6));

  await expect(page.getByRole('tablist')).toBeVisible();
});

test('signing out revokes the token', async ({ app }) => {
  const account = await createAccount();
  await app.open(account, '/more');

  await app.getButton('Sign out').click();

  await expect(app.getButton('Email me a code')).toBeVisible();
  await expect(() => expect(callApi(account, 'GET /user')).rejects.toThrow('401')).toPass();
});
