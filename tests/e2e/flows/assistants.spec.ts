import { apiUrl, generateAddress, listDeliveredMail } from '../support/api';
import type { AppPage } from '../support/appPage';
import { waitForOnlyMail } from '../support/compose';
import { expect, test } from '../support/fixtures';
import { createConnectedAccount } from '../support/mailbox';

async function createToken(app: AppPage, extraScopes: RegExp[] = []): Promise<string> {
  await app.open(await createConnectedAccount(), '/integrations');
  await app.getButton('Connect an assistant').click();
  await app.getField('Name').fill('Laptop');
  for (const name of extraScopes) {
    await app.page.getByRole('switch', { name }).click();
  }
  await app.getButton('Create token').click();
  const token = await app.getText(/^courlis_/).innerText();
  await app.getButton('Done').click();
  return token;
}

function callSendTool(token: string, recipient: string): Promise<Response> {
  const email = { to: [recipient], subject: 'Schedule', body: 'See you Monday.' };
  return fetch(`${apiUrl}/mcp`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
    body: JSON.stringify({
      jsonrpc: '2.0',
      id: 1,
      method: 'tools/call',
      params: { name: 'send_email', arguments: email },
    }),
  });
}

test('acceptance 11: a token without the send scope is refused, and its last use is updated', async ({
  app,
}) => {
  const token = await createToken(app);
  await app.getText('Never used').waitFor();

  const response = await callSendTool(token, generateAddress());

  expect(response.status).toBe(403);
  await app.page.reload();
  await expect(app.getText('Last used: Today')).toBeVisible();
});

test('a proposed email is edited in Today and leaves only after confirmation', async ({ app }) => {
  const recipient = generateAddress();
  const token = await createToken(app, [/^Send/]);
  await callSendTool(token, recipient);
  await app.page.goto('/today');
  await app.getButton('Edit').click();
  await app.getField('Message').fill('See you Tuesday.');
  await app.getButton('Save').click();
  expect(await listDeliveredMail(recipient)).toEqual([]);

  await app.getButton('Confirm').click();

  expect((await waitForOnlyMail(recipient)).text).toContain('See you Tuesday.');
});
