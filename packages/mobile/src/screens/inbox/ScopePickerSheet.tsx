import { ListRow, OptionRow, SCREEN_MARGIN, Sheet, spacing, Text } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import FilePen from 'lucide-react-native/icons/file-pen';
import Folder from 'lucide-react-native/icons/folder';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { VIEW_ICONS } from '../../components/threads/viewIcons';
import type { ThreadView } from '../../data/api/generated';
import { useCustomFolders } from '../../data/folders';
import type { InboxScope } from '../../data/threads';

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
  const folders = useCustomFolders().filter(
    ({ mailboxId }) => !scope.mailboxId || mailboxId === scope.mailboxId,
  );

  function selectList({ view, folderId }: InboxScope): void {
    onClose();
    onChangeScope({ view, folderId, filter: undefined });
  }

  function openScreen(name: 'Drafts' | 'Outbox'): void {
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
          selected={folder.id === scope.folderId}
          onPress={() => selectList({ folderId: folder.id })}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sectionTitle: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.md },
});
