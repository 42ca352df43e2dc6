import { createAccount } from '../support/api';
import { expect, test } from '../support/fixtures';

test('Welcome above the keyboard', async ({ app, page, t }) => {
  await page.goto('/');
  await app.getField(t('auth:welcome.emailLabel')).fill('alex');
  await app.showKeyboard();
  await app.getButton(t('auth:welcome.sendCode')).click();

  await expect(app.getButton(t('auth:welcome.sendCode'))).toBeInViewport({ ratio: 1 });
  await app.capture('keyboard-welcome', app.getText(t('validation.email')));
});

test('the last field of a form above the keyboard', async ({ app, t }) => {
  await app.open(await createAccount(), '/calendar');
  await app.getButton(t('calendar:newEvent')).click();
  await app.getField(t('calendar:notes')).focus();
  await app.showKeyboard();

  await expect(app.getText(t('calendar:form.notesHint'))).toBeInViewport();
  await app.capture('keyboard-form', app.getButton(t('save')));
});
