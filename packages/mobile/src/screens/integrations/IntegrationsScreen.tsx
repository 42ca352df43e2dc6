import { Screen, ScrollContent } from '@courlis/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/OfflineBanner';
import { StackHeader } from '../../components/StackHeader';
import { AiActivitySection } from '../assistants/AiActivitySection';
import { AssistantTokensSection } from '../assistants/AssistantTokensSection';
import { ConnectorsSection } from '../connectors/ConnectorsSection';

export function IntegrationsScreen(): ReactNode {
  const { t } = useTranslation('assistants');
  return (
    <Screen header={<StackHeader title={t('integrations')} />}>
      <OfflineBanner />
      <ScrollContent>
        <AssistantTokensSection />
        <ConnectorsSection />
        <AiActivitySection />
      </ScrollContent>
    </Screen>
  );
}
