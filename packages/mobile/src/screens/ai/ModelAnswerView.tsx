import { Skeleton, SkeletonLines } from '@courlis/ui';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorBanner } from '../../components/ErrorBanner';

interface ModelAnswerViewProps<Answer> {
  query: UseQueryResult<Answer>;
  children: (answer: Answer) => ReactNode;
}

/** Renders the model's answer inside a card, or else the wait for it or its failure. */
export function ModelAnswerView<Answer>({
  query,
  children,
}: ModelAnswerViewProps<Answer>): ReactNode {
  if (query.isPending || query.isFetching) {
    return (
      <Skeleton>
        <SkeletonLines />
      </Skeleton>
    );
  }
  if (query.isError) {
    return <ErrorBanner error={query.error} onRetry={() => void query.refetch()} />;
  }
  return children(query.data);
}
