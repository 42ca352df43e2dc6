import { apiUrl, createAccount } from '../support/api';
import { expect, test } from '../support/fixtures';

const CALLER_TEXTS = ['I’d like an appointment', 'The first one', 'Léa Fournier', 'Yes', 'Bye'];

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

  const phone = await context.newPage();
  await phone.goto(`${apiUrl}/dev/calls`);
  await phone.getByRole('button', { name: `Call ${account.email}` }).click();
  for (const text of CALLER_TEXTS) {
    await phone.getByRole('textbox').fill(text);
    await phone.getByRole('button', { name: 'Say' }).click();
    await phone.getByText(text, { exact: true }).waitFor();
  }

  await app.getButton(/Léa Fournier/).click();
  await app.getButton(/^Appointment/).click();
  await expect(app.getText(/receptionist/i)).toBeVisible();
  await app.page.goto('/pipeline?section=contacts');
  await expect(app.getText('Léa Fournier')).toBeVisible();
});
