import { createAccount, getDemoAccount } from '../support/api';
import { test } from '../support/fixtures';

test('connecting a mailbox', async ({ app, page, t }) => {
  await app.open(await createAccount(), '/connect');
  const otherProvider = app.getText(t('mailboxes:connect.otherProvider'));
  await app.capture('mailboxes-connect', otherProvider);

  await otherProvider.click();
  await app.getField(t('mailboxes:form.address')).fill('alex@icloud.com');
  await app.capture('mailboxes-provider-help', app.getText('imap.mail.me.com'));

  await app.getField(t('mailboxes:form.address')).fill('alex@studio-vela.example');
  await app.getText('127.0.0.1').waitFor();
  await app.getField(t('mailboxes:form.password')).fill('wrong password');
  await app.getButton(t('mailboxes:form.submit')).click();
  await app.capture('mailboxes-login-refused', app.getText(t('mailboxes:steps.failed.auth')));

  await app.getText(t('edit')).click();
  await app.capture('mailboxes-server-fields', app.getText(t('mailboxes:servers.smtp')));

  await page.goto('/oauth/mailbox?error=oauth_admin_consent');
  await app.capture('mailboxes-administrator', app.getText(t('mailboxes:oauth.adminTitle')));
});

test('managing mailboxes', async ({ app, t }) => {
  const account = await getDemoAccount();
  await app.open(account, '/mailboxes');
  await app.capture('mailboxes-list', app.getText(account.email));

  await app.getText(account.email).click();
  await app.capture('mailboxes-detail', app.getField(t('mailboxes:detail.signature')));

  await app.getButton(t('mailboxes:detail.remove')).click();
  await app.capture('mailboxes-remove', app.getText(t('mailboxes:detail.removeTitle')));
});

test('mailbox states', async ({ app, page, t }) => {
  let overrides: object = { status: 'syncing', syncedMessageCount: 1240, totalMessageCount: 8300 };
  await page.route('**/api/v1/mailboxes', async (route) => {
    const response = await route.fetch();
    const [mailbox] = (await response.json()).items;
    await route.fulfill({ response, json: { items: [{ ...mailbox, ...overrides }] } });
  });
  await app.open(await getDemoAccount());
  await app.capture('mailboxes-syncing', app.getText(t('mailboxes:sync.title')));

  overrides = { status: 'auth_error' };
  await page.reload();
  await app.capture('mailboxes-auth-error', app.getButton(t('mailboxes:reconnect')));
  await app.getButton(t('mailboxes:reconnect')).click();
  await app.capture('mailboxes-reconnect', app.getField(t('mailboxes:form.password')));
});
