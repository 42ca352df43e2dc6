import { showSnackbar } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  type Draft,
  type DraftContent,
  findLocalDraft,
  listRecipients,
  saveLocalDraft,
} from '../../data/compose/draftStore';
import { discardDraft } from '../../data/drafts';

function isEmptyContent(content: DraftContent): boolean {
  const { subject, body, attachments, recipientText } = content;
  return [
    subject,
    body.text,
    attachments,
    listRecipients(content),
    ...Object.values(recipientText),
  ].every(({ length }) => length === 0);
}

function buildUpdatedDraft(draft: Draft, content: DraftContent): Draft {
  // react-hook-form changes its values in place.
  const snapshot = { ...content, recipientText: { ...content.recipientText } };
  return { ...draft, content: snapshot, updatedAt: new Date().toISOString() };
}

/** Saves every change. The returned function stops saving and returns the final draft. */
export function useDraftAutosave(
  draft: Draft,
  { subscribe, getValues }: UseFormReturn<DraftContent>,
): () => Draft {
  const { t } = useTranslation('compose');
  const navigation = useNavigation();
  const isFinished = useRef(false);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          if (!isFinished.current) {
            saveLocalDraft(buildUpdatedDraft(draft, values));
          }
        },
      }),
    [draft, subscribe],
  );

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        const savedDraft = isFinished.current ? undefined : findLocalDraft(draft.id);
        isFinished.current = true;
        if (savedDraft && isEmptyContent(savedDraft.content)) {
          discardDraft(savedDraft);
        } else if (savedDraft) {
          showSnackbar(t('drafts.saved'));
        }
      }),
    [draft.id, navigation, t],
  );

  return () => {
    isFinished.current = true;
    return buildUpdatedDraft(draft, getValues());
  };
}
