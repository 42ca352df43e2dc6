/** The mail actions, described once for swipes, toolbars, menus and screen readers. */

import type { IconSource } from '@courlis/ui';
import { t } from 'i18next';
import Folder from 'lucide-react-native/icons/folder';
import Mail from 'lucide-react-native/icons/mail';
import MailOpen from 'lucide-react-native/icons/mail-open';
import StarOff from 'lucide-react-native/icons/star-off';
import type { FolderResponse } from '../../data/api/generated';
import { type DestinationRole, enqueueThreadAction } from '../../data/threadActions';
import type { ThreadFields } from '../../data/threadCache';
import { applyUndoableChange, getCurrentRole } from './undoableActions';
import { VIEW_ICONS } from './viewIcons';

export interface ThreadCommand {
  label: string;
  icon: IconSource;
  onPress: () => void;
  destructive?: boolean;
}

/** Returns nothing when every thread is already at `destination`. */
export function buildMoveCommand(
  threads: ThreadFields[],
  destination: DestinationRole,
): ThreadCommand | undefined {
  if (threads.every((thread) => getCurrentRole(thread) === destination)) {
    return undefined;
  }
  return {
    label: t(`inbox:actions.moveTo.${destination}`),
    icon: VIEW_ICONS[destination],
    destructive: destination === 'trash',
    onPress: () =>
      applyUndoableChange(
        threads,
        { type: 'moveToRole', destination },
        t(`inbox:moved.${destination}`, { count: threads.length }),
      ),
  };
}

export function buildFolderCommand(threads: ThreadFields[], folder: FolderResponse): ThreadCommand {
  return {
    label: folder.name,
    icon: Folder,
    onPress: () =>
      applyUndoableChange(
        threads,
        { type: 'moveToFolder', destination: folder.id },
        t('inbox:moved.folder', { count: threads.length, folder: folder.name }),
      ),
  };
}

/** Archives threads of the inbox, and brings any others back to it. */
export function buildArchiveCommand(threads: ThreadFields[]): ThreadCommand | undefined {
  const isInInbox = threads.some((thread) => getCurrentRole(thread) === 'inbox');
  return buildMoveCommand(threads, isInInbox ? 'archive' : 'inbox');
}

export function buildUnreadCommand(threads: ThreadFields[]): ThreadCommand {
  const unread = !threads.some((thread) => thread.unread);
  return {
    label: t(unread ? 'inbox:actions.markUnread' : 'inbox:actions.markRead'),
    icon: unread ? Mail : MailOpen,
    onPress: () => enqueueThreadAction(threads, { type: 'unread', unread }),
  };
}

export function buildStarCommand(threads: ThreadFields[]): ThreadCommand {
  const starred = !threads.every((thread) => thread.starred);
  return {
    label: t(starred ? 'inbox:actions.star' : 'inbox:actions.unstar'),
    icon: starred ? VIEW_ICONS.starred : StarOff,
    onPress: () => enqueueThreadAction(threads, { type: 'star', starred }),
  };
}
