import { Button, Card, Column, ConfirmDialog, IconAvatar, Row, Tag, Text } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../../components/Footnote';
import type { CalendarConnectionResponse } from '../../../data/api/generated';
import {
  useDisconnectCalendarMutation,
  useSetDestinationMutation,
} from '../../../data/calendarConnections';
import { useStartOAuthMutation } from '../../../data/oauth';
import { formatDayAndTime } from '../../../i18n/formats';

const STATUS_TONES = {
  ok: 'primary',
  syncing: 'neutral',
  auth_error: 'error',
  unreachable: 'warning',
} as const;

interface ConnectionProps {
  connection: CalendarConnectionResponse;
}

function ReconnectButton({ connection }: ConnectionProps): ReactNode {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const startOAuth = useStartOAuthMutation();
  const { kind, account, serverUrl } = connection;
  const reconnectAccount = (): void =>
    kind === 'caldav'
      ? navigation.navigate('CaldavConnection', { serverUrl, username: account })
      : startOAuth.mutate({ provider: kind, purpose: 'calendar', loginHint: account });
  return (
    <Button
      label={t('connections.reconnect')}
      variant="tonal"
      size="small"
      flex
      loading={startOAuth.isPending}
      onPress={reconnectAccount}
    />
  );
}

function DisconnectButton({ connection }: ConnectionProps): ReactNode {
  const { t } = useTranslation('calendar');
  const disconnection = useDisconnectCalendarMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('connections.disconnect')}
        size="small"
        flex
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        title={t('connections.disconnectTitle')}
        message={t('connections.disconnectMessage', { account: connection.account })}
        confirmLabel={t('connections.disconnect')}
        loading={disconnection.isPending}
        onConfirm={() => disconnection.mutate(connection.id)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export function ConnectionCard({ connection }: ConnectionProps): ReactNode {
  const { t } = useTranslation('calendar');
  const destinationChange = useSetDestinationMutation();
  const { status, lastSyncAt } = connection;
  return (
    <Card>
      <Row gap="md">
        <IconAvatar icon={CalendarSync} tone={STATUS_TONES[status]} />
        <Column flex>
          <Text variant="bodyStrong">{t(`kinds.${connection.kind}`)}</Text>
          <Text variant="caption" color="textSecondary">
            {connection.account}
          </Text>
        </Column>
      </Row>
      <Row gap="sm" wrap>
        <Tag label={t(`connections.status.${status}`)} tone={STATUS_TONES[status]} />
        {lastSyncAt && (
          <Text variant="caption" color="textTertiary">
            {t('connections.lastSync', { time: formatDayAndTime(lastSyncAt) })}
          </Text>
        )}
      </Row>
      {connection.isDestination && (
        <Footnote icon={CalendarPlus} text={t('connections.destination')} />
      )}
      <Row gap="sm" wrap>
        <DisconnectButton connection={connection} />
        {(status === 'auth_error' || status === 'unreachable') && (
          <ReconnectButton connection={connection} />
        )}
        {status === 'ok' && !connection.isDestination && (
          <Button
            label={t('connections.setDestination')}
            size="small"
            flex
            loading={destinationChange.isPending}
            onPress={() => destinationChange.mutate(connection.id)}
          />
        )}
      </Row>
    </Card>
  );
}
