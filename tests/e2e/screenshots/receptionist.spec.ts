import { createAccount, getDemoAccount } from '../support/api';
import { test } from '../support/fixtures';

test('call log', async ({ app, t }) => {
  await app.open(await getDemoAccount(), '/receptionist');
  await app.getButton(t('receptionist:voicemail.play')).click();
  await app.capture('receptionist', app.getText(/^0:02$/));
  await app.getButton(/Léa Fournier/).click();
  await app.capture('receptionist-voicemail', app.getText(t('receptionist:calls.transcript')));
  await app.getButton(t('back')).click();
  await app.getButton(/Paul Dumas/).click();
  await app.capture('receptionist-booking', app.getText(t('receptionist:calls.transcript')));
});

test('receptionist settings', async ({ app, t }) => {
  await app.open(await getDemoAccount(), '/receptionist');
  await app.getText(t('receptionist:number.title')).click();
  await app.capture('receptionist-forwarding', app.getText(t('receptionist:forwarding.title')));
  await app.getButton(t('back')).click();
  await app.getText(t('receptionist:greeting.title')).click();
  await app.capture('receptionist-greeting', app.getText(t('receptionist:greeting.disclosure')));
  await app.getButton(t('close')).click();
  await app.getText(t('receptionist:transfers.title')).click();
  await app.capture('receptionist-transfers', app.getText(t('receptionist:transfers.footnote')));
  await app.getButton(t('receptionist:transfers.add')).click();
  await app.capture('receptionist-transfer-rule', app.getButton(t('save')));
});

test('first use of the receptionist', async ({ app, t }) => {
  await app.open(await createAccount(), '/receptionist');
  await app.capture('receptionist-new', app.getButton(t('receptionist:number.choose')));
  await app.getButton(t('receptionist:number.choose')).click();
  await app.capture('receptionist-numbers', app.getButton(/^\+33/));
  await app.getButton(t('back')).click();
  await app.getText(t('receptionist:transfers.title')).click();
  await app.capture(
    'receptionist-transfers-empty',
    app.getText(t('receptionist:transfers.emptyTitle')),
  );
  await app.getButton(t('back')).click();
  await app.getButton(t('receptionist:trial.open')).click();
  await app
    .getField(t('receptionist:trial.placeholder'))
    .fill(app.language === 'fr' ? 'Jeudi matin' : 'Thursday morning');
  await app.getButton(t('receptionist:trial.send')).click();
  await app.capture('receptionist-trial', app.getText(/I can offer|proposer/));
});

test('locked receptionist', async ({ app, t }) => {
  await app.open(await createAccount({ trialAgeDays: 15 }), '/receptionist');
  await app.capture('receptionist-locked', app.getButton(t('billing:seePlans')));
});

test('unavailable receptionist', async ({ app, page, t }) => {
  await page.route(/v1\/receptionist$/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), isAvailable: false } });
  });
  await app.open(await createAccount(), '/receptionist');
  await app.capture('receptionist-unavailable', app.getText(t('receptionist:unavailable.title')));
});
