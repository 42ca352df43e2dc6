import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { deliverMail, generateAddress, listDeliveredMail } from '../support/api';
import type { AppPage } from '../support/appPage';
import { expect, test } from '../support/fixtures';
import { buildHtmlMail, getMessagePage, getThreadRow } from '../support/inbox';
import { createConnectedAccount } from '../support/mailbox';

async function openMail(app: AppPage, html: string, headers: string[] = []) {
  await app.open(
    await createConnectedAccount([buildHtmlMail({ subject: 'Offer', html, headers })]),
    '/inbox?view=all',
  );
  await getThreadRow(app, 'Offer').click();
  await getMessagePage(app).locator('#content').waitFor();
}

/** Starts a loopback server that records the paths requested from it. */
async function startImageServer() {
  const requestedPaths: unknown[] = [];
  const server = createServer((request, response) => {
    requestedPaths.push(request.url);
    response.writeHead(204, { Connection: 'close' }).end();
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve).unref());
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requestedPaths };
}

test('new mail appears without a refresh', async ({ app }) => {
  const account = await createConnectedAccount();
  await app.open(account);
  await app.getText('Your inbox is clear').waitFor();

  await deliverMail(account.email, buildHtmlMail({ subject: 'Offer' }));

  await expect(getThreadRow(app, 'Offer')).toBeVisible();
});

test('a long thread scrolls to its unread message', async ({ app }) => {
  const buildReply = (html: string) =>
    buildHtmlMail({ subject: 'Re: Proofs', html, headers: ['References: <proofs@lenne.example>'] });
  const account = await createConnectedAccount([buildReply('<p>Page</p>'.repeat(60))]);
  await app.open(account);
  await getThreadRow(app, 'Proofs').click();
  await getMessagePage(app).getByText('Page').first().waitFor();

  await deliverMail(account.email, buildReply('<p>Approved</p>'));

  await expect(getMessagePage(app).getByText('Approved')).toBeInViewport();
});

test('a remote image is requested only after the user allows it', async ({ app }) => {
  const { url, requestedPaths } = await startImageServer();
  await openMail(app, `<p>Hello</p><img src="${url}/pixel.gif">`);
  await expect(getMessagePage(app).locator('img')).toHaveJSProperty('complete', true);
  expect(requestedPaths).toEqual([]);

  await app.getButton('Show').click();

  await expect.poll(() => requestedPaths).toEqual(['/pixel.gif']);
});

test('the page runs no script even if the server returns one', async ({ app, page }) => {
  const replaceText = "document.querySelector('p').textContent='Changed'";
  await page.route(/api\/v1\/threads\/[\w-]+$/, async (route) => {
    const response = await route.fetch();
    const thread = await response.json();
    thread.messages[0].bodyHtml = `<p>Intact</p><script>${replaceText}</script><img src="data:," onerror="${replaceText}">`;
    await route.fulfill({ response, json: thread });
  });

  await openMail(app, '<p>Hello</p>');

  await expect(getMessagePage(app).locator('img')).toHaveJSProperty('complete', true);
  await expect(getMessagePage(app).locator('p')).toHaveText('Intact');
});

test('mail wider than the screen is scaled to fit', async ({ app }) => {
  await openMail(
    app,
    '<table width="900"><tr><td align="right"><b>Right edge</b></td></tr></table>',
  );

  await expect(getMessagePage(app).getByText('Right edge')).toBeInViewport({ ratio: 0.99 });
});

test('a mailto link opens Compose with its fields', async ({ app }) => {
  await openMail(app, '<a href="mailto:paul@lenne.example?subject=C++%20course">Write to Paul</a>');

  await getMessagePage(app).getByText('Write to Paul').click();

  await expect(app.getField('Subject')).toHaveValue('C++ course');
});

test('Unsubscribe writes to the address of the mailing list', async ({ app }) => {
  const listAddress = generateAddress();
  await openMail(app, '<p>News</p>', [`List-Unsubscribe: <mailto:${listAddress}>`]);

  await app.getButton('Unsubscribe').click();

  await expect.poll(() => listDeliveredMail(listAddress)).toHaveLength(1);
});
