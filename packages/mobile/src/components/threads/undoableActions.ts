import { showSnackbar } from '@courlis/ui';
import { t } from 'i18next';
import { getCachedCustomFolders } from '../../data/folders';
import {
  type DestinationRole,
  enqueueThreadAction,
  type ThreadChange,
} from '../../data/threadActions';
import { captureThreadLists, type ThreadFields } from '../../data/threadCache';
import { getServices } from '../../runtime/services';

/** A thread can span folders. The first of these roles that it has says where it is. */
const ROLE_PRECEDENCE: DestinationRole[] = ['inbox', 'trash', 'spam', 'archive'];

export function getCurrentRole(thread: ThreadFields): DestinationRole | undefined {
  return ROLE_PRECEDENCE.find((role) => thread.folderRoles.includes(role));
}

function getReverseMove(thread: ThreadFields): ThreadChange {
  const role = getCurrentRole(thread) ?? 'archive';
  const folder = getCachedCustomFolders().find(({ id }) => thread.folderIds.includes(id));
  return folder && role === 'archive'
    ? { type: 'moveToFolder', destination: folder.id }
    : { type: 'moveToRole', destination: role };
}

function revertChange(thread: ThreadFields, change: ThreadChange): void {
  if (change.type !== 'snooze') {
    enqueueThreadAction([thread], getReverseMove(thread));
  }
  if (change.type === 'snooze' || thread.snoozedUntil) {
    enqueueThreadAction([thread], { type: 'snooze', snoozedUntil: thread.snoozedUntil });
  }
}

/** Moves or snoozes `threads` and shows `message` with Undo. */
export function applyUndoableChange(
  threads: ThreadFields[],
  change: Exclude<ThreadChange, { type: 'unread' | 'star' }>,
  message: string,
): void {
  const restoreLists = captureThreadLists();
  enqueueThreadAction(threads, change);
  getServices().triggerHaptic('impact');
  showSnackbar(message, {
    action: {
      label: t('undo'),
      onPress() {
        restoreLists();
        threads.forEach((thread) => revertChange(thread, change));
      },
    },
  });
}
