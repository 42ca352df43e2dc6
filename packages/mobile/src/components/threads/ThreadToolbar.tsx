import { ActionSheet, IconButton, type SheetAction } from '@courlis/ui';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderInput from 'lucide-react-native/icons/folder-input';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ThreadFields } from '../../data/threadCache';
import { formatDayAndTime } from '../../i18n/formats';
import { EraseThreadsButton, isErasable } from './EraseThreadsButton';
import { MoveSheet } from './MoveSheet';
import { SnoozeSheet } from './SnoozeSheet';
import {
  buildArchiveCommand,
  buildMoveCommand,
  buildStarCommand,
  buildUnreadCommand,
  type ThreadCommand,
} from './threadCommands';
import { applyUndoableChange } from './undoableActions';
import { VIEW_ICONS } from './viewIcons';

interface ThreadToolbarProps {
  threads: ThreadFields[];
  menuTitle: string;
  /** Listed in the menu after the sorting actions. */
  extraActions?: SheetAction[];
  /** Called just before an action after which the user is finished with the threads. */
  onFinish: () => void;
}

/** The header buttons and the menu that sort one open thread or a selection of threads. */
export function ThreadToolbar({
  threads,
  menuTitle,
  extraActions = [],
  onFinish,
}: ThreadToolbarProps): ReactNode {
  const { t } = useTranslation(['inbox', 'common']);
  const [openSheet, setOpenSheet] = useState<'menu' | 'snooze' | 'move' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function finishWith(runAction: () => void): void {
    closeSheet();
    onFinish();
    runAction();
  }

  function toFinalCommand(command: ThreadCommand | undefined): ThreadCommand | undefined {
    return command && { ...command, onPress: () => finishWith(command.onPress) };
  }

  function setSnoozeTime(time: Date | null): void {
    const message = time ? t('snooze.done', { time: formatDayAndTime(time) }) : t('snooze.ended');
    const snoozedUntil = time?.toISOString() ?? null;
    finishWith(() => applyUndoableChange(threads, { type: 'snooze', snoozedUntil }, message));
  }

  const canErase = threads.every(isErasable);
  const buttonCommands = [
    buildArchiveCommand(threads),
    !canErase && buildMoveCommand(threads, 'trash'),
  ];
  const menuActions = [
    toFinalCommand(buildUnreadCommand(threads)),
    buildStarCommand(threads),
    threads.every((thread) => thread.folderRoles.includes('inbox')) && {
      label: t('actions.snooze'),
      icon: VIEW_ICONS.snoozed,
      onPress: () => setOpenSheet('snooze'),
    },
    threads.some((thread) => thread.snoozedUntil) && {
      label: t('actions.unsnooze'),
      icon: AlarmClockOff,
      onPress: () => setSnoozeTime(null),
    },
    { label: t('actions.move'), icon: FolderInput, onPress: () => setOpenSheet('move') },
    toFinalCommand(buildMoveCommand(threads, 'spam')),
    ...extraActions,
  ].filter((action) => !!action);

  return (
    <>
      {buttonCommands
        .filter((command) => !!command)
        .map(({ label, icon, onPress }) => (
          <IconButton key={label} icon={icon} label={label} onPress={() => finishWith(onPress)} />
        ))}
      {canErase && <EraseThreadsButton threads={threads} onErased={onFinish} />}
      <IconButton
        icon={Ellipsis}
        label={t('common:moreActions')}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        visible={openSheet === 'menu'}
        title={menuTitle}
        actions={menuActions}
        onClose={closeSheet}
      />
      {openSheet === 'snooze' && <SnoozeSheet onSelect={setSnoozeTime} onClose={closeSheet} />}
      {openSheet === 'move' && (
        <MoveSheet
          threads={threads}
          onSelect={(command) => finishWith(command.onPress)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
