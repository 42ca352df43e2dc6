import { hideSnackbar, showSnackbar } from '@courlis/ui';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { t } from 'i18next';
import { useEffect } from 'react';
import { getLanguage } from '../i18n';
import { getServices, type KeyValueStorage } from '../runtime/services';
import { useSessionStore } from '../runtime/sessionStore';
import {
  deleteCurrentSession,
  sendSignInCode,
  type SignInResponse,
  signInWithCode,
} from './api/generated';
import { getAuthorizationHeaders, subscribeToApiErrors } from './httpClient';
import { queryClient } from './queryClient';
import { USER_QUERY_KEY } from './user';
import { loadUserStores, resetUserStores } from './userStores';

export const TOKEN_KEY = 'sessionToken';
/** The id of the user whose cache, drafts and queued writes are on the device. */
export const USER_ID_KEY = 'userId';

async function clearStorage(storage: KeyValueStorage): Promise<void> {
  const keys = await storage.getAllKeys();
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}

async function eraseLocalData(): Promise<void> {
  const { storage, secureStorage, files, push } = getServices();
  queryClient.clear();
  await resetUserStores();
  await Promise.all([
    clearStorage(storage),
    clearStorage(secureStorage),
    files.deleteAllFiles(),
    push.cancelAll(),
  ]);
}

export async function restoreSession(): Promise<void> {
  const { storage, secureStorage } = getServices();
  const [token, userId] = await Promise.all([
    secureStorage.getItem(TOKEN_KEY),
    storage.getItem(USER_ID_KEY),
    loadUserStores(),
  ]);
  // The iOS keychain outlives an uninstall; without `userId` the token is from an earlier install.
  useSessionStore.setState({ token: userId ? token : null, isNewUser: false });
}

export async function startSession({ token, user, isNewUser }: SignInResponse): Promise<void> {
  const { storage, secureStorage } = getServices();
  if ((await storage.getItem(USER_ID_KEY)) !== user.id) {
    await eraseLocalData();
  }
  await storage.setItem(USER_ID_KEY, user.id);
  await secureStorage.setItem(TOKEN_KEY, token);
  hideSnackbar();
  useSessionStore.setState({ token, isNewUser });
  queryClient.setQueryData(USER_QUERY_KEY, user);
}

/** Handles a refused token. Drafts and queued writes stay for the same user's next sign-in. */
export async function expireSession(): Promise<void> {
  if (!useSessionStore.getState().token) {
    return;
  }
  useSessionStore.setState({ token: null });
  showSnackbar(t('errors.unauthorized'));
  const { secureStorage, push } = getServices();
  await Promise.all([secureStorage.removeItem(TOKEN_KEY), push.cancelAll()]);
}

export async function signOut(): Promise<void> {
  const headers = getAuthorizationHeaders();
  useSessionStore.setState({ token: null });
  // Signing out works offline: the token is erased here even when its revocation fails.
  await Promise.all([eraseLocalData(), deleteCurrentSession({ headers }).catch(() => undefined)]);
}

export function useSessionExpiry(): void {
  useEffect(
    () =>
      subscribeToApiErrors((error) => {
        if (error.code === 'unauthorized') {
          void expireSession();
        }
      }),
    [],
  );
}

export async function describeDevice(): Promise<{ deviceId: string; deviceName: string }> {
  const { device } = getServices();
  return { deviceId: await device.getId(), deviceName: device.getName() };
}

export function useSendSignInCodeMutation(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (email) => sendSignInCode({ email, locale: getLanguage() }),
    meta: { showsOwnError: true },
  });
}

export function useCodeSignInMutation(email: string): UseMutationResult<void, Error, string> {
  return useMutation({
    async mutationFn(code) {
      const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;
      const device = await describeDevice();
      await startSession(
        await signInWithCode({ email, code, locale: getLanguage(), timezone, ...device }),
      );
    },
    meta: { showsOwnError: true },
  });
}
