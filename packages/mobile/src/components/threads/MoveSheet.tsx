import { ListRow, Sheet } from '@courlis/ui';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCustomFolders } from '../../data/folders';
import type { DestinationRole } from '../../data/threadActions';
import type { ThreadFields } from '../../data/threadCache';
import { NewFolderSheet } from './NewFolderSheet';
import { buildFolderCommand, buildMoveCommand, type ThreadCommand } from './threadCommands';

const DESTINATION_ROLES: DestinationRole[] = ['inbox', 'archive', 'spam', 'trash'];

function findSharedMailboxId(threads: ThreadFields[]): string | undefined {
  const mailboxId = threads[0]?.mailboxId;
  return threads.every((thread) => thread.mailboxId === mailboxId) ? mailboxId : undefined;
}

interface MoveSheetProps {
  threads: ThreadFields[];
  onSelect: (command: ThreadCommand) => void;
  onClose: () => void;
}

export function MoveSheet({ threads, onSelect, onClose }: MoveSheetProps): ReactNode {
  const { t } = useTranslation('inbox');
  const [isCreatingFolder, setIsCreatingFolder] = useState(false);
  const mailboxId = findSharedMailboxId(threads);
  const folderCommands = useCustomFolders()
    .filter((folder) => folder.mailboxId === mailboxId)
    .map((folder) => ({ ...buildFolderCommand(threads, folder), key: folder.id }));
  const roleCommands = DESTINATION_ROLES.flatMap((role) => {
    const command = buildMoveCommand(threads, role);
    return command ? [{ ...command, key: role, label: t(`views.${role}`) }] : [];
  });

  if (mailboxId && isCreatingFolder) {
    return (
      <NewFolderSheet
        mailboxId={mailboxId}
        onCreated={(folder) => onSelect(buildFolderCommand(threads, folder))}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet visible isList title={t('actions.move')} onClose={onClose}>
      {mailboxId && (
        <ListRow
          icon={FolderPlus}
          label={t('newFolder.title')}
          onPress={() => setIsCreatingFolder(true)}
        />
      )}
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
