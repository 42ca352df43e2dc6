import { createAccount, getDemoAccount } from '../support/api';
import { test } from '../support/fixtures';
import { buildHtmlMail, dragRow, getThreadRow, longPress } from '../support/inbox';
import { createConnectedAccount } from '../support/mailbox';

const QUOTE_SUBJECT = 'Quote for the spring catalogue';
const THREAD_LIST_URL = /api\/v1\/threads\?/;

test('inbox', async ({ app, page, t }) => {
  await app.open(await getDemoAccount());
  await app.getText(t('inbox:views.newsletters')).waitFor();
  await app.capture('inbox', getThreadRow(app, QUOTE_SUBJECT));

  await longPress(getThreadRow(app, QUOTE_SUBJECT));
  await getThreadRow(app, 'Website redesign').click();
  await app.capture('inbox-selection', app.getButton(t('inbox:selection.clear')));
  await app.getButton(t('moreActions')).click();
  await app.getButton(t('inbox:actions.snooze')).click();
  await app.capture('inbox-snooze', app.getText(t('inbox:snooze.custom')));

  await app.setOffline(true);
  await page.reload();
  await dragRow(getThreadRow(app, 'Website redesign'), 120);
  await app.capture('inbox-offline-swipe', app.getText(t('inbox:actions.moveTo.archive')));
});

test('snackbar and floating button', async ({ app, t }) => {
  await app.open(await createConnectedAccount([buildHtmlMail({ subject: 'Proofs' })]));
  await longPress(getThreadRow(app, 'Proofs'));
  await app.getButton(t('inbox:actions.moveTo.archive')).click();
  await app.capture('inbox-snackbar', app.getButton(t('undo')));
});

test('inbox picker', async ({ app, page, t }) => {
  await app.open(await getDemoAccount());
  await app.getButton(t('inbox:picker.open', { title: t('inbox:views.inbox') })).click();
  const snoozedOption = page.getByRole('radio', { name: t('inbox:views.snoozed') });
  await app.capture('inbox-picker', snoozedOption);

  await snoozedOption.click();
  await app.capture('inbox-snoozed', getThreadRow(app, 'Renouvellement de votre bureau'));
});

test('inbox states', async ({ app, page, t }) => {
  await app.open(await createAccount());
  await app.capture('inbox-no-mailbox', app.getText(t('inbox:empty.noMailbox.title')));

  await app.open(await createConnectedAccount());
  await app.capture('inbox-empty', app.getText(t('inbox:empty.inbox.title')));

  await app.failRequests(THREAD_LIST_URL);
  await app.getButton(t('inbox:filters.unread')).click();
  await app.capture('inbox-error', app.getButton(t('retry')));

  await app.stallRequests(THREAD_LIST_URL);
  await app.getButton(t('inbox:filters.hot')).click();
  await app.capture('inbox-loading', page.getByRole('progressbar', { name: t('loading') }));
});

test('search', async ({ app, t }) => {
  await app.open(await getDemoAccount(), '/search');
  const field = app.getField(t('inbox:search.label'));
  await field.fill('quot');
  await field.press('Enter');
  await app.capture('search-results', getThreadRow(app, QUOTE_SUBJECT));

  await field.fill('from:camille zeppelin');
  await field.press('Enter');
  await app.capture('search-empty', app.getText(t('inbox:search.empty.title')));

  await app.getButton(t('inbox:search.clear')).click();
  await app.capture('search-suggestions', app.getText(t('inbox:search.recent')));
});
