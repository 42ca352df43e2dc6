import type { ReactNode } from 'react';
import { UpgradePrompt } from '../components/billing/UpgradePrompt';
import { usePlanUpdates } from '../data/billing';
import { PasskeyOffer } from '../screens/security/PasskeyOffer';
import { useNotifications } from './useNotifications';

/** Follows the plan and notifications, and hosts the sheets that can open over any screen. */
export function AccountEffects(): ReactNode {
  usePlanUpdates();
  useNotifications();
  return (
    <>
      <PasskeyOffer />
      <UpgradePrompt />
    </>
  );
}
