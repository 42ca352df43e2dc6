import { type Account, callApi, deliverMail, getDemoAccount } from '../support/api';
import type { AppPage } from '../support/appPage';
import { test } from '../support/fixtures';
import { buildHtmlMail, getMessagePage } from '../support/inbox';
import { createConnectedAccount } from '../support/mailbox';

/** Opens a thread by deep link. It stays unread on the server, for the other screenshots. */
async function openThread(app: AppPage, account: Account, subject: string) {
  const query = new URLSearchParams({ q: `subject:"${subject}"` });
  const { items } = await callApi<{ items: { id: string }[] }>(account, `GET /threads?${query}`);
  await app.stallRequests(/thread-actions\/unread/);
  await app.open(account, `/threads/${items[0]?.id}`);
  await getMessagePage(app).locator('#content').waitFor();
}

test('thread', async ({ app, page, t }) => {
  await openThread(app, await getDemoAccount(), 'Quote for the spring catalogue');
  await app.capture('thread', app.getButton(t('thread:reply')));

  await app.getButton(t('moreActions')).click();
  await app.capture('thread-menu', app.getButton(t('inbox:actions.move')));
  await app.getButton(t('inbox:actions.move')).click();
  await app.capture('thread-move', app.getButton('Accounting'));
  await app.getButton(t('inbox:newFolder.title')).click();
  await app.capture('thread-new-folder', app.getField(t('inbox:newFolder.name')));

  await page.reload();
  await app.getButton(t('thread:details.open')).click();
  await app.capture('thread-message-details', page.getByRole('dialog'));
});

test('thread in the trash', async ({ app, t }) => {
  const account = await createConnectedAccount();
  await deliverMail(account.email, buildHtmlMail({ subject: 'Old offer' }), 'Trash');
  await callApi(account, `POST /mailboxes/${account.mailboxId}/sync`);
  await app.open(account, '/inbox?view=trash');
  await app.getText('Old offer').click();

  await app.getButton(t('inbox:erasure.action')).click();
  await app.capture('thread-erasure', app.getText(t('inbox:erasure.message')));
});

test('attachment', async ({ app, page }) => {
  await openThread(app, await getDemoAccount(), 'Packaging photos');
  const attachment = app.getButton(/^Packaging-options.png/);
  await app.capture('thread-attachment', attachment);

  await app.scrollAndClick(attachment);
  await app.capture('thread-attachment-preview', page.getByLabel('Packaging-options.png'));
});

test('newsletter', async ({ app, t }) => {
  await openThread(app, await getDemoAccount(), 'How to raise your rates');

  await app.capture('thread-newsletter', app.getButton(t('thread:subscription.unsubscribe')));
});

test('long thread', async ({ app, t }) => {
  const mail = {
    subject: 'Re: Proofs for the catalogue',
    headers: ['References: <proofs@lenne.example>', 'Cc: Paul Roy <paul@lenne.example>'],
    html: `<p style="color:#000">Approved. The <a href="https://lenne.example">final files</a> are ready.
      <img src="https://lenne.example/pixel.gif" width="1" height="1"></p>
      <div>On 4 Jan 2027, Alex Vidal wrote:</div><blockquote>Could you check page 12?</blockquote>`,
  };
  const account = await createConnectedAccount(
    Array.from({ length: 12 }, () => buildHtmlMail(mail)),
  );
  await openThread(app, account, 'Proofs');
  await app.capture('thread-long', app.getButton(t('thread:quote.show')));

  await app.scrollAndClick(app.getButton(t('thread:quote.show')).last());
  await app.capture('thread-quote', getMessagePage(app).getByText('page 12'));
});
