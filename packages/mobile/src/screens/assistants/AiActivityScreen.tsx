import { EmptyState, RowListSkeleton, Screen } from '@courlis/ui';
import { FlashList } from '@shopify/flash-list';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { StackHeader } from '../../components/StackHeader';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import { useAiActivityQuery } from '../../data/ai';
import { loadNextPage } from '../../data/pagination';
import type { RootScreenProps } from '../../navigation/routes';
import { AiActivityRow } from './AiActivityRow';

export function AiActivityScreen({ navigation }: RootScreenProps<'AiActivity'>): ReactNode {
  const { t } = useTranslation(['assistants', 'chat']);
  const query = useAiActivityQuery();
  const refreshControl = usePullToRefresh(query.refetch);
  return (
    <Screen header={<StackHeader title={t('activity.title')} />}>
      <OfflineBanner />
      <QueryView query={query} skeleton={<RowListSkeleton />}>
        {(activities) =>
          activities.length === 0 ? (
            <EmptyState
              icon={Sparkles}
              title={t('activity.emptyTitle')}
              message={t('activity.description')}
              action={{ label: t('chat:title'), onPress: () => navigation.navigate('Chat') }}
            />
          ) : (
            <FlashList
              data={activities}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => <AiActivityRow activity={item} />}
              maintainVisibleContentPosition={{ disabled: true }}
              onEndReached={() => loadNextPage(query)}
              refreshControl={refreshControl}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
