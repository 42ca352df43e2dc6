import { createAccount } from '../support/api';
import { BOOKING_CALL_TEXTS, placeCall } from '../support/devConsole';
import { expect, test } from '../support/fixtures';

test('acceptance 8: a caller who books gets an event and becomes a contact', async ({
  app,
  context,
}) => {
  const account = await createAccount();
  await app.open(account, '/receptionist');
  await app.getButton('Choose a number').click();
  await app.getButton(/^\+33/).first().click();
  await app.getText('Forward your mobile').waitFor();
  await app.getButton('Back').click();

  await placeCall(await context.newPage(), account.email, BOOKING_CALL_TEXTS);

  await app.getButton(/Léa Fournier/).click();
  await app.getButton(/^Appointment/).click();
  await expect(app.getText(/receptionist/i)).toBeVisible();
  await app.page.goto('/pipeline?section=contacts');
  await expect(app.getText('Léa Fournier')).toBeVisible();
});
