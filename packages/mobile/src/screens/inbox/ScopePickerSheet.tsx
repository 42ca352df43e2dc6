import { ListRow, OptionRow, SCREEN_MARGIN, Sheet, spacing, Text } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import AtSign from 'lucide-react-native/icons/at-sign';
import Clock from 'lucide-react-native/icons/clock';
import FilePen from 'lucide-react-native/icons/file-pen';
import Folder from 'lucide-react-native/icons/folder';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { VIEW_ICONS } from '../../components/threads/viewIcons';
import type { ThreadView } from '../../data/api/generated';
import { useCustomFolders } from '../../data/folders';
import { useMailboxListQuery } from '../../data/mailboxes';
import type { InboxScope } from '../../data/threads';
import { MailboxFilter } from './MailboxFilter';

const RECEIVED_VIEWS: ThreadView[] = ['inbox', 'newsletters', 'starred', 'snoozed'];
const FILED_VIEWS: ThreadView[] = ['sent', 'archive', 'all', 'spam', 'trash'];

interface ScopePickerSheetProps {
  scope: InboxScope;
  onChangeScope: (change: InboxScope) => void;
  onClose: () => void;
}

export function ScopePickerSheet({
  scope,
  onChangeScope,
  onClose,
}: ScopePickerSheetProps): ReactNode {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const { data: mailboxes = [] } = useMailboxListQuery();
  const showsFolderMailbox = mailboxes.length > 1 && !scope.mailboxId;
  const folders = useCustomFolders().filter(
    ({ mailboxId }) => !scope.mailboxId || mailboxId === scope.mailboxId,
  );

  function selectList({ view, folderId }: InboxScope): void {
    onClose();
    onChangeScope({ view, folderId, filter: undefined });
  }

  function selectMailbox(mailboxId: string | undefined): void {
    onClose();
    onChangeScope({ mailboxId, folderId: undefined });
  }

  function openScreen(name: 'Drafts' | 'Outbox' | 'Mailboxes'): void {
    onClose();
    navigation.navigate(name);
  }

  function renderView(view: ThreadView): ReactNode {
    return (
      <OptionRow
        key={view}
        icon={VIEW_ICONS[view]}
        label={t(`views.${view}`)}
        selected={view === scope.view}
        onPress={() => selectList({ view })}
      />
    );
  }

  return (
    <Sheet visible isList title={t('picker.title')} onClose={onClose}>
      <MailboxFilter mailboxId={scope.mailboxId} onChange={selectMailbox} />
      {RECEIVED_VIEWS.map(renderView)}
      <ListRow icon={FilePen} label={t('picker.drafts')} onPress={() => openScreen('Drafts')} />
      <ListRow icon={Clock} label={t('picker.outbox')} onPress={() => openScreen('Outbox')} />
      {FILED_VIEWS.map(renderView)}
      {folders.length > 0 && (
        <Text role="heading" variant="label" style={styles.sectionTitle}>
          {t('picker.folders')}
        </Text>
      )}
      {folders.map((folder) => (
        <OptionRow
          key={folder.id}
          icon={Folder}
          label={folder.name}
          description={
            showsFolderMailbox
              ? mailboxes.find(({ id }) => id === folder.mailboxId)?.address
              : undefined
          }
          selected={folder.id === scope.folderId}
          onPress={() => selectList({ folderId: folder.id })}
        />
      ))}
      <Divider />
      <ListRow icon={AtSign} label={t('picker.manage')} onPress={() => openScreen('Mailboxes')} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sectionTitle: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.md },
});
