import { IconAvatar, ListGroup, ListRow, RowListSkeleton, Section } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlanGuard } from '../../components/billing/usePlanGuard';
import { QueryView } from '../../components/QueryView';
import type { AssistantTokenResponse } from '../../data/api/generated';
import { useAssistantTokensQuery } from '../../data/assistantTokens';
import { formatDayAndTime } from '../../i18n/formats';

function TokenRow({ token }: { token: AssistantTokenResponse }): ReactNode {
  const { t } = useTranslation('assistants');
  const navigation = useNavigation();
  const scopeNames = token.scopes.map((scope) => t(`scopes.${scope}.name`)).join(' · ');
  const usage = token.lastUsedAt
    ? t('tokens.lastUsed', { time: formatDayAndTime(token.lastUsedAt) })
    : t('tokens.neverUsed');
  return (
    <ListRow
      leading={<IconAvatar icon={KeyRound} size={36} />}
      label={token.label}
      description={`${scopeNames}\n${usage}`}
      onPress={() => navigation.navigate('EditAssistantToken', { token })}
    />
  );
}

export function AssistantTokensSection(): ReactNode {
  const { t } = useTranslation('assistants');
  const navigation = useNavigation();
  const query = useAssistantTokensQuery();
  const addToken = usePlanGuard(() => navigation.navigate('NewAssistantToken'));
  return (
    <Section title={t('tokens.title')} footnote={t('tokens.footnote')}>
      <QueryView query={query} skeleton={<RowListSkeleton rowCount={1} />}>
        {(tokens) => (
          <ListGroup>
            {tokens.map((token) => (
              <TokenRow key={token.id} token={token} />
            ))}
            <ListRow
              leading={<IconAvatar icon={Plus} tone="primary" size={36} />}
              label={t('tokens.add')}
              onPress={addToken}
            />
          </ListGroup>
        )}
      </QueryView>
    </Section>
  );
}
