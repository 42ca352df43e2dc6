import { FloatingButton, RowListSkeleton, Screen } from '@courlis/ui';
import PenLine from 'lucide-react-native/icons/pen-line';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { MailboxStatusBanners } from '../../components/MailboxStatusBanners';
import { OfflineBanner } from '../../components/OfflineBanner';
import { SelectionHeader } from '../../components/threads/SelectionHeader';
import { ThreadListView } from '../../components/threads/ThreadListView';
import { useThreadSelection } from '../../components/threads/useThreadSelection';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import { syncAllMailboxes, useMailboxListQuery } from '../../data/mailboxes';
import { type InboxScope, useThreadCountsQuery, useThreadList } from '../../data/threads';
import { formatRelativeTime } from '../../i18n/formats';
import type { TabScreenProps } from '../../navigation/routes';
import { OutboxBanner } from '../outbox/OutboxBanner';
import { AccountBanner } from './AccountBanner';
import { FilterBar } from './FilterBar';
import { InboxEmptyState } from './InboxEmptyState';
import { InboxHeader } from './InboxHeader';
import { NewslettersRow } from './NewslettersRow';
import { NoMailboxScreen } from './NoMailboxScreen';
import { useInboxScope } from './useInboxScope';

export function InboxScreen({ navigation, route }: TabScreenProps<'Inbox'>): ReactNode {
  const { t } = useTranslation('inbox');
  const { data: mailboxes } = useMailboxListQuery();
  const scope = useInboxScope(route.params);
  const { filter, ...unfilteredScope } = scope;
  const list = useThreadList(scope);
  const { data: counts, refetch: refetchCounts } = useThreadCountsQuery(unfilteredScope);
  const selection = useThreadSelection(list.threads);
  const refreshControl = usePullToRefresh(() =>
    Promise.all([syncAllMailboxes(), list.query.refetch(), refetchCounts()]),
  );
  const openThread = useCallback(
    (threadId: string) => navigation.navigate('Thread', { threadId }),
    [navigation],
  );

  function changeScope(change: InboxScope): void {
    selection.clear();
    navigation.setParams(change);
  }

  if (mailboxes?.length === 0) {
    return <NoMailboxScreen />;
  }

  const isSyncing = mailboxes?.some(({ isActive, status }) => isActive && status === 'syncing');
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
      <MailboxStatusBanners />
      <OutboxBanner />
      <AccountBanner />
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
        emptyState={
          isSyncing ? (
            <RowListSkeleton />
          ) : (
            <InboxEmptyState scope={scope} onChangeScope={changeScope} />
          )
        }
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
