import { expirePlan } from '../support/account';
import { callApi } from '../support/api';
import type { AppPage } from '../support/appPage';
import { getEditor } from '../support/compose';
import { expect, test } from '../support/fixtures';
import { buildHtmlMail, getMessagePage, getThreadRow } from '../support/inbox';
import { createConnectedAccount } from '../support/mailbox';

const SUBJECT = 'Spring catalogue';
const ENGLISH_TEXT = 'Thank you, this looks good to us. Could we have a call this week?';

function createAccountWithMail() {
  return createConnectedAccount([buildHtmlMail({ subject: SUBJECT, html: ENGLISH_TEXT })]);
}

async function openThread(app: AppPage) {
  await app.open(await createAccountWithMail());
  await getThreadRow(app, SUBJECT).click();
}

test('acceptance 10: after the trial, the AI draft button opens the upgrade prompt and the inbox stays readable', async ({
  app,
  t,
}) => {
  const account = await createAccountWithMail();
  await expirePlan(account);
  await app.open(account);
  await getThreadRow(app, SUBJECT).click();

  await app.getButton('Draft with AI').click();

  await expect(app.page.getByRole('dialog')).toContainText(t('billing:prompt.expired.title'));
  await app.getButton('Not now').click();
  await expect(getMessagePage(app).getByText(ENGLISH_TEXT)).toBeVisible();
  await app.getButton('Back').click();
  await expect(getThreadRow(app, SUBJECT)).toBeVisible();
});

test('acceptance 12: an English thread is translated to German and the original is kept', async ({
  app,
}) => {
  await openThread(app);

  await app.getButton('Translate').click();
  await app.page.getByRole('radio', { name: 'German' }).click();

  await expect(app.getText('Könnten wir diese Woche telefonieren?')).toBeVisible();
  await app.getButton('Show original').click();
  await expect(getMessagePage(app).getByText(ENGLISH_TEXT)).toBeVisible();
});

test('a suggested draft replaces the typed text until Undo', async ({ app, page }) => {
  await openThread(app);
  await app.getButton('Reply').click();
  await getEditor(page).pressSequentially('Yes for Friday');
  await app.getButton('Draft with AI').click();

  await app.getButton('Use this draft').click();
  await expect(getEditor(page)).toContainText('Friday works for me.');

  await app.getButton('Undo').click();
  await expect(getEditor(page)).toHaveText('Yes for Friday');
});

test('the chat cites a thread and moves a deal only after confirmation', async ({ app }) => {
  const account = await createAccountWithMail();
  const deal = await callApi<{ id: string }>(account, 'POST /deals', { title: SUBJECT });
  const getDeal = () => callApi(account, `GET /deals/${deal.id}`);
  await app.open(account);
  await app.getButton('Ask Courlis').click();
  await app.getField('Ask about your mail').fill('Where is the catalogue?');
  await app.getButton('Ask').click();
  await app.getText('Move “Spring catalogue” to Won').waitFor();
  expect(await getDeal()).toMatchObject({ stage: 'new' });

  await app.getButton('Confirm').click();

  await expect.poll(getDeal).toMatchObject({ stage: 'won' });
  await app.getButton(/Spring catalogue.*Email/).click();
  await expect(getMessagePage(app).getByText(ENGLISH_TEXT)).toBeVisible();
});
