import { Screen, ScrollContent, SettingsSkeleton } from '@courlis/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { StackHeader } from '../../components/StackHeader';
import { useAssistantTokensQuery } from '../../data/assistantTokens';
import { AiActivitySection } from '../assistants/AiActivitySection';
import { AssistantTokensSection } from '../assistants/AssistantTokensSection';
import { ConnectorsSection } from '../connectors/ConnectorsSection';

export function IntegrationsScreen(): ReactNode {
  const { t } = useTranslation('assistants');
  // One loading or error state for the screen, instead of one for each section.
  const query = useAssistantTokensQuery();
  return (
    <Screen header={<StackHeader title={t('integrations')} />}>
      <OfflineBanner />
      <QueryView query={query} skeleton={<SettingsSkeleton />}>
        {() => (
          <ScrollContent>
            <AssistantTokensSection />
            <ConnectorsSection />
            <AiActivitySection />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
