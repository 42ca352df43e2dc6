import { callApi, generateAddress, listDeliveredMail } from '../support/api';
import { getEditor, postMessage, releaseAndWaitForMail, waitForOnlyMail } from '../support/compose';
import { actAsRecipient, openAsRecipient } from '../support/devConsole';
import { expect, test } from '../support/fixtures';
import { createConnectedAccount } from '../support/mailbox';

test('acceptance 2: an open from another device appears live and adds 10 points', async ({
  app,
  page,
  context,
}) => {
  const recipient = generateAddress();
  const account = await createConnectedAccount([
    `From: Camille Morel <${recipient}>\r\nSubject: Catalogue\r\nMessage-ID: <${recipient}>\r\nDate: Mon, 4 Jan 2021 09:00:00 +0000\r\n\r\nHello`,
  ]);
  await app.open(account);
  await app.getText('Catalogue').click();
  await app.getButton('Reply').click();
  await getEditor(page).fill('Here is the quote.');
  await app.getButton('Send').click();
  await releaseAndWaitForMail(account, recipient);
  await expect(app.getText('About the score')).toBeVisible();

  await openAsRecipient(await context.newPage(), recipient, 'Open');

  await expect(app.getText('Camille opened your email')).toBeVisible({ timeout: 10_000 });
  await expect(app.getText('Why 10?')).toBeVisible();
});

test('acceptance 3: an open on the sender’s own phone records nothing', async ({
  app,
  page,
  context,
}) => {
  const recipient = generateAddress();
  const account = await createConnectedAccount();
  const { threadId } = await postMessage(account, { to: [recipient] });
  const pixelUrl = /src="([^"]+\.gif)"/.exec(String((await waitForOnlyMail(recipient)).html))![1]!;
  await openAsRecipient(await context.newPage(), recipient, 'Open as a scanner');

  await app.open(account, `/threads/${threadId}`);
  await expect(app.getText('Automatic scan')).toBeVisible();
  await page.request.get(pixelUrl, { headers: { 'X-Device-Id': account.deviceId } });

  // Requests are processed in order, so this later one proves that the sender's was handled.
  await openAsRecipient(await context.newPage(), recipient, 'Open as Apple’s privacy proxy');
  await expect(app.getText('Privacy preload')).toBeVisible();
  expect(await callApi(account, `GET /threads/${threadId}`)).toMatchObject({
    intentScore: 0,
    trackingEvents: [{ classification: 'privacy_proxy' }, { classification: 'automated' }],
  });
});

test('acceptance 4: a reply skips the pending follow-up and nothing is sent', async ({
  app,
  page,
  context,
}) => {
  const recipient = generateAddress();
  const account = await createConnectedAccount();
  const { threadId } = await postMessage(account, { to: [recipient] });
  await waitForOnlyMail(recipient);
  await app.open(account, `/threads/${threadId}`);
  await app.getButton('Follow up if no reply').click();
  await app.getButton('3 days after my last email').click();
  await app.getButton('Approve').waitFor();
  await page.goto('/today?section=followUps');
  await app.getButton('Approve').waitFor();

  await actAsRecipient(await context.newPage(), recipient, 'Reply yes');
  await callApi(account, `POST /mailboxes/${account.mailboxId}/sync`);

  await expect(app.getText('They replied, so nothing was sent')).toBeVisible();
  expect(await listDeliveredMail(recipient)).toHaveLength(1);
});
