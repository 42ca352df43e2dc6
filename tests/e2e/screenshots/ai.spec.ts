import { createAccount, getDemoAccount } from '../support/api';
import type { AppPage } from '../support/appPage';
import { getEditor } from '../support/compose';
import { expect, test } from '../support/fixtures';
import { getThreadRow } from '../support/inbox';

async function openDemoThread(app: AppPage) {
  await app.open(await getDemoAccount());
  await getThreadRow(app, 'Quote for the spring catalogue').click();
}

test('thread summary and translation', async ({ app, page, t }) => {
  await openDemoThread(app);
  await app.capture('ai-thread', app.getButton(t('ai:summary.request')));
  await app.failRequests(/summary/, 503, 'ai_unavailable');
  await app.getButton(t('ai:summary.request')).tap();
  await app.capture('ai-unavailable', app.getText(t('ai:errors.ai_unavailable')));
  await page.unrouteAll();
  await app.getButton(t('retry')).click();
  await app.capture('ai-summary', app.getText(/^Friday$/));

  await app.getButton(t('ai:translation.request')).click();
  const german = page.getByRole('radio', { name: t('ai:languages.de') });
  await app.capture('ai-languages', german);
  await german.click();
  await expect(app.getText('Druckerei')).toBeInViewport();
  await app.capture('ai-translation', app.getText('Druckerei'));

  const text = 'مرحبًا أليكس،\n\nيبدو العرض مناسبًا لنا. هل يمكنك البدء في أول الشهر؟ شكرًا.';
  await page.route(/\/translation$/, (route) => route.fulfill({ json: { text } }));
  await app.getButton(t('ai:translation.request')).click();
  await page.getByRole('radio', { name: t('ai:languages.ar') }).click();
  await app.getButton(t('ai:translation.showOriginal')).scrollIntoViewIfNeeded();
  await app.capture('ai-translation-arabic', app.getText('أليكس'));
});

test('suggested draft', async ({ app, page, t }) => {
  await openDemoThread(app);
  await app.getButton(t('ai:draft.request')).click();
  await app.capture('ai-draft', app.getButton(t('ai:draft.use')));
  await getEditor(page).pressSequentially('Yes for the 1st, propose a call');
  await app.getButton(t('ai:draft.retry')).click();
  await app.capture('ai-draft-from-notes', app.getText('works for me'));
  await app.getButton(t('ai:draft.use')).click();
  await app.capture('ai-draft-used', app.getText(t('ai:replaced')));
  await app.getButton(t('ai:translation.request')).click();
  await page.getByRole('radio', { name: t('ai:languages.de') }).click();
  await app.capture('ai-draft-translation', app.getButton(t('ai:translation.use')));
});

test('chat', async ({ app, t, language }) => {
  await app.open(await getDemoAccount(), '/chat');
  await app
    .getField(t('chat:placeholder'))
    .fill(`${language === 'fr' ? 'Où en est' : 'Where are we with'} Maison Lenne?`);
  await app.getButton(t('chat:ask')).click();
  await app.capture('chat-answer', app.getButton(t('confirm')));
  await app.getButton(t('assistants:proposal.decline')).click();
  await app.getButton(t('chat:suggestions.reply')).click();
  await app.capture('chat-email', app.getText(t('assistants:proposal.sendTitle')));
  await app.getButton(t('assistants:proposal.decline')).click();
  await app.getButton(t('chat:suggestions.closing')).click();
  await app.capture('chat-deals', app.getButton(/Website redesign/));
  await app.getButton(t('chat:new')).click();
  await app.capture('chat-start', app.getText(t('chat:history.title')));
});

test('briefing and proposals', async ({ app, t }) => {
  await app.open(await getDemoAccount(), '/today');
  await app.capture('briefing', app.getButton(t('today:briefing.done')));
  const confirmAll = app.getButton(t('assistants:batch.confirm'));
  await app.getButton(t('edit')).scrollIntoViewIfNeeded();
  await app.capture('briefing-proposals', confirmAll);
  await confirmAll.click();
  await app.capture('briefing-batch', app.getButton(t('cancel')));
  await app.getButton(t('cancel')).click();
  await app.getText('Send the schedule').scrollIntoViewIfNeeded();
  await app.capture('briefing-reminders', app.getText('Send the schedule'));
  await app.getButton(t('edit')).click();
  await app.capture('briefing-edit-proposal', app.getText(t('assistants:proposal.editTitle')));
});

test('assistants', async ({ app, t }) => {
  await app.open(await getDemoAccount(), '/integrations');
  const tokenRow = app.getButton(/^Desktop assistant/);
  await app.capture('assistants', tokenRow);
  await tokenRow.click();
  await app.capture('assistants-edit', app.getButton(t('assistants:revoke.request')));
  await app.getButton(t('close')).click();
  await app.getButton(t('assistants:activity.showAll')).click();
  await app.capture('assistants-activity', app.getText(t('assistants:activity.builtIn')));
});

test('AI screens of a new account', async ({ app, page, t }) => {
  await app.open(await createAccount(), '/today');
  await app.capture('briefing-empty', app.getText(t('today:briefing.emptyTitle')));
  await page.goto('/integrations');
  await app.getButton(t('assistants:tokens.add')).click();
  await app.getField(t('assistants:tokens.label')).fill('Laptop');
  await app.capture('assistants-new', app.getButton(t('assistants:tokens.create')));
  await app.getButton(t('assistants:tokens.create')).click();
  await app.capture('assistants-token', app.getText(t('assistants:created.shownOnce')));
  await app.getButton(t('done')).click();
  await app.getButton(t('assistants:activity.showAll')).click();
  await app.capture('assistants-activity-empty', app.getText(t('assistants:activity.emptyTitle')));
});

test('chat after the trial', async ({ app, t }) => {
  await app.open(await createAccount({ trialAgeDays: 15 }), '/chat');
  await app.capture('chat-locked', app.getButton(t('billing:seePlans')));
});
