import { CardListSkeleton, Section } from '@courlis/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import { IntegrationKind } from '../../data/api/generated';
import { useIntegrationsQuery } from '../../data/integrations';
import { ConnectorCard } from './ConnectorCard';

const STATUS_REFETCH_INTERVAL_MS = 10_000;

export function ConnectorsSection(): ReactNode {
  const { t } = useTranslation('integrations');
  const query = useIntegrationsQuery(STATUS_REFETCH_INTERVAL_MS);
  return (
    <Section title={t('connectors.title')}>
      <QueryView query={query} skeleton={<CardListSkeleton inset={false} />}>
        {() =>
          Object.values(IntegrationKind).map((kind) => <ConnectorCard key={kind} kind={kind} />)
        }
      </QueryView>
    </Section>
  );
}
