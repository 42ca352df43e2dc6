import { FloatingButton, Screen } from '@courlis/ui';
import PenLine from 'lucide-react-native/icons/pen-line';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/OfflineBanner';
import { SelectionHeader } from '../../components/threads/SelectionHeader';
import { ThreadListView } from '../../components/threads/ThreadListView';
import { useThreadSelection } from '../../components/threads/useThreadSelection';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import { type InboxScope, useThreadCountsQuery, useThreadList } from '../../data/threads';
import { formatRelativeTime } from '../../i18n/formats';
import type { TabScreenProps } from '../../navigation/routes';
import { FilterBar } from './FilterBar';
import { InboxEmptyState } from './InboxEmptyState';
import { InboxHeader } from './InboxHeader';
import { NewslettersRow } from './NewslettersRow';

export function InboxScreen({ navigation, route }: TabScreenProps<'Inbox'>): ReactNode {
  const { t } = useTranslation('inbox');
  const { view = 'inbox', mailboxId, folderId, filter } = route.params ?? {};
  const scope: InboxScope = { view: folderId ? undefined : view, mailboxId, folderId, filter };
  const list = useThreadList(scope);
  const { data: counts, refetch: refetchCounts } = useThreadCountsQuery({
    ...scope,
    filter: undefined,
  });
  const selection = useThreadSelection(list.threads);
  const refreshControl = usePullToRefresh(() =>
    Promise.all([list.query.refetch(), refetchCounts()]),
  );
  const openThread = useCallback(
    (threadId: string) => navigation.navigate('Thread', { threadId }),
    [navigation],
  );

  function changeScope(change: InboxScope): void {
    selection.clear();
    navigation.setParams(change);
  }

  const isSelecting = selection.threads.length > 0;
  const newsletterCount = scope.view === 'inbox' && !filter ? counts?.unreadNewsletters : 0;
  const offlineMessage =
    list.query.data &&
    t('offline', { time: formatRelativeTime(new Date(list.query.dataUpdatedAt)) });
  return (
    <Screen
      isTab
      header={
        isSelecting ? (
          <SelectionHeader selection={selection} />
        ) : (
          <InboxHeader scope={scope} onChangeScope={changeScope} />
        )
      }
    >
      <OfflineBanner message={offlineMessage} />
      <FilterBar scope={scope} counts={counts} onChangeScope={changeScope} />
      <ThreadListView
        key={JSON.stringify(scope)}
        list={list}
        selection={selection}
        onOpenThread={openThread}
        refreshControl={refreshControl}
        header={
          newsletterCount ? (
            <NewslettersRow
              unreadCount={newsletterCount}
              onPress={() => changeScope({ view: 'newsletters' })}
            />
          ) : undefined
        }
        emptyState={<InboxEmptyState scope={scope} onChangeScope={changeScope} />}
      />
      {!isSelecting && (
        <FloatingButton
          icon={PenLine}
          label={t('compose')}
          onPress={() => navigation.navigate('Compose', {})}
        />
      )}
    </Screen>
  );
}
