import type { ReactNode } from 'react';
import { UpgradePrompt } from '../components/billing/UpgradePrompt';
import { usePlanUpdates } from '../data/billing';
import { useBriefingEvents } from '../data/briefing';
import { useCallEvents } from '../data/calls';
import { useCrmEvents } from '../data/crmCache';
import { useCalendarUpdates } from '../data/events';
import { useFollowUpEvents } from '../data/followUps';
import { useLetterEvents } from '../data/letters';
import { useSyncProgressUpdates } from '../data/mailboxes';
import { useOutboxUpdates } from '../data/outbox';
import { useProposalEvents } from '../data/proposals';
import { useRealtimeConnection } from '../data/realtimeConnection';
import { useSessionExpiry } from '../data/session';
import { useThreadEvents } from '../data/threads';
import { useProfileLanguage } from '../data/user';
import { useWriteQueueReplay } from '../data/writeQueue/handlers';
import { PasskeyOffer } from '../screens/security/PasskeyOffer';
import { useNotifications } from './useNotifications';
import { useOnboardingRedirect } from './useOnboardingRedirect';

/** Runs the session's subscriptions, and hosts the sheets that can open over any screen. */
export function SignedInEffects(): ReactNode {
  useSessionExpiry();
  useProfileLanguage();
  useRealtimeConnection();
  useWriteQueueReplay();
  useThreadEvents();
  useOutboxUpdates();
  useSyncProgressUpdates();
  useCrmEvents();
  useCalendarUpdates();
  useFollowUpEvents();
  useBriefingEvents();
  useProposalEvents();
  useLetterEvents();
  useCallEvents();
  useOnboardingRedirect();
  usePlanUpdates();
  useNotifications();

  return (
    <>
      <PasskeyOffer />
      <UpgradePrompt />
    </>
  );
}
