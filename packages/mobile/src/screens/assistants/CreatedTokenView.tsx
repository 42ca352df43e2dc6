import { Banner, Button, Card, Screen, ScrollContent, Section, Text } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { copyToClipboard } from '../../components/copyToClipboard';
import { StackHeader } from '../../components/StackHeader';
import type { CreatedAssistantToken } from '../../data/api/generated';

function buildClientConfiguration({ mcpUrl, token }: CreatedAssistantToken): string {
  const server = { type: 'http', url: mcpUrl, headers: { Authorization: `Bearer ${token}` } };
  return JSON.stringify({ mcpServers: { courlis: server } }, null, 2);
}

function CopyableCard({ text, copyLabel }: { text: string; copyLabel: string }): ReactNode {
  return (
    <Card>
      <Text selectable variant="figureSmall" color="textBody">
        {text}
      </Text>
      <Button
        variant="tonal"
        size="small"
        icon={Copy}
        label={copyLabel}
        onPress={() => copyToClipboard(text)}
      />
    </Card>
  );
}

export function CreatedTokenView({ token }: { token: CreatedAssistantToken }): ReactNode {
  const { t } = useTranslation(['assistants', 'common']);
  const navigation = useNavigation();
  return (
    <Screen
      header={<StackHeader isModal title={token.label} />}
      footer={
        <Button variant="primary" label={t('common:done')} onPress={() => navigation.goBack()} />
      }
    >
      <ScrollContent>
        <Banner icon={KeyRound} message={t('created.shownOnce')} />
        <Section title={t('created.token')}>
          <CopyableCard text={token.token} copyLabel={t('created.copyToken')} />
        </Section>
        <Section title={t('created.configuration')} footnote={t('created.configurationHint')}>
          <CopyableCard
            text={buildClientConfiguration(token)}
            copyLabel={t('created.copyConfiguration')}
          />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
