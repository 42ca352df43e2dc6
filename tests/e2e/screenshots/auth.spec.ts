import { generateAddress } from '../support/api';
import { test } from '../support/fixtures';

test('sign-in screens', async ({ app, page, t }) => {
  await page.goto('/');
  await app.capture('auth-welcome', app.getButton(t('auth:welcome.sendCode')));

  await app.setOffline(true);
  await app.getField(t('auth:welcome.emailLabel')).fill(generateAddress());
  await app.getButton(t('auth:welcome.sendCode')).click();
  await app.capture('auth-welcome-offline', app.getButton(t('retry')));

  await app.setOffline(false);
  await app.getButton(t('retry')).click();
  await app.capture('auth-code', app.getField(t('auth:code.label')));

  await app.getField(t('auth:code.label')).fill('000000');
  await app.capture('auth-code-error', app.getText(t('auth:errors.invalid_code')));
});
