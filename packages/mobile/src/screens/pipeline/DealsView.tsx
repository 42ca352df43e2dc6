import { EmptyState } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import type { PipelineResponse } from '../../data/api/generated';
import { usePipelineQuery } from '../../data/deals';
import { Board } from './board/Board';
import { BoardSkeleton } from './board/BoardSkeleton';
import { PipelineSummary } from './PipelineSummary';

const INITIAL_CARD_LIMIT = 10;
const MAX_CARD_LIMIT = 5000;

export function DealsView({ searchText }: { searchText: string }): ReactNode {
  const { t } = useTranslation('pipeline');
  const navigation = useNavigation();
  const [limit, setLimit] = useState(INITIAL_CARD_LIMIT);
  const query = usePipelineQuery({ q: searchText, limit });

  function loadMoreCards(): void {
    if (!query.isPlaceholderData) {
      setLimit(Math.min(limit * 2, MAX_CARD_LIMIT));
    }
  }

  function renderPipeline({ columns }: PipelineResponse): ReactNode {
    if (columns.some(({ dealCount }) => dealCount > 0)) {
      return (
        <>
          <PipelineSummary stages={columns} />
          <Board columns={columns} isFiltered={Boolean(searchText)} onLoadMore={loadMoreCards} />
        </>
      );
    }
    if (searchText) {
      return (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t('noMatchTitle')}
          message={t('noMatchMessage')}
        />
      );
    }
    return (
      <EmptyState
        icon={SquareKanban}
        title={t('emptyTitle')}
        message={t('emptyMessage')}
        action={{ label: t('addFirstDeal'), onPress: () => navigation.navigate('NewDeal') }}
      />
    );
  }

  return (
    <QueryView query={query} skeleton={<BoardSkeleton />}>
      {renderPipeline}
    </QueryView>
  );
}
