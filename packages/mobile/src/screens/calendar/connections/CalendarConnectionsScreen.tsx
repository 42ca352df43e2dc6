import {
  Avatar,
  ListGroup,
  ListRow,
  Screen,
  ScrollContent,
  Section,
  SettingsSkeleton,
  Text,
} from '@courlis/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { QueryView } from '../../../components/QueryView';
import { StackHeader } from '../../../components/StackHeader';
import { usePullToRefresh } from '../../../components/usePullToRefresh';
import { syncCalendars, useCalendarConnectionListQuery } from '../../../data/calendarConnections';
import { useStartOAuthMutation } from '../../../data/oauth';
import type { RootScreenProps } from '../../../navigation/routes';
import { ICLOUD_SERVER_URL } from './CaldavConnectionScreen';
import { ConnectionCard } from './ConnectionCard';

const PROVIDERS = ['google', 'microsoft', 'icloud', 'caldav'] as const;

export function CalendarConnectionsScreen({
  navigation,
}: RootScreenProps<'CalendarConnections'>): ReactNode {
  const { t } = useTranslation('calendar');
  const query = useCalendarConnectionListQuery();
  const refreshControl = usePullToRefresh(syncCalendars);
  const startOAuth = useStartOAuthMutation();

  function connectProvider(provider: (typeof PROVIDERS)[number]): void {
    if (provider === 'google' || provider === 'microsoft') {
      startOAuth.mutate({ provider, purpose: 'calendar' });
    } else {
      navigation.navigate('CaldavConnection', {
        serverUrl: provider === 'icloud' ? ICLOUD_SERVER_URL : '',
        username: '',
      });
    }
  }

  return (
    <Screen header={<StackHeader title={t('connections.title')} />}>
      <OfflineBanner />
      <QueryView query={query} skeleton={<SettingsSkeleton />}>
        {(connections) => (
          <ScrollContent refreshControl={refreshControl}>
            <Text color="textSecondary">{t('connections.introduction')}</Text>
            {connections.map((connection) => (
              <ConnectionCard key={connection.id} connection={connection} />
            ))}
            <Section title={t('connections.add')}>
              <ListGroup>
                {PROVIDERS.map((provider) => (
                  <ListRow
                    key={provider}
                    leading={<Avatar name={t(`kinds.${provider}`)} size={36} />}
                    label={t(`kinds.${provider}`)}
                    description={t(`connections.providers.${provider}`)}
                    disabled={startOAuth.isPending}
                    onPress={() => connectProvider(provider)}
                  />
                ))}
              </ListGroup>
            </Section>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
