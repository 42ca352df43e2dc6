import type * as Api from '../../src/data/api/generated';
import { ASSISTANT_TOKEN } from './fixtures/assistants';
import { BRIEFING } from './fixtures/briefing';
import { buildBookingPage, buildEvent } from './fixtures/calendar';
import { buildContact, buildDeal, buildPipeline } from './fixtures/crm';
import { PENDING_FOLLOW_UP } from './fixtures/followUps';
import { DRAFT_LETTER } from './fixtures/letters';
import { buildMailbox } from './fixtures/mailbox';
import { buildProposal } from './fixtures/proposals';
import { RECEPTIONIST, VOICEMAIL_CALL } from './fixtures/receptionist';
import { buildThreadDetail, buildThreadListItem } from './fixtures/threads';
import { buildUser } from './fixtures/user';
import type { InMemoryServer } from './inMemoryServer';

const DATE = '2027-01-04';
const TIME = `${DATE}T09:00:00Z`;
const CONTACT_PATH = `/contacts/${buildContact().id}`;
const TOTALS = [{ currency: 'EUR', value: '8400.00' }];

const ITEMS_BY_PATH = {
  '/action-proposals': [buildProposal()],
  '/ai-activities': [
    {
      id: '1',
      kind: 'draft',
      outcome: 'done',
      detail: '',
      assistantLabel: null,
      threadId: null,
      createdAt: TIME,
    },
  ] satisfies Api.AiActivityResponse[],
  '/assistant-tokens': [ASSISTANT_TOKEN],
  '/auth/sessions': [
    { id: '1', deviceName: 'Test phone', isCurrent: true, lastUsedAt: TIME },
  ] satisfies Api.DeviceSessionResponse[],
  '/calendar-connections': [
    {
      id: '1',
      kind: 'google',
      account: 'alex@studio.example',
      serverUrl: '',
      status: 'ok',
      isDestination: true,
      lastSyncAt: TIME,
    },
  ] satisfies Api.CalendarConnectionResponse[],
  '/calls': [VOICEMAIL_CALL],
  '/chat-conversations': [],
  '/contacts': [buildContact()],
  [`${CONTACT_PATH}/history`]: [
    { id: 'thread-1', kind: 'thread', title: 'Quote', detail: '', at: TIME },
  ] satisfies Api.HistoryEntry[],
  '/deals': [buildDeal()],
  '/drafts': [],
  '/events': [buildEvent()],
  '/folders': [],
  '/follow-ups': [PENDING_FOLLOW_UP],
  '/letters': [DRAFT_LETTER],
  '/mailboxes': [buildMailbox()],
  '/message-templates': [
    { id: '1', name: 'Introduction', subject: '', bodyText: 'Hello' },
  ] satisfies Api.MessageTemplateResponse[],
  '/outbox': [],
  '/passkeys': [],
  '/receptionist/free-numbers': [],
  '/threads': [buildThreadListItem()],
  '/integrations': [],
  '/tracking/events': [],
};

const RESPONSES_BY_PATH = {
  '/booking-page': buildBookingPage(),
  '/briefing': BRIEFING,
  '/calls/call-1': VOICEMAIL_CALL,
  [CONTACT_PATH]: buildContact(),
  [`${CONTACT_PATH}/overview`]: {
    possibleDuplicates: [],
    scoreBreakdown: [],
    scoreHistory: [{ day: DATE, score: 0 }],
    trackingConsents: [],
  } satisfies Api.ContactOverview,
  '/data-export': { export: null } satisfies Api.LatestDataExport,
  '/deals/deal-1': buildDeal(),
  '/events/event-1': buildEvent(),
  '/follow-up-settings': { autoSend: false } satisfies Api.FollowUpSettingsBody,
  '/insights': {
    mail: {
      answeredThreadCount: 0,
      openedMessageCount: 1,
      trackedMessageCount: 2,
      writtenThreadCount: 0,
    },
    stages: [{ stage: 'new', dealCount: 1, totals: TOTALS }],
    wonByMonth: [{ month: DATE, totals: TOTALS }],
  } satisfies Api.InsightsResponse,
  '/legal-links': {
    privacyPolicyUrl: 'https://courlis.example/privacy',
    termsUrl: 'https://courlis.example/terms',
  } satisfies Api.LegalLinks,
  '/letters/1': DRAFT_LETTER,
  '/notification-preferences': {
    mutedCategories: [],
    hasQuietHours: true,
    quietStart: '21:00',
    quietEnd: '07:00',
  } satisfies Api.NotificationPreferences,
  '/pipeline': buildPipeline([buildDeal()]),
  '/privacy-summary': {
    contactCount: 1,
    dealCount: 1,
    messageCount: 1,
    trackingEventCount: 0,
    regionName: 'France',
  } satisfies Api.PrivacySummary,
  '/receptionist': RECEPTIONIST,
  '/regional-options': {
    countries: [{ value: 'FR', label: 'France', description: '' }],
    timezones: [{ value: 'Europe/Paris', label: 'Paris', description: '' }],
  } satisfies Api.RegionalOptions,
  '/thread-counts': {
    unread: 0,
    hot: 0,
    awaitingReply: 0,
    needsReply: 1,
    unreadNewsletters: 0,
  } satisfies Api.ThreadCounts,
  '/threads/thread-1': buildThreadDetail(),
  '/tracking/settings': { requiresConsent: false } satisfies Api.TrackingSettingsBody,
  '/user': buildUser(),
};

/** Answers every request that a screen sends when it opens. */
export function serveSampleAccount(server: InMemoryServer): void {
  for (const [path, items] of Object.entries(ITEMS_BY_PATH)) {
    server.on(`GET ${path}`, () => ({ items, nextCursor: null }));
  }
  for (const [path, response] of Object.entries(RESPONSES_BY_PATH)) {
    server.on(`GET ${path}`, () => response);
  }
  server.on<Api.TrialTurnResponse>('POST /receptionist/trial-turns', () => ({
    state: '',
    step: 'request',
    text: 'Hello.',
  }));
}
