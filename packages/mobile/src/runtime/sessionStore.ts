import { create } from 'zustand';

interface SessionState {
  /** Null while signed out. */
  token: string | null;
  /** True after the sign-in that created the account, until the app restarts. */
  isNewUser: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ token: null, isNewUser: false }));
