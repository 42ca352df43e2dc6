import { showSnackbar } from '@courlis/ui';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../data/apiError';
import type { Draft } from '../../data/compose/draftStore';
import {
  findQueuedSend,
  queueSend,
  UNDO_WINDOW_MS,
  withdrawSend,
} from '../../data/compose/sending';
import { useIsOnline } from '../../data/connectivity';
import { formatDayAndTime } from '../../i18n/formats';
import { getServices } from '../../runtime/services';

/** Returns the function that queues a draft, closes Compose and offers Undo. */
export function useSendDraft(): (draft: Draft, sendAt: Date | null) => void {
  const { t } = useTranslation(['compose', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  async function undoSend({ id, content }: Draft): Promise<void> {
    try {
      const draft = await withdrawSend(id, content.pin);
      navigation.dispatch(StackActions.push('Compose', { draftId: draft.id }));
    } catch (error) {
      showSnackbar(getErrorMessage(error));
    }
  }

  function describeSend(sendAt: Date | null): string {
    if (sendAt) {
      return t('send.scheduled', { time: formatDayAndTime(sendAt) });
    }
    return t(isOnline ? 'send.started' : 'send.offline');
  }

  return (draft, sendAt) => {
    // A second tap can arrive while the screen is closing.
    if (findQueuedSend(draft.id)) {
      return;
    }
    queueSend(draft, sendAt);
    getServices().triggerHaptic('success');
    navigation.goBack();
    showSnackbar(describeSend(sendAt), {
      action: { label: t('common:undo'), onPress: () => void undoSend(draft) },
      durationMs: UNDO_WINDOW_MS,
    });
  };
}
