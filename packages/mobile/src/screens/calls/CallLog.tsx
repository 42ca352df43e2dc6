import { CardListSkeleton, Column, EmptyState, SCREEN_MARGIN, spacing, Text } from '@courlis/ui';
import { FlashList } from '@shopify/flash-list';
import { isSameDay } from 'date-fns';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { QueryView } from '../../components/QueryView';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import type { CallResponse } from '../../data/api/generated';
import { useCallListQuery } from '../../data/calls';
import { loadNextPage } from '../../data/pagination';
import { formatRelativeDay } from '../../i18n/formats';
import { CallCard } from './CallCard';

function CallLogItem({
  call,
  previousCall,
}: {
  call: CallResponse;
  previousCall?: CallResponse;
}): ReactNode {
  const startsDay = !previousCall || !isSameDay(previousCall.startedAt, call.startedAt);
  return (
    <Column gap="sm" style={startsDay ? styles.firstOfDay : styles.item}>
      {startsDay && (
        <Text role="heading" variant="label">
          {formatRelativeDay(call.startedAt)}
        </Text>
      )}
      <CallCard call={call} />
    </Column>
  );
}

interface CallLogProps {
  header: ReactElement;
  /** Whether an empty log says that calls will appear. */
  expectsCalls: boolean;
}

export function CallLog({ header, expectsCalls }: CallLogProps): ReactNode {
  const { t } = useTranslation('receptionist');
  const query = useCallListQuery();
  const refreshControl = usePullToRefresh(query.refetch);
  const emptyState = expectsCalls && (
    <EmptyState
      icon={PhoneIncoming}
      title={t('calls.emptyTitle')}
      message={t('calls.emptyMessage')}
    />
  );
  return (
    <FlashList
      data={query.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <CallLogItem call={item} previousCall={query.data?.[index - 1]} />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryView query={query} skeleton={<CardListSkeleton inset={false} />}>
          {() => emptyState}
        </QueryView>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => loadNextPage(query)}
      refreshControl={refreshControl}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: SCREEN_MARGIN, paddingTop: spacing.xs },
  item: { paddingTop: spacing.sm },
  firstOfDay: { paddingTop: spacing.lg },
});
