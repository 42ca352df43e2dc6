import { expirePlan, readLatestCode, setPurchaseOutcome } from '../support/account';
import { createAccount, generateAddress, getDemoAccount, postDevRoute } from '../support/api';
import { test } from '../support/fixtures';
import { createConnectedAccount } from '../support/mailbox';

test.afterEach(() => setPurchaseOutcome('purchased'));

test('More and its settings', async ({ app, page, t }) => {
  await app.open(await getDemoAccount(), '/more');
  await app.capture(
    'account-more',
    page.getByRole('progressbar', { name: t('billing:plans.trial') }),
  );

  await app.getButton(t('settings:profile.title')).click();
  await app.capture('account-profile', app.getField(t('settings:profile.company')));
  await app.getButton(t('close')).click();

  await app.getText(t('settings:regional.title')).click();
  await app.capture('account-region', app.getText(/^Paris$/));
  await app.getText(/^Paris$/).click();
  await app.capture('account-timezones', app.getText('Abidjan'));
});

test('plans', async ({ app, t }) => {
  await app.open(await createAccount({ trialAgeDays: 5 }), '/plans');
  const subscribeButton = app.getButton(t('billing:subscribe', { plan: 'Pro' }));
  await app.capture('plans-trial', subscribeButton);

  for (const outcome of ['cancelled', 'failed'] as const) {
    await setPurchaseOutcome(outcome);
    await subscribeButton.click();
    await app.capture(`plans-${outcome}`, app.getText(t(`billing:outcomes.${outcome}`)));
  }
  await app.getText(t('billing:compareFootnote')).scrollIntoViewIfNeeded();
  await app.capture('plans-comparison', app.getText(t('billing:compareFootnote')));

  await setPurchaseOutcome('purchased');
  await subscribeButton.click();
  await app.getButton(t('billing:manage.app_store')).scrollIntoViewIfNeeded();
  await app.capture('plans-subscribed', app.getButton(t('billing:manage.app_store')));
});

test('upgrade prompt', async ({ app, t }) => {
  const account = await createConnectedAccount();
  await expirePlan(account);
  await app.open(account, '/compose');
  await app.getButton(t('compose:send.action')).click();
  await app.capture('plans-prompt', app.getButton(t('billing:seePlans')));
  await app.getButton(t('billing:seePlans')).click();
  await app.capture('plans-prompt-tiers', app.getButton(t('billing:restore')));
});

test('notification offer', async ({ app, page, t }) => {
  await page.addInitScript(() => localStorage.removeItem('storage:notificationOffer'));
  await app.open(await getDemoAccount(), '/today');
  await app.capture('account-notification-offer', app.getButton(t('settings:notNow')));
});

test('notifications', async ({ app, page, t }) => {
  await page.addInitScript(() => localStorage.setItem('pushPermission', 'denied'));
  await app.open(await createAccount(), '/settings/notifications');
  await app.capture('account-notifications', app.getButton(t('notifications:permission.allow')));
  await app.getButton(t('notifications:permission.allow')).click();
  await app.capture(
    'account-notifications-denied',
    app.getText(t('notifications:permission.denied')),
  );
  await app.getText(t('notifications:quietHours.toggle')).click();
  await app.getText(t('notifications:quietHours.footnote')).scrollIntoViewIfNeeded();
  await app.capture('account-quiet-hours', app.getText('21:00'));
});

test('passkeys and devices', async ({ app, page, t }) => {
  const email = generateAddress();
  await page.goto('/');
  await app.getButton(t('auth:welcome.passkey')).click();
  await app.capture('account-passkey-missing', app.getText(t('auth:errors.invalid_passkey')));

  await app.getField(t('auth:welcome.emailLabel')).fill(email);
  await app.getButton(t('auth:welcome.sendCode')).click();
  await app.getField(t('auth:code.label')).waitFor();
  await app.getField(t('auth:code.label')).fill(await readLatestCode(email));
  await app.capture('account-passkey-offer', app.getButton(t('auth:passkeys.add')));

  await app.getButton(t('auth:passkeys.add')).click();
  await app.getText(t('auth:passkeys.added')).waitFor();
  await postDevRoute('/sessions', { email });
  await page.goto('/settings/security');
  await app.capture(
    'account-security',
    app.getButton(t('auth:passkeys.remove', { name: 'Browser preview' })),
  );
});

test('privacy, export and deletion', async ({ app, t }) => {
  await app.open(await getDemoAccount(), '/settings/privacy');
  await app.capture('privacy', app.getButton(t('privacy:export.start')));

  await app.open(await createAccount(), '/settings/privacy');
  await app.getButton(t('privacy:export.start')).click();
  await app.capture('privacy-export-building', app.getText(t('privacy:export.building')));
  await app.getButton(t('privacy:export.restart')).scrollIntoViewIfNeeded();
  await app.capture('privacy-export-ready', app.getButton(t('privacy:export.share')));

  await app.getButton(t('privacy:deletion.title')).click();
  await app.capture('privacy-deletion', app.getButton(t('privacy:deletion.sendCode')));
  await app.getButton(t('privacy:deletion.sendCode')).click();
  await app.capture('privacy-deletion-code', app.getField(t('auth:code.label')));
});

test('crash screen', async ({ app, page, t }) => {
  await page.route(/privacy-summary/, (route) => route.fulfill({ json: {} }));
  await app.open(await createAccount(), '/settings/privacy');
  await app.capture('account-crash', app.getButton(t('settings:crash.restart')));
});

test('More after the trial and offline', async ({ app, t }) => {
  await app.open(await createAccount({ trialAgeDays: 15 }), '/more');
  await app.capture('account-more-expired', app.getText(t('billing:status.expired')));
  await app.setOffline(true);
  await app.capture('account-more-offline', app.getText(t('offline.banner')));
});
