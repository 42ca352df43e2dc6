import { addDays, addHours } from 'date-fns';
import { callApi, createAccount, generateAddress, listDeliveredMail } from '../support/api';
import { waitForOnlyMail } from '../support/compose';
import { expect, test } from '../support/fixtures';
import { createConnectedAccount } from '../support/mailbox';
import { grantAccess } from '../support/oauth';

test('a guest is invited to a new event and told when it is deleted', async ({ app }) => {
  const guest = generateAddress();
  const listSubjects = async () => (await listDeliveredMail(guest)).map(({ subject }) => subject);
  await app.open(await createConnectedAccount(), '/calendar');

  await app.getButton('Next day').click();
  await app.getButton('New event').click();
  await app.getField('Title').fill('Kick-off');
  await app.getField('Guest’s email').fill(guest);
  await app.getButton('Save').click();
  await expect.poll(listSubjects).toEqual(['Invitation: Kick-off']);
  await app.getButton(/^Kick-off, .*09:00 – 10:00$/).click();
  await app.getButton('Delete event').click();
  await app.getButton('Delete').click();

  await expect(app.getText('Nothing planned')).toBeVisible();
  await expect.poll(listSubjects).toEqual(['Invitation: Kick-off', 'Cancelled: Kick-off']);
});

test('a horizontal drag shows the next day', async ({ app, page }) => {
  await app.open(await createAccount(), '/calendar?date=2027-03-04');
  await app.getText('Nothing planned').waitFor();

  await page.mouse.move(300, 450);
  await page.mouse.down();
  await page.mouse.move(80, 450, { steps: 8 });
  await page.mouse.up();

  await expect(app.getButton(/^Friday 5 March/)).toHaveAttribute('aria-selected', 'true');
});

test('a Google calendar connects through the consent page', async ({ app }) => {
  const account = await createAccount();
  await app.open(account, '/calendar-connections');

  const consentPage = await grantAccess(app.getButton(/Google/), account.email);

  await expect(consentPage.getByText('Up to date')).toBeVisible();
});

test('an invitation from another user is accepted in its thread', async ({ app }) => {
  const organizer = await createConnectedAccount();
  const guest = await createConnectedAccount();
  const start = addDays(new Date(), 2);
  const times = { start, end: addHours(start, 1) };
  await callApi(organizer, 'POST /events', { title: 'Jury', attendeeEmail: guest.email, ...times });
  await waitForOnlyMail(guest.email);
  await callApi(guest, `POST /mailboxes/${guest.mailboxId}/sync`);
  await app.open(guest, '/inbox');

  await app.getText('Invitation: Jury').click();
  await app.getButton('Accept').click();

  await expect(app.getText(/^Accepted$/)).toBeVisible();
  expect((await waitForOnlyMail(organizer.email)).subject).toBe('Accepted: Jury');
  expect(await callApi(guest, 'GET /events')).toMatchObject({ items: [{ title: 'Jury' }] });
});
