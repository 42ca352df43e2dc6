import { createAccount, generateAddress, getDemoAccount } from '../support/api';
import { getFirstLink, postMessage, uploadPdf, waitForOnlyMail } from '../support/compose';
import { test } from '../support/fixtures';
import { createConnectedAccount } from '../support/mailbox';

test('follow-ups and activity', async ({ app, page, t }) => {
  await app.open(await getDemoAccount(), '/today?section=followUps');
  await app.capture('follow-ups', app.getButton(t('followUps:approve')));
  await app.getButton(t('edit')).first().click();
  await app.capture('follow-ups-edit', app.getText(t('followUps:edit.hint')));
  await app.getButton(t('close')).click();

  await app.getButton(/Lucía Romero/).click();
  await app.getButton(t('followUps:rule.title')).click();
  await app.capture('follow-ups-rule', app.getButton(t('followUps:approve')));

  await page.goto('/today?section=activity');
  await app.capture('activity', app.getText(/Quote-0142/));
  await app.getText(/Quote-0142/).click();
  await app.getButton(new RegExp(t('tracking:score.why', { score: '\\d+' }))).click();
  await app.capture('activity-score', app.getText(t('tracking:score.explanation')));
  await page.getByRole('dialog').getByText(t('tracking:events.automated')).click();
  await app.capture('activity-event', app.getButton(t('tracking:details.dismiss')));

  await page.goto('/settings/selling');
  await app.capture('follow-ups-settings', app.getText(t('followUps:settings.autoSend')));
});

test('empty follow-ups and activity', async ({ app, t }) => {
  await app.open(await createAccount(), '/today?section=followUps');
  await app.capture('follow-ups-empty', app.getText(t('followUps:empty.title')));
  await app.getButton(t('today:sections.activity')).click();
  await app.capture('activity-empty', app.getText(t('today:activity.emptyTitle')));
});

test('consent page', async ({ app, page }) => {
  const recipient = generateAddress();
  await postMessage(await createConnectedAccount(), { to: [recipient] });
  await page.goto(
    /href="([^"]+\/t\/p\/\w+)"/.exec(String((await waitForOnlyMail(recipient)).html))![1]!,
  );
  await app.capture('public-consent', page.getByRole('button'));
  await page.locator('[value=refuse]').click();
  await app.capture('public-consent-refused', page.getByRole('status'));
});

test('page of a tracked attachment', async ({ app, page }) => {
  const account = await createConnectedAccount();
  const recipient = generateAddress();
  const id = await uploadPdf(account, 'Quote-0142 spring catalogue.pdf');
  await postMessage(account, { to: [recipient], attachments: [{ id, isLink: true }] });
  await page.goto(getFirstLink(await waitForOnlyMail(recipient)));
  await app.capture('public-attachment', page.getByRole('heading', { name: /Quote-0142/ }));
});
