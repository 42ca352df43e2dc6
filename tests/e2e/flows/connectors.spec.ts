import { createAccount } from '../support/api';
import { expect, test } from '../support/fixtures';

test('a CRM is connected, syncs, and is disconnected', async ({ app }) => {
  await app.open(await createAccount(), '/integrations');
  await app.getButton('Connect EspoCRM').click();
  await app.getField('Address').fill('tools.example');
  await app.getField('API key').fill('password');
  await app.getButton('Test and connect').click();
  await app.getText(/^Last sync/).waitFor();

  await app.getButton('Disconnect EspoCRM').click();
  await app.getButton('Disconnect').click();

  await expect(app.getButton('Connect EspoCRM')).toBeVisible();
});
