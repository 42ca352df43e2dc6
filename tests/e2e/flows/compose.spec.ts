import { callApi, generateAddress, listDeliveredMail } from '../support/api';
import type { AppPage } from '../support/appPage';
import {
  attachPdf,
  getEditor,
  postMessage,
  releaseAndWaitForMail,
  waitForOnlyMail,
} from '../support/compose';
import { expect, test } from '../support/fixtures';
import { createConnectedAccount } from '../support/mailbox';

async function writeMessage(app: AppPage, recipient: string) {
  await app.getField('To').fill(recipient);
  await app.getField('Subject').fill('Schedule');
  await getEditor(app.page).pressSequentially('See you on Monday');
}

for (const isRestarted of [false, true]) {
  test(`acceptance 9: an offline send is queued, then sent once (restarted: ${isRestarted})`, async ({
    app,
    page,
  }) => {
    const recipient = generateAddress();
    await app.open(await createConnectedAccount(), '/compose');
    await writeMessage(app, recipient);
    await app.setOffline(true);
    await attachPdf(app.getButton('Attach a file'), 'Schedule.pdf');
    await app.getText('Schedule.pdf').waitFor();

    await app.getButton('Send').click();
    await expect(app.getText('1 message is queued')).toBeVisible();
    if (isRestarted) {
      await page.goto('/');
    }
    await app.getButton('View').click();
    await expect(app.getText(/^Queued$/)).toBeVisible();
    expect(await listDeliveredMail(recipient)).toEqual([]);

    await app.setOffline(false);

    const mail = await waitForOnlyMail(recipient);
    expect(mail.text).toContain('See you on Monday');
    expect(mail.attachments.map(({ filename }) => filename)).toEqual(['Schedule.pdf']);
    await expect(app.getText('Everything is sent')).toBeVisible();
  });
}

test('a draft survives a restart', async ({ app, page }) => {
  await app.open(await createConnectedAccount(), '/compose');
  await writeMessage(app, generateAddress());

  await page.goto('/drafts');
  await app.getText('Schedule').click();

  await expect(getEditor(page)).toHaveText('See you on Monday');
});

test('Undo takes a message back from the server', async ({ app, page }) => {
  const account = await createConnectedAccount();
  const listOutbox = async () =>
    (await callApi<{ items: unknown[] }>(account, 'GET /outbox')).items;
  await app.open(account, '/compose');
  await writeMessage(app, generateAddress());
  await app.getButton('Send').click();
  await expect.poll(listOutbox).toHaveLength(1);

  await app.getButton('Undo').click();

  await expect(getEditor(page)).toHaveText('See you on Monday');
  expect(await listOutbox()).toEqual([]);
});

test('a completed address, a template and formatting reach the recipient', async ({
  app,
  page,
}) => {
  const recipient = generateAddress();
  const account = await createConnectedAccount([
    `From: Camille Morel <${recipient}>\r\nSubject: Hello\r\n\r\nHello`,
  ]);
  await callApi(account, 'POST /message-templates', {
    name: 'Greeting',
    subject: 'Next steps',
    bodyText: 'Hi {first name},',
  });
  await app.open(account, '/compose');

  await app.getField('To').fill('cam');
  await app.getButton(/^Camille Morel person/).click();
  await app.getButton('Insert a template').click();
  await app.getButton(/^Greeting/).click();
  await app.getButton('Bold').click();
  await expect(getEditor(page).locator('b')).toBeAttached();
  await page.keyboard.type('welcome');
  await app.getButton('Add a link').click();
  await app.getField('Web address').fill('studio.example/work');
  await app.getField('Text to show').fill('portfolio');
  await app.getButton('Add link').click();
  await page.getByRole('switch', { name: 'Track opens and clicks' }).click();
  await app.getButton('Send').click();

  const mail = await releaseAndWaitForMail(account, recipient);
  expect(mail.subject).toBe('Next steps');
  expect(mail.html).toMatch(
    /Hi Camille,<b>welcome.*href="https:\/\/studio.example\/work".*portfolio/,
  );
});

test('a forward carries the original text and its file', async ({ app }) => {
  const recipient = generateAddress();
  const original = [
    'From: camille@a.example',
    'Subject: Brief',
    'Content-Type: multipart/mixed; boundary=b',
    '\r\n--b\r\n\r\nSixty-four pages',
    '--b\r\nContent-Type: application/pdf\r\nContent-Disposition: attachment; filename=Brief.pdf',
    '\r\n%PDF\r\n--b--',
  ];
  const account = await createConnectedAccount([original.join('\r\n')]);
  await app.open(account);
  await app.getText('Brief').click();

  await app.getButton('Forward').click();
  await app.getField('To').fill(recipient);
  await app.getButton('Send').click();

  const mail = await releaseAndWaitForMail(account, recipient);
  expect(mail.text).toContain('Sixty-four pages');
  expect(mail.attachments.map(({ content }) => String(content))).toEqual(['%PDF']);
});

test('a refused message is corrected from the outbox', async ({ app }) => {
  const recipient = generateAddress();
  const account = await createConnectedAccount();
  await postMessage(account, { to: ['unknown@client.example'] });
  await app.open(account, '/outbox');
  await expect(app.getText('Your provider refused unknown@client.example')).toBeVisible();

  await app.getButton('Edit').click();
  await app.getButton('unknown@client.example').click();
  await app.getButton('Remove').click();
  await app.getField('To').fill(recipient);
  await app.getButton('Send').click();

  expect((await releaseAndWaitForMail(account, recipient)).subject).toBe('Your quote');
});

test('a message scheduled for tomorrow can be sent now', async ({ app, page }) => {
  const recipient = generateAddress();
  await app.open(await createConnectedAccount(), '/compose');
  await writeMessage(app, recipient);
  await app.getButton('More actions').click();
  await app.getButton('Send later').click();
  await app.getButton(/^Tomorrow morning/).click();
  await app.getButton('Undo').waitFor();
  await page.goto('/outbox');
  await expect(app.getText('Tomorrow 09:00')).toBeVisible();

  await app.getButton('Send now').click();

  expect((await waitForOnlyMail(recipient)).subject).toBe('Schedule');
});

test('a new template is listed after saving', async ({ app }) => {
  await app.open(await createConnectedAccount(), '/templates');
  await app.getButton('New template').first().click();

  await app.getField('Name').fill('Thanks');
  await app.getField('Message').pressSequentially('Thank you ');
  await app.getButton('Insert first name').click();
  await app.getButton('Save').click();

  await expect(app.getButton('Thanks Thank you {first name}')).toBeVisible();
});

test('an address is completed offline from the cached inbox', async ({ app }) => {
  const mail = 'From: =?utf-8?q?H=C3=A9l=C3=A8ne?= <hm@a.example>\r\nSubject: Brief\r\n\r\nHello';
  await app.open(await createConnectedAccount([mail]));
  await app.getText('Brief').waitFor();
  await app.setOffline(true);
  await app.getButton('New message').click();

  await app.getField('To').fill('hele');

  await expect(app.getButton('Hélène hm@a.example')).toBeVisible();
});

test('the line being typed stays on screen in a long message', async ({ app, page }) => {
  await app.open(await createConnectedAccount(), '/compose');

  await getEditor(page).pressSequentially(`${'a\n'.repeat(40)}Last line`);

  await expect(getEditor(page).getByText('Last line')).toBeInViewport();
});
