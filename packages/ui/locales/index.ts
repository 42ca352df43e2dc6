/** A static map, because Metro cannot resolve a computed path. Each file is parsed on first use. */
export const localeLoaders = {
  en: {
    ai: (): typeof import('./en/ai.json') => require('./en/ai.json'),
    assistants: (): typeof import('./en/assistants.json') => require('./en/assistants.json'),
    auth: (): typeof import('./en/auth.json') => require('./en/auth.json'),
    billing: (): typeof import('./en/billing.json') => require('./en/billing.json'),
    booking: (): typeof import('./en/booking.json') => require('./en/booking.json'),
    calendar: (): typeof import('./en/calendar.json') => require('./en/calendar.json'),
    chat: (): typeof import('./en/chat.json') => require('./en/chat.json'),
    common: (): typeof import('./en/common.json') => require('./en/common.json'),
    compose: (): typeof import('./en/compose.json') => require('./en/compose.json'),
    contacts: (): typeof import('./en/contacts.json') => require('./en/contacts.json'),
    followUps: (): typeof import('./en/followUps.json') => require('./en/followUps.json'),
    inbox: (): typeof import('./en/inbox.json') => require('./en/inbox.json'),
    insights: (): typeof import('./en/insights.json') => require('./en/insights.json'),
    integrations: (): typeof import('./en/integrations.json') => require('./en/integrations.json'),
    letters: (): typeof import('./en/letters.json') => require('./en/letters.json'),
    mailboxes: (): typeof import('./en/mailboxes.json') => require('./en/mailboxes.json'),
    notifications: (): typeof import('./en/notifications.json') =>
      require('./en/notifications.json'),
    pipeline: (): typeof import('./en/pipeline.json') => require('./en/pipeline.json'),
    privacy: (): typeof import('./en/privacy.json') => require('./en/privacy.json'),
    receptionist: (): typeof import('./en/receptionist.json') => require('./en/receptionist.json'),
    secureMessages: (): typeof import('./en/secureMessages.json') =>
      require('./en/secureMessages.json'),
    settings: (): typeof import('./en/settings.json') => require('./en/settings.json'),
    thread: (): typeof import('./en/thread.json') => require('./en/thread.json'),
    today: (): typeof import('./en/today.json') => require('./en/today.json'),
    tracking: (): typeof import('./en/tracking.json') => require('./en/tracking.json'),
    video: (): typeof import('./en/video.json') => require('./en/video.json'),
  },
  fr: {
    ai: (): object => require('./fr/ai.json'),
    assistants: (): object => require('./fr/assistants.json'),
    auth: (): object => require('./fr/auth.json'),
    billing: (): object => require('./fr/billing.json'),
    booking: (): object => require('./fr/booking.json'),
    calendar: (): object => require('./fr/calendar.json'),
    chat: (): object => require('./fr/chat.json'),
    common: (): object => require('./fr/common.json'),
    compose: (): object => require('./fr/compose.json'),
    contacts: (): object => require('./fr/contacts.json'),
    followUps: (): object => require('./fr/followUps.json'),
    inbox: (): object => require('./fr/inbox.json'),
    insights: (): object => require('./fr/insights.json'),
    integrations: (): object => require('./fr/integrations.json'),
    letters: (): object => require('./fr/letters.json'),
    mailboxes: (): object => require('./fr/mailboxes.json'),
    notifications: (): object => require('./fr/notifications.json'),
    pipeline: (): object => require('./fr/pipeline.json'),
    privacy: (): object => require('./fr/privacy.json'),
    receptionist: (): object => require('./fr/receptionist.json'),
    secureMessages: (): object => require('./fr/secureMessages.json'),
    settings: (): object => require('./fr/settings.json'),
    thread: (): object => require('./fr/thread.json'),
    today: (): object => require('./fr/today.json'),
    tracking: (): object => require('./fr/tracking.json'),
    video: (): object => require('./fr/video.json'),
  },
};

export type Language = keyof typeof localeLoaders;
export type Namespace = keyof typeof localeLoaders.en;
export type TranslationResources = {
  [Name in Namespace]: ReturnType<(typeof localeLoaders.en)[Name]>;
};
