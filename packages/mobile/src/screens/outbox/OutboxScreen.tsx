import { EmptyState, Screen, SCREEN_MARGIN, spacing } from '@courlis/ui';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { StackHeader } from '../../components/StackHeader';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import { useOutbox } from '../../data/outbox';
import { loadNextPage } from '../../data/pagination';
import type { RootScreenProps } from '../../navigation/routes';
import { OutboxCard } from './OutboxCard';

export function OutboxScreen({ navigation }: RootScreenProps<'Outbox'>): ReactNode {
  const { t } = useTranslation('compose');
  const { items, serverQuery } = useOutbox();
  return (
    <Screen header={<StackHeader title={t('outbox.title')} />}>
      <OfflineBanner />
      <FlatList
        data={items}
        keyExtractor={({ messageId }) => messageId}
        renderItem={({ item }) => <OutboxCard item={item} />}
        refreshControl={usePullToRefresh(serverQuery.refetch)}
        onEndReached={() => loadNextPage(serverQuery)}
        contentContainerStyle={items.length > 0 ? styles.cards : styles.empty}
        ListEmptyComponent={
          <QueryView query={serverQuery}>
            {() => (
              <EmptyState
                icon={CheckCheck}
                title={t('outbox.emptyTitle')}
                message={t('outbox.emptyMessage')}
                action={{ label: t('drafts.write'), onPress: () => navigation.navigate('Compose') }}
              />
            )}
          </QueryView>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md, padding: SCREEN_MARGIN, paddingTop: spacing.xs },
  empty: { flexGrow: 1 },
});
