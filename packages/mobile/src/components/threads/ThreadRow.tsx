import { Touchable } from '@courlis/ui';
import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ThreadListItem } from '../../data/api/generated';
import { SwipeableRow } from './SwipeableRow';
import { buildArchiveCommand, buildMoveCommand, buildUnreadCommand } from './threadCommands';
import { ThreadRowContent } from './ThreadRowContent';

interface ThreadRowProps {
  thread: ThreadListItem;
  /** Undefined unless a selection is in progress. */
  isSelected?: boolean;
  onOpen: (threadId: string) => void;
  onToggleSelection: (threadId: string) => void;
}

function ThreadRowView({
  thread,
  isSelected,
  onOpen,
  onToggleSelection,
}: ThreadRowProps): ReactNode {
  const { t } = useTranslation('inbox');
  const isSelecting = isSelected !== undefined;
  const archiveCommand = isSelecting ? undefined : buildArchiveCommand([thread]);
  const trashCommand = isSelecting ? undefined : buildMoveCommand([thread], 'trash');
  const toggleSelection = (): void => onToggleSelection(thread.id);
  const accessibleCommands = [
    archiveCommand,
    trashCommand,
    buildUnreadCommand([thread]),
    { label: t('selection.select'), onPress: toggleSelection },
  ].filter((command) => !!command);

  return (
    <SwipeableRow
      itemId={thread.id}
      rightSwipeCommand={archiveCommand}
      leftSwipeCommand={trashCommand}
    >
      <Touchable
        aria-selected={isSelected}
        accessibilityActions={accessibleCommands.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          accessibleCommands.find(({ label }) => label === nativeEvent.actionName)?.onPress()
        }
        onPress={isSelecting ? toggleSelection : () => onOpen(thread.id)}
        onLongPress={toggleSelection}
      >
        <ThreadRowContent thread={thread} isSelected={isSelected} />
      </Touchable>
    </SwipeableRow>
  );
}

/** Compares by value, because a refetch gives a new object to every thread whose index changed. */
export const ThreadRow = memo(
  ThreadRowView,
  (previousProps, props) => replaceEqualDeep(previousProps, props) === previousProps,
);
