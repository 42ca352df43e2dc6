import { EmptyState } from '@courlis/ui';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Flame from 'lucide-react-native/icons/flame';
import Folder from 'lucide-react-native/icons/folder';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VIEW_ICONS } from '../../components/threads/viewIcons';
import type { InboxScope } from '../../data/threads';

interface InboxEmptyStateProps {
  scope: InboxScope;
  onChangeScope: (change: InboxScope) => void;
}

export function InboxEmptyState({
  scope: { view, filter },
  onChangeScope,
}: InboxEmptyStateProps): ReactNode {
  const { t } = useTranslation('inbox');
  const name = filter ?? view ?? 'folder';
  const text = { title: t(`empty.${name}.title`), message: t(`empty.${name}.message`) };
  if (filter) {
    return (
      <EmptyState
        {...text}
        icon={filter === 'hot' ? Flame : CheckCheck}
        action={{
          label: t('empty.clearFilter'),
          onPress: () => onChangeScope({ filter: undefined }),
        }}
      />
    );
  }
  if (view === 'inbox') {
    return (
      <EmptyState
        {...text}
        icon={CheckCheck}
        action={{
          label: t('empty.showAwaitingReply'),
          onPress: () => onChangeScope({ view: 'sent', filter: 'awaitingReply' }),
        }}
      />
    );
  }
  return (
    <EmptyState
      {...text}
      icon={view ? VIEW_ICONS[view] : Folder}
      tone="neutral"
      action={{
        label: t('empty.showInbox'),
        onPress: () => onChangeScope({ view: 'inbox', folderId: undefined }),
      }}
    />
  );
}
