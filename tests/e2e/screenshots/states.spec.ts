import { EventEmitter, once } from 'node:events';
import { createAccount } from '../support/api';
import { test } from '../support/fixtures';

const UNKNOWN_ID = crypto.randomUUID();
/** Every API route except the profile, which sets the language. */
const SCREEN_DATA_URL = /api\/v1\/(?!user$)/;

/** The inbox and the calendar have their states in their own files. */
const PATHS_BY_SCREEN = {
  thread: `/threads/${UNKNOWN_ID}`,
  search: '/search?query=quote',
  drafts: '/drafts',
  outbox: '/outbox',
  templates: '/templates',
  briefing: '/today',
  'follow-ups': '/today?section=followUps',
  activity: '/today?section=activity',
  pipeline: '/pipeline',
  contacts: '/pipeline?section=contacts',
  insights: '/pipeline?section=insights',
  deal: `/deals/${UNKNOWN_ID}`,
  contact: `/contacts/${UNKNOWN_ID}`,
  event: `/events/${UNKNOWN_ID}`,
  'calendar-connections': '/calendar-connections',
  booking: '/booking-page',
  receptionist: '/receptionist',
  call: `/calls/${UNKNOWN_ID}`,
  letters: '/letters',
  letter: `/letters/${UNKNOWN_ID}`,
  integrations: '/integrations',
  'ai-activity': '/ai-activity',
  mailboxes: '/mailboxes',
  plans: '/plans',
  selling: '/settings/selling',
  notifications: '/settings/notifications',
  security: '/settings/security',
  privacy: '/settings/privacy',
};

for (const [screenName, path] of Object.entries(PATHS_BY_SCREEN)) {
  test(`${screenName} while loading, failed and offline`, async ({ app, page, t }) => {
    const emitter = new EventEmitter();
    const release = once(emitter, 'release');
    await app.failRequests(SCREEN_DATA_URL);
    await page.route(SCREEN_DATA_URL, (route) => release.then(() => route.fallback()));
    await app.open(await createAccount(), path);
    const skeleton = page.getByRole('progressbar', { name: t('loading') });
    await app.capture(`states-${screenName}-loading`, skeleton);

    emitter.emit('release');
    await app.capture(`states-${screenName}-error`, app.getButton(t('retry')));

    await app.setOffline(true);
    await app.getButton(t('retry')).first().click();
    await app.capture(`states-${screenName}-offline`, app.getText(t('offline.message')));
  });
}
