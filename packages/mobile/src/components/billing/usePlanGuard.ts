import { useHasFeature } from '../../data/billing';
import { showUpgradePrompt } from '../../data/upgradePrompt';

/** Returns `action`, or a function that opens the upgrade prompt once the plan has expired. */
export function usePlanGuard(action: () => void): () => void {
  return useHasFeature('write') ? action : () => showUpgradePrompt('expired');
}
