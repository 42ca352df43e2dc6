/** The drafts on this phone. A draft stays here until the server has accepted its message. */

import { createPersistedStore, type PersistedStore } from '../../runtime/persistedStore';
import type { ErrorResponse, Participant, UploadResponse } from '../api/generated';

export type ComposeMode = 'new' | 'reply' | 'replyAll' | 'forward';
export type RecipientFieldName = 'to' | 'cc' | 'bcc';

export interface DraftAttachment extends UploadResponse {
  /** The picked file, or null for a file that only the server has. */
  uri: string | null;
}

export interface DraftBody {
  html: string;
  text: string;
}

export interface DraftContent extends Record<RecipientFieldName, Participant[]> {
  mode: ComposeMode;
  mailboxId: string;
  /** What was typed in each recipient field and is not a chip yet. */
  recipientText: Record<RecipientFieldName, string>;
  subject: string;
  body: DraftBody;
  /** Plain text that follows `body`. */
  signature: string;
  attachments: DraftAttachment[];
  /** The message that is answered or forwarded. The server appends its quote. */
  source: { id: string; threadId: string } | null;
  includesQuote: boolean;
  tracked: boolean;
  scheduleFollowUp: boolean;
  /** Undefined until the user picks a delay. The default is the shortest one. */
  followUpDelayDays?: number;
  pin: string | null;
}

export interface Draft {
  /** Also the id of the message, which makes a repeated send harmless. */
  id: string;
  content: DraftContent;
  updatedAt: string;
  hasServerCopy?: boolean;
  /** A send request has left the phone, so the server may have the message. */
  wasSubmitted?: boolean;
  /** Why the last send was refused. */
  refusal?: Pick<ErrorResponse, 'code' | 'details'>;
}

interface DraftState {
  drafts: Draft[];
}

export const useDraftStore = createPersistedStore<DraftState>('drafts', { drafts: [] });
export const useSecureDraftStore = createPersistedStore<DraftState>(
  'secureDrafts',
  { drafts: [] },
  'secureStorage',
);

export function listRecipients(message: Record<RecipientFieldName, Participant[]>): Participant[] {
  return [...message.to, ...message.cc, ...message.bcc];
}

export function listLocalDrafts(): Draft[] {
  return [...useSecureDraftStore.getState().drafts, ...useDraftStore.getState().drafts];
}

export function findLocalDraft(draftId: string): Draft | undefined {
  return listLocalDrafts().find(({ id }) => id === draftId);
}

export function useLocalDrafts(): Draft[] {
  return [...useSecureDraftStore().drafts, ...useDraftStore().drafts];
}

function removeFromStore(store: PersistedStore<DraftState>, draftId: string): void {
  const { drafts } = store.getState();
  if (drafts.some(({ id }) => id === draftId)) {
    store.setState({ drafts: drafts.filter(({ id }) => id !== draftId) });
  }
}

/** Keeps a draft that has a PIN in secure storage only. */
export function saveLocalDraft(draft: Draft): void {
  const isSecure = draft.content.pin !== null;
  (isSecure ? useSecureDraftStore : useDraftStore).setState(({ drafts }) => ({
    drafts: [draft, ...drafts.filter(({ id }) => id !== draft.id)],
  }));
  removeFromStore(isSecure ? useDraftStore : useSecureDraftStore, draft.id);
}

export function removeLocalDraft(draftId: string): void {
  removeFromStore(useDraftStore, draftId);
  removeFromStore(useSecureDraftStore, draftId);
}
