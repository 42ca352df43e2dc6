import { ListRow, Sheet } from '@courlis/ui';
import Folder from 'lucide-react-native/icons/folder';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCustomFolders } from '../../data/folders';
import type { DestinationRole } from '../../data/threadActions';
import type { ThreadFields } from '../../data/threadCache';
import { buildMoveCommand, type ThreadCommand } from './threadCommands';
import { applyUndoableChange } from './undoableActions';

const DESTINATION_ROLES: DestinationRole[] = ['inbox', 'archive', 'spam', 'trash'];

interface MoveSheetProps {
  threads: ThreadFields[];
  onSelect: (command: ThreadCommand) => void;
  onClose: () => void;
}

export function MoveSheet({ threads, onSelect, onClose }: MoveSheetProps): ReactNode {
  const { t } = useTranslation('inbox');
  const folderCommands = useCustomFolders()
    .filter((folder) => threads.every((thread) => thread.mailboxId === folder.mailboxId))
    .map((folder) => ({
      key: folder.id,
      label: folder.name,
      icon: Folder,
      onPress: () =>
        applyUndoableChange(
          threads,
          { type: 'moveToFolder', destination: folder.id },
          t('moved.folder', { count: threads.length, folder: folder.name }),
        ),
    }));
  const roleCommands = DESTINATION_ROLES.flatMap((role) => {
    const command = buildMoveCommand(threads, role);
    return command ? [{ ...command, key: role, label: t(`views.${role}`) }] : [];
  });
  return (
    <Sheet visible isList title={t('actions.move')} onClose={onClose}>
      {[...folderCommands, ...roleCommands].map((command) => (
        <ListRow
          key={command.key}
          icon={command.icon}
          label={command.label}
          chevron={false}
          onPress={() => onSelect(command)}
        />
      ))}
    </Sheet>
  );
}
