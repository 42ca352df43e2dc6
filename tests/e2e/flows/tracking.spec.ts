import { apiUrl, callApi, generateAddress, listDeliveredMail } from '../support/api';
import type { AppPage } from '../support/appPage';
import { getEditor, postMessage, waitForOnlyMail } from '../support/compose';
import { expect, test } from '../support/fixtures';
import { createConnectedAccount } from '../support/mailbox';

/** Opens the dev console and returns its card for the mail that `recipient` received. */
async function openRecipientCard(app: AppPage, recipient: string) {
  const devConsole = await app.page.context().newPage();
  await devConsole.goto(`${apiUrl}/dev/`);
  return devConsole.locator('form', { hasText: `To ${recipient}` });
}

/** Repeats the open until the console no longer reports the 5-second window. */
async function openAsRecipient(app: AppPage, recipient: string, buttonName: string) {
  const card = await openRecipientCard(app, recipient);
  await expect(async () => {
    await card.getByRole('button', { name: buttonName, exact: true }).click();
    await expect(card.page().getByRole('status')).toContainText('Opened as', { timeout: 1000 });
  }).toPass();
}

test('acceptance 2: an open from another device appears live and adds 10 points', async ({
  app,
  page,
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
  await waitForOnlyMail(recipient);
  await expect(app.getText('About the score')).toBeVisible();

  await openAsRecipient(app, recipient, 'Open');

  await expect(app.getText('Camille opened your email')).toBeVisible({ timeout: 10_000 });
  await expect(app.getText('Why 10?')).toBeVisible();
});

test('acceptance 3: an open on the sender’s own phone records nothing', async ({ app, page }) => {
  const recipient = generateAddress();
  const account = await createConnectedAccount();
  const { threadId } = await postMessage(account, { to: [recipient] });
  const pixelUrl = /src="([^"]+\.gif)"/.exec(String((await waitForOnlyMail(recipient)).html))![1]!;
  await openAsRecipient(app, recipient, 'Open as a scanner');

  await app.open(account, `/threads/${threadId}`);
  await expect(app.getText('Automatic scan')).toBeVisible();
  await page.request.get(pixelUrl, { headers: { 'X-Device-Id': account.deviceId } });

  // Requests are processed in order, so this later one proves that the sender's was handled.
  await openAsRecipient(app, recipient, 'Open as Apple’s privacy proxy');
  await expect(app.getText('Privacy preload')).toBeVisible();
  expect(await callApi(account, `GET /threads/${threadId}`)).toMatchObject({
    intentScore: 0,
    trackingEvents: [{ classification: 'privacy_proxy' }, { classification: 'automated' }],
  });
});

test('acceptance 4: a reply skips the pending follow-up and nothing is sent', async ({
  app,
  page,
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

  await (
    await openRecipientCard(app, recipient)
  )
    .getByRole('button', { name: 'Reply yes' })
    .click();
  await callApi(account, `POST /mailboxes/${account.mailboxId}/sync`);

  await expect(app.getText('They replied, so nothing was sent')).toBeVisible();
  expect(await listDeliveredMail(recipient)).toHaveLength(1);
});
