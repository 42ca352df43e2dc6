import { Card, Row, Skeleton, SkeletonLines, Text } from '@courlis/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContactSummary } from '../../data/api/generated';
import { useContactOverviewQuery } from '../../data/contacts';
import { ErrorBanner } from '../ErrorBanner';
import { ScoreBadge } from '../ScoreBadge';
import { ScoreBreakdown } from '../tracking/ScoreBreakdown';
import { ScoreChart } from './ScoreChart';

export function IntentCard({ contact }: { contact: ContactSummary }): ReactNode {
  const { t } = useTranslation('contacts');
  const { data: overview, error, isLoading, refetch } = useContactOverviewQuery(contact.id);
  return (
    <Card>
      <Row gap="sm">
        <Text role="heading" variant="label" flex>
          {t('intent.title')}
        </Text>
        <ScoreBadge score={contact.intentScore} />
      </Row>
      {isLoading && (
        <Skeleton>
          <SkeletonLines />
        </Skeleton>
      )}
      {overview?.scoreHistory.some(({ score }) => score > 0) && (
        <ScoreChart scores={overview.scoreHistory.map(({ score }) => score)} />
      )}
      {overview ? (
        <ScoreBreakdown components={overview.scoreBreakdown} />
      ) : (
        <ErrorBanner error={error} onRetry={refetch} />
      )}
    </Card>
  );
}
