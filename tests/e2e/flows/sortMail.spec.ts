import { callApi, deliverMail, listDeliveredMail } from '../support/api';
import { expect, test } from '../support/fixtures';
import { buildHtmlMail, dragRow, getMessagePage, getThreadRow, longPress } from '../support/inbox';
import { type ConnectedAccount, createConnectedAccount } from '../support/mailbox';

let account: ConnectedAccount;

async function listProviderSubjects(folder: string) {
  return (await listDeliveredMail(account.email, folder)).map(({ subject }) => subject).sort();
}

test.beforeEach(async ({ app }) => {
  account = await createConnectedAccount([
    buildHtmlMail({ subject: 'Quote', html: '<p>Le devis est signé.</p>' }),
    buildHtmlMail({ subject: 'Invoice' }),
  ]);
  await app.open(account);
});

test('a swipe to the right archives the thread at the provider', async ({ app }) => {
  const releaseTouch = await dragRow(getThreadRow(app, 'Quote'), 200);
  await releaseTouch();

  await expect(getThreadRow(app, 'Quote')).toBeHidden();
  await expect.poll(() => listProviderSubjects('INBOX')).toEqual(['Invoice']);
});

test('Undo brings a deleted selection back from the trash', async ({ app }) => {
  await longPress(getThreadRow(app, 'Quote'));
  await app.getButton('Select all').click();
  await app.getButton('Delete').click();
  await expect.poll(() => listProviderSubjects('INBOX')).toEqual([]);

  await app.getButton('Undo').click();

  await expect.poll(() => listProviderSubjects('INBOX')).toEqual(['Invoice', 'Quote']);
  await expect(getThreadRow(app, 'Quote')).toBeVisible();
});

test('a thread is deleted forever from the trash', async ({ app, page }) => {
  await deliverMail(account.email, buildHtmlMail({ subject: 'Old offer' }), 'Trash');
  await callApi(account, `POST /mailboxes/${account.mailboxId}/sync`);
  await app.getButton(/change mailbox or folder/).click();
  await page.getByRole('radio', { name: 'Trash' }).click();
  await getThreadRow(app, 'Old offer').click();

  await app.getButton('Delete forever').click();
  await app.getButton('Delete').click();

  await expect(app.getText('Trash is empty')).toBeVisible();
  expect(await listProviderSubjects('Trash')).toEqual([]);
});

test('an action made offline is sent after a restart', async ({ app, page }) => {
  await longPress(getThreadRow(app, 'Quote'));
  await app.setOffline(true);
  await app.getButton('Archive').click();
  await page.reload();
  await expect(getThreadRow(app, 'Invoice')).toBeVisible();
  await expect(getThreadRow(app, 'Quote')).toBeHidden();

  await app.setOffline(false);

  await expect.poll(() => listProviderSubjects('INBOX')).toEqual(['Invoice']);
});

test('an opened thread is readable offline after a restart', async ({ app, page }) => {
  await getThreadRow(app, 'Quote').click();
  await app.getButton('Reply').waitFor();
  await app.setOffline(true);

  await page.goto('/');
  await getThreadRow(app, 'Quote').click();

  await expect(getMessagePage(app).getByText('Le devis est signé.')).toBeVisible();
});

test('search finds a word of the body without its accent', async ({ app }) => {
  await app.getButton('Search').click();

  await app.getField('Search mail').pressSequentially('from:camille SIGNE');

  await expect(getThreadRow(app, 'Quote')).toBeVisible();
  await expect(getThreadRow(app, 'Invoice')).toBeHidden();
});
