/** One account from sign-up to deletion. It navigates by taps only, so a stale screen fails it. */

import { expirePlan, readLatestCode } from '../support/account';
import {
  type Account,
  deliverMail,
  generateAddress,
  listDeliveredMail,
  postDevRoute,
} from '../support/api';
import type { AppPage } from '../support/appPage';
import { fillBookingForm } from '../support/booking';
import { attachPdf, getEditor, getFirstLink, releaseAndWaitForMail } from '../support/compose';
import { chooseContactFile } from '../support/crm';
import {
  actAsRecipient,
  BOOKING_CALL_TEXTS,
  openAsRecipient,
  placeCall,
} from '../support/devConsole';
import { expect, test } from '../support/fixtures';
import { buildHtmlMail, getThreadRow } from '../support/inbox';
import { fillPostalAddress } from '../support/letters';

const QUOTE_SUBJECT = 'Catalogue quote';
const PIN = '482913';

function openTab(app: AppPage, name: string) {
  return app.page.getByRole('tab', { name }).click();
}

function toggleSwitch(app: AppPage, name: string) {
  return app.page.getByRole('switch', { name }).click();
}

test('a salesperson goes from sign-up to a won deal, then leaves', async ({
  app,
  page,
  clientPage,
}) => {
  // Sixteen steps leave little margin under the default timeout on a busy machine.
  test.slow();
  const email = generateAddress();
  const clientAddress = generateAddress();

  await test.step('sign up and connect a mailbox', async () => {
    await deliverMail(email, buildHtmlMail({ subject: 'Lunch on Friday' }));
    await page.goto('/');
    await app.getField('Email address').fill(email);
    await app.getButton('Email me a code').click();
    await app.getField('6-digit code').waitFor();
    await app.getField('6-digit code').fill(await readLatestCode(email));
    await app.getButton('Not now').click();
    await app.getButton(/Another provider/).click();
    await app.getField('Password').fill('password');
    await app.getButton('Connect').click();
    await expect(getThreadRow(app, 'Lunch on Friday')).toBeVisible();
  });

  await test.step('add a name', async () => {
    await app.getButton('Add name').click();
    await app.getField('Name').fill('Alex Vidal');
    await app.getButton('Save').click();
    await expect(getThreadRow(app, 'Lunch on Friday')).toBeVisible();
    await expect(app.getButton('Add name')).toBeHidden();
  });

  await test.step('import contacts', async () => {
    await openTab(app, 'Pipeline');
    await app.getButton('Contacts').click();
    await app.getButton('Import contacts').click();
    await chooseContactFile(app, 'Choose a file', `Name,Email\nNora Petit,${clientAddress}\n`);
    await app.getButton('Import 1 contact').click();
    await app.getButton('Done').click();
    await expect(app.getButton(/Nora Petit/)).toBeVisible();
  });

  await test.step('send a quote as a tracked link', async () => {
    await openTab(app, 'Inbox');
    await app.getButton('New message').click();
    await app.getField('To').fill('nora');
    await app.getButton(/^Nora Petit person/).click();
    await app.getField('Subject').fill(QUOTE_SUBJECT);
    await getEditor(page).fill('Here is the quote.');
    await attachPdf(app.getButton('Attach a file'), 'Quote.pdf');
    await app.getButton(/tracked link/i).click();
    await toggleSwitch(app, 'Follow up if no reply');
    await app.getButton(/^Follow up after/).click();
    await page.getByRole('radio', { name: '7 days' }).click();
    await app.getButton('Send').click();
    await expect(getThreadRow(app, QUOTE_SUBJECT)).toContainText('Nora Petit');
  });

  await test.step('add the thread to the pipeline', async () => {
    await getThreadRow(app, QUOTE_SUBJECT).click();
    await app.getButton('More actions').click();
    await app.getButton('Add to pipeline').click();
    await app.getField('Value').fill('8400');
    await app.getButton('Save').click();
    await expect(app.getButton(/€8,400/)).toBeVisible();
  });

  await test.step('see the quote viewed', async () => {
    const session = await postDevRoute<Account>('/sessions', { email });
    const quoteMail = await releaseAndWaitForMail(session, clientAddress);
    expect(quoteMail.from?.text).toContain('Alex Vidal');
    await openAsRecipient(clientPage, clientAddress, 'Open');
    await clientPage.goto(getFirstLink(quoteMail));
    await expect(app.getText('Nora viewed Quote.pdf')).toBeVisible();
    await app.getButton('Back').click();
    await expect(getThreadRow(app, QUOTE_SUBJECT)).toContainText('File viewed');
  });

  await test.step('approve the follow-up, which a reply then skips', async () => {
    await openTab(app, 'Today');
    await app.getButton(/^Follow-ups/).click();
    await app.getButton('Approve').click();
    await expect(app.getText('unless they reply')).toBeVisible();
    await actAsRecipient(clientPage, clientAddress, 'Reply yes');
    await expect(app.getText('They replied, so nothing was sent')).toBeVisible();
    await app.getButton(/^Briefing/).click();
    await expect(app.getButton('1 Hot lead')).toBeVisible();
    await expect(app.getText('Waiting for your reply')).toBeInViewport();
  });

  await test.step('take a booking', async () => {
    await openTab(app, 'Calendar');
    await app.getButton('Booking page').click();
    await toggleSwitch(app, 'Take bookings');
    await app.getButton('Copy the link').click();
    await clientPage.goto(await page.evaluate(() => navigator.clipboard.readText()));
    await fillBookingForm(clientPage, 'Paul Roy');
    await clientPage.getByRole('button', { name: /^Book / }).click();
    await expect(clientPage.getByRole('heading')).toHaveText('You’re booked');
    await app.getButton('Back').click();
  });

  await test.step('take a call', async () => {
    await openTab(app, 'More');
    await app.getButton(/^Receptionist/).click();
    await app.getButton('Choose a number').click();
    await app.getButton(/^\+33/).first().click();
    await app.getText('Forward your mobile').waitFor();
    await app.getButton('Back').click();
    await placeCall(clientPage, email, BOOKING_CALL_TEXTS);
    await expect(app.getButton(/Léa Fournier/)).toBeVisible();
    await app.getButton('Back').click();
  });

  await test.step('win the deal', async () => {
    await openTab(app, 'Pipeline');
    await expect(app.getButton(/Paul Roy/)).toBeVisible();
    await expect(app.getButton(/Léa Fournier/)).toBeVisible();
    await app.getButton('Deals').click();
    await app.getButton(new RegExp(QUOTE_SUBJECT)).click();
    await app.getButton('Move to').click();
    await page.getByRole('radio', { name: 'Won' }).click();
    await expect(app.getText(/^Closed /)).toBeVisible();
    await app.getButton('Back').click();
    await expect(app.getText('€8,400 won')).toBeVisible();
  });

  await test.step('send an encrypted reply while offline', async () => {
    await openTab(app, 'Inbox');
    await getThreadRow(app, QUOTE_SUBJECT).click();
    await app.getButton('Reply').waitFor();
    await app.setOffline(true);
    await app.getButton('Reply').click();
    await getEditor(page).fill('IBAN FR76 3000');
    await toggleSwitch(app, 'Encrypt with a PIN');
    await app.getField('6-digit PIN').fill(PIN);
    await app.getButton('Use this PIN').click();
    await app.getButton('Send').click();
    await expect(app.getText(/^Queued$/)).toBeVisible();
    await app.setOffline(false);
  });

  await test.step('send a registered letter', async () => {
    await app.getButton('More actions').click();
    await app.getButton('Send a registered letter').click();
    await fillPostalAddress(app, 'recipientAddress');
    await fillPostalAddress(app, 'senderAddress');
    await app.getField('Your text').fill('Please find our signed agreement.');
    await app.getButton('Review').click();
    await app.getButton('Send by registered post').click();
    await app.getButton('Send').click();
    await expect(app.getText('Being prepared')).toBeVisible();
    await app.getButton('Back').click();
  });

  await test.step('see the encrypted reply opened', async () => {
    await expect.poll(() => listDeliveredMail(clientAddress)).toHaveLength(2);
    await clientPage.goto(getFirstLink((await listDeliveredMail(clientAddress))[1]!));
    await clientPage.getByLabel('6-digit PIN').fill(PIN);
    await clientPage.getByRole('button', { name: 'Open the message' }).click();
    await expect(clientPage.getByText('IBAN FR76 3000')).toBeVisible();
    await expect(app.getText(/^Opened$/)).toBeVisible();
  });

  await test.step('upgrade once the trial has ended', async () => {
    await expirePlan({ email });
    await app.getButton('Back').click();
    await app.getButton('Subscribe').click();
    await app.getButton('Subscribe to Pro').click();
    await expect(app.getText(/^Pro · Renews/)).toBeVisible();
    await app.getButton('Back').click();
    await expect(app.getButton('Subscribe')).toBeHidden();
  });

  await test.step('export the data', async () => {
    await openTab(app, 'More');
    await app.getButton(/^Privacy/).click();
    await app.getButton('Export my data').click();
    const download = page.waitForEvent('download');
    await app.getButton('Save or share').click();
    expect((await download).suggestedFilename()).toBe('courlis-export.zip');
  });

  await test.step('delete the account', async () => {
    await app.getButton('Delete my account').click();
    await app.getButton('Email me a confirmation code').click();
    await app.getField('6-digit code').waitFor();
    await app.getField('6-digit code').fill(await readLatestCode(email));
    await app.getButton('Delete for good').click();
    await expect(app.getText('Your account is deleted')).toBeVisible();
    await expect(app.getButton('Email me a code')).toBeVisible();
  });
});
