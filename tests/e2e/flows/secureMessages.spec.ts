import type { Page } from '@playwright/test';
import { generateAddress, listDeliveredMail } from '../support/api';
import {
  getEditor,
  getFirstLink,
  postMessage,
  releaseAndWaitForMail,
  waitForOnlyMail,
} from '../support/compose';
import { expect, test } from '../support/fixtures';
import { createConnectedAccount } from '../support/mailbox';

const PIN = '482913';
const SECRET_TEXT = 'The door code is B7741';

async function submitPin(recipientPage: Page, pin: string) {
  await recipientPage.getByLabel('6-digit PIN').fill(pin);
  await recipientPage.getByRole('button', { name: 'Open the message' }).click();
}

test('acceptance 6: five wrong PINs lock a message against the correct one', async ({
  app,
  page,
  context,
}) => {
  const recipient = generateAddress();
  const account = await createConnectedAccount();
  await app.open(account, `/compose?to=${recipient}&subject=Access`);
  await getEditor(page).pressSequentially(SECRET_TEXT);
  await page.getByRole('switch', { name: 'Encrypt with a PIN' }).click();
  await app.getField('6-digit PIN').fill(PIN);
  await app.getButton('Use this PIN').click();
  await app.getButton('Send').click();
  const mail = await releaseAndWaitForMail(account, recipient);
  expect(mail.html).not.toContain(SECRET_TEXT);
  const [firstTab, secondTab] = [await context.newPage(), await context.newPage()];
  await firstTab.goto(getFirstLink(mail));
  await secondTab.goto(getFirstLink(mail));

  for (const attemptCount of [5, 4, 3, 2, 1]) {
    await expect(firstTab.getByText(`${attemptCount} attempt`)).toBeVisible();
    await submitPin(firstTab, '000000');
  }
  await expect(firstTab.getByRole('heading')).toHaveText('This message is locked');
  await submitPin(secondTab, PIN);

  await expect(secondTab.getByRole('heading')).toHaveText('This message is locked');
  await app.getText(/^Access$/).click();
  await expect(app.getText(/^Locked$/)).toBeVisible();
});

test('a revoked message opens once sent again with a new PIN', async ({ app, context }) => {
  const recipient = generateAddress();
  const account = await createConnectedAccount();
  const { threadId } = await postMessage(account, {
    to: [recipient],
    bodyHtml: SECRET_TEXT,
    pin: PIN,
  });
  await waitForOnlyMail(recipient);
  await app.open(account, `/threads/${threadId}`);
  await app.getButton('Revoke access').click();
  await app.getButton('Revoke').click();
  await expect(app.getText(/^Revoked$/)).toBeVisible();

  await app.getButton('Send again').click();
  const newPin = await app.getField('6-digit PIN').inputValue();
  await app.getButton('Send with this PIN').click();
  await expect.poll(() => listDeliveredMail(recipient)).toHaveLength(2);
  const recipientPage = await context.newPage();
  await recipientPage.goto(getFirstLink((await listDeliveredMail(recipient))[1]!));
  await submitPin(recipientPage, newPin);

  await expect(recipientPage.getByText(SECRET_TEXT)).toBeVisible();
  await expect(app.getText(/^Opened$/)).toBeVisible();
});
