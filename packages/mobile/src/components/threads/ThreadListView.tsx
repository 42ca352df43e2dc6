import { FLOATING_BUTTON_INSET, RowListSkeleton, SCREEN_MARGIN } from '@courlis/ui';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { type RefreshControlProps, ScrollView, StyleSheet, View } from 'react-native';
import { loadNextPage } from '../../data/pagination';
import type { ThreadList } from '../../data/threads';
import { ErrorBanner } from '../ErrorBanner';
import { QueryView } from '../QueryView';
import { ThreadRow } from './ThreadRow';
import type { ThreadSelection } from './useThreadSelection';

/** New mail would otherwise be inserted above the visible area. */
const SCROLL_ANCHORING = { disabled: true };

function ListFooter({ query }: Pick<ThreadList, 'query'>): ReactNode {
  if (query.isFetchingNextPage) {
    return <RowListSkeleton rowCount={2} />;
  }
  return (
    <View style={styles.footer}>
      {query.isFetchNextPageError && (
        <ErrorBanner error={query.error} onRetry={() => loadNextPage(query)} />
      )}
    </View>
  );
}

interface ThreadListViewProps {
  list: ThreadList;
  selection: ThreadSelection;
  /** Must keep its identity between renders, or every row renders again. */
  onOpenThread: (threadId: string) => void;
  header?: ReactElement;
  emptyState: ReactNode;
  refreshControl?: ReactElement<RefreshControlProps>;
}

export function ThreadListView({
  list: { query, threads, dropDistantPages },
  selection,
  onOpenThread,
  header,
  emptyState,
  refreshControl,
}: ThreadListViewProps): ReactNode {
  const isSelecting = selection.threads.length > 0;
  return (
    <QueryView query={query} skeleton={<RowListSkeleton />}>
      {() =>
        threads.length === 0 ? (
          <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.emptyContent}>
            {header}
            {query.hasNextPage && query.isFetching ? <RowListSkeleton /> : emptyState}
          </ScrollView>
        ) : (
          <FlashList
            data={threads}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <ThreadRow
                thread={item}
                isSelected={isSelecting ? selection.threads.includes(item) : undefined}
                onOpen={onOpenThread}
                onToggleSelection={selection.toggleThread}
              />
            )}
            ListHeaderComponent={header}
            ListFooterComponent={<ListFooter query={query} />}
            maintainVisibleContentPosition={SCROLL_ANCHORING}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            onStartReached={dropDistantPages}
            onEndReached={() => loadNextPage(query)}
            onEndReachedThreshold={1}
          />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1, paddingBottom: FLOATING_BUTTON_INSET },
  footer: {
    minHeight: FLOATING_BUTTON_INSET,
    padding: SCREEN_MARGIN,
    paddingRight: FLOATING_BUTTON_INSET,
  },
});
