import { createAccount } from '../support/api';
import { expect, test } from '../support/fixtures';
import { fillPostalAddress, openMailroomPage } from '../support/letters';

test('a written letter goes from draft to delivered', async ({ app, context }) => {
  const subject = `Invoice ${crypto.randomUUID()}`;
  await app.open(await createAccount(), '/letters');
  await app.getButton('Write a letter').click();
  await fillPostalAddress(app, 'recipientAddress');
  await fillPostalAddress(app, 'senderAddress');
  await app.getField('Subject').fill(subject);
  await app.getField('Your text').fill('Please pay this invoice within eight days.');
  await app.getButton('Review').click();
  await app.getButton('Send by registered post').click();
  await app.getButton('Send').click();
  await app.getText('Being prepared').waitFor();

  const mailroom = await context.newPage();
  await openMailroomPage(mailroom, subject);
  await mailroom.getByLabel('Tracking number').fill('1A 234 567 8901 2');
  await mailroom.getByRole('button', { name: 'Record: Posted' }).click();
  const scanField = mailroom.getByLabel('Scanned acknowledgement');
  await scanField.waitFor();
  const scan = { name: 'scan.pdf', mimeType: 'application/pdf', buffer: await mailroom.pdf() };
  await scanField.setInputFiles(scan);
  await mailroom.getByRole('button', { name: 'Record: Delivered' }).click();

  await expect(app.getButton('Acknowledgement of receipt')).toBeVisible();
});
