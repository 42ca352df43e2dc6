import {
  type Account,
  callApi,
  createAccount,
  generateAddress,
  getDemoAccount,
} from '../support/api';
import {
  attachPdf,
  getEditor,
  getFirstLink,
  postMessage,
  waitForOnlyMail,
} from '../support/compose';
import { test } from '../support/fixtures';
import { createConnectedAccount } from '../support/mailbox';

async function findThreadId(account: Account, subject: string) {
  const query = new URLSearchParams({ q: `subject:"${subject}"` });
  return (await callApi<{ items: { id: string }[] }>(account, `GET /threads?${query}`)).items[0]!
    .id;
}

test('compose', async ({ app, page, t }) => {
  const account = await getDemoAccount();
  await app.open(account, `/compose?threadId=${await findThreadId(account, 'spring catalogue')}`);
  await getEditor(page).pressSequentially('Great news! 1 February works for me.');
  await attachPdf(app.getButton(t('compose:attachments.add')), 'Schedule.pdf');
  await app.capture('compose-reply', app.getText('Schedule.pdf'));

  await page.getByRole('switch', { name: t('secureMessages:toggle') }).click();
  await app.capture('compose-pin', app.getButton(t('secureMessages:pin.confirm')));
  await app.getButton(t('secureMessages:pin.confirm')).click();
  await app.capture('compose-encrypted', app.getText(t('secureMessages:pin.row')));

  await app.getButton(t('moreActions')).click();
  await app.getButton(t('compose:sendLater.title')).click();
  await app.capture('compose-send-later', app.getText(t('compose:sendLater.custom')));

  await page.goto('/compose');
  await app.capture('compose-new', getEditor(page));
  await app.getField(t('compose:fields.to')).fill('ma');
  await app.capture('compose-suggestions', app.getButton(/@.*\.example$/));
  await app.getButton(t('compose:fields.showCopies')).click();
  await app.getButton(t('compose:send.action')).click();
  await app.setOffline(true);
  await app.capture('compose-invalid-offline', app.getText(t('compose:recipients.invalid')));
  await app.setOffline(false);

  await page.goto('/drafts');
  await app.capture('compose-drafts', app.getText('A lighter option'));
  await page.goto('/templates');
  await app.capture('compose-templates', app.getText('Send a quote'));
  await app.getText('Send a quote').click();
  await app.capture('compose-template-editor', app.getButton(t('save')));
});

test('compose tools', async ({ app, page, t }) => {
  await app.open(await getDemoAccount(), '/compose?to=camille@lenne.example');
  await page.getByRole('switch', { name: t('followUps:rule.title') }).click();
  await app.getText(t('followUps:rule.delayLabel')).click();
  await app.capture('compose-follow-up-delay', page.getByRole('dialog'));
  await page.getByRole('radio').last().click();

  await app.getButton(t('compose:templates.insert')).click();
  await app.capture('compose-template-picker', app.getButton(/^Send a quote/));
  await app.getButton(/^Send a quote/).click();

  const formattingButton = app.getButton(t('compose:editor.formatting'));
  if (await formattingButton.isVisible()) {
    await formattingButton.click();
  }
  await app.capture('compose-formatting', app.getButton(t('compose:link.title')));
  await app.getButton(t('compose:link.title')).click();
  await app.capture('compose-link', app.getField(t('compose:link.url')));
});

test('empty states', async ({ app, page, t }) => {
  await app.open(await createAccount(), '/compose');
  await app.capture('compose-no-mailbox', app.getText(t('compose:noMailbox.title')));
  for (const name of ['drafts', 'outbox', 'templates']) {
    await page.goto(`/${name}`);
    await app.capture(`compose-${name}-empty`, app.getText(t(`compose:${name}.emptyTitle`)));
  }
});

test('outbox', async ({ app, page, t }) => {
  const account = await createConnectedAccount();
  const sendAt = new Date(Date.now() + 24 * 60 * 60 * 1000);
  await postMessage(account, { to: ['yanis@client.example'], sendAt });
  await postMessage(account, { to: ['paul@client.example', 'unknown@client.example'] });
  await postMessage(account, { to: ['unknown@client.example'] });
  const { threadId } = await postMessage(account, { to: ['dropped@client.example'] });
  const unconfirmedTag = app.getText(t('compose:outbox.statuses.unconfirmed'));

  await app.open(account, '/outbox');
  await app.capture('outbox-list', unconfirmedTag);
  await page.goto(`/threads/${threadId}`);
  await app.capture('outbox-thread', unconfirmedTag);
  await page.goto('/');
  await app.capture('outbox-inbox', unconfirmedTag);
});

test('encrypted mail', async ({ app, page, t }) => {
  const demoAccount = await getDemoAccount();
  await app.open(demoAccount, `/threads/${await findThreadId(demoAccount, 'bank details')}`);
  await page.frameLocator('iframe').getByText('Here are my bank details').waitFor();
  await app.capture('secure-thread', app.getButton(t('secureMessages:revoke.action')));

  const recipient = generateAddress();
  await postMessage(await createConnectedAccount(), { to: [recipient], pin: '482913' });
  const link = getFirstLink(await waitForOnlyMail(recipient));
  async function submitPin(pin: string) {
    await page.goto(link);
    await page.getByRole('textbox').fill(pin);
    await page.getByRole('button').click();
  }
  await submitPin('000000');
  await app.capture('secure-page-pin', page.getByRole('alert'));
  await submitPin('482913');
  await app.capture('secure-page-message', page.getByRole('article'));
  for (let attemptIndex = 0; attemptIndex < 4; attemptIndex++) {
    await submitPin('000000');
  }
  await app.capture('secure-page-locked', page.locator('.lock-badge-closed'));
});
