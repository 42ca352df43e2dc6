import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { type ApiError, isPlanError } from './apiError';
import { refetchEntitlement } from './billing';
import { subscribeToApiErrors } from './httpClient';

const LIMIT_NAMES = ['mailboxes', 'receptionist', 'letters', 'sms', 'call_minutes'] as const;

export type UpgradeReason = (typeof LIMIT_NAMES)[number] | 'expired' | 'other';

const usePromptStore = create<{ reason: UpgradeReason | null }>(() => ({ reason: null }));

/** Opens the prompt over the current screen, which keeps what the user was typing. */
export function showUpgradePrompt(reason: UpgradeReason): void {
  Keyboard.dismiss();
  usePromptStore.setState({ reason });
}

export function hideUpgradePrompt(): void {
  usePromptStore.setState({ reason: null });
}

function handleApiError(error: ApiError): void {
  if (isPlanError(error)) {
    const limitName = LIMIT_NAMES.find((name) => name === error.details.limit) ?? 'other';
    showUpgradePrompt(error.code === 'plan_expired' ? 'expired' : limitName);
    void refetchEntitlement();
  }
}

/** Returns the reason of the open prompt, and opens it whenever the plan refuses a request. */
export function useUpgradePromptReason(): UpgradeReason | null {
  useEffect(() => subscribeToApiErrors(handleApiError), []);
  useEffect(() => hideUpgradePrompt, []);
  return usePromptStore((state) => state.reason);
}
