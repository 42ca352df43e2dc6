import { Button, Card, Column, ConfirmDialog, Icon, Row, Tag, Text } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { IntegrationKind, IntegrationResponse } from '../../data/api/generated';
import { useDisconnectIntegrationMutation, useIntegration } from '../../data/integrations';
import { formatDayAndTime } from '../../i18n/formats';
import { CONNECTORS } from './connectorKinds';

function ConnectionState({ integration }: { integration: IntegrationResponse }): ReactNode {
  const { t } = useTranslation('integrations');
  const { kind, url, lastSyncAt, failure, rejectedRecordCount } = integration;
  const lastSyncKey = CONNECTORS[kind].isCrm ? 'connectors.lastSync' : 'connectors.lastUse';
  return (
    <Column gap="xs">
      <Text variant="figureSmall" color="textSecondary" numberOfLines={1}>
        {url}
      </Text>
      {lastSyncAt && (
        <Text variant="caption" color="textTertiary">
          {t(lastSyncKey, { time: formatDayAndTime(lastSyncAt) })}
        </Text>
      )}
      {rejectedRecordCount > 0 && (
        <Text variant="caption" color="warning">
          {t('connectors.rejectedRecords', { count: rejectedRecordCount })}
        </Text>
      )}
      {failure && (
        <Text variant="caption" color="error">
          {t(`errors.${failure}`)}
        </Text>
      )}
    </Column>
  );
}

function DisconnectButton({ integration }: { integration: IntegrationResponse }): ReactNode {
  const { t } = useTranslation('integrations');
  const disconnection = useDisconnectIntegrationMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { name } = CONNECTORS[integration.kind];
  return (
    <>
      <Button
        flex
        size="small"
        label={t('connectors.disconnect')}
        accessibilityLabel={t('connectors.disconnectNamed', { name })}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        title={t('connectors.disconnectTitle', { name })}
        message={t('connectors.disconnectMessage')}
        confirmLabel={t('connectors.disconnect')}
        loading={disconnection.isPending}
        onConfirm={() => disconnection.mutate(integration.id)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export function ConnectorCard({ kind }: { kind: IntegrationKind }): ReactNode {
  const { t } = useTranslation(['integrations', 'common']);
  const navigation = useNavigation();
  const integration = useIntegration(kind);
  const { name, icon } = CONNECTORS[kind];
  return (
    <Card>
      <Row gap="md">
        <Icon source={icon} color={integration ? 'primary' : 'textSecondary'} />
        <Text variant="bodyStrong" flex>
          {name}
        </Text>
        {integration && (
          <Tag
            label={t(`connectors.statuses.${integration.status}`)}
            tone={integration.status === 'error' ? 'error' : 'primary'}
          />
        )}
      </Row>
      <Text variant="bodySmall" color="textSecondary">
        {t(`connectors.purposes.${kind}`)}
      </Text>
      {integration && <ConnectionState integration={integration} />}
      <Row gap="sm">
        <Button
          flex
          size="small"
          label={t(integration ? 'common:edit' : 'connectors.connect')}
          accessibilityLabel={t(integration ? 'connectors.editNamed' : 'connectors.connectNamed', {
            name,
          })}
          onPress={() => navigation.navigate('ConnectorForm', { kind })}
        />
        {integration && <DisconnectButton integration={integration} />}
      </Row>
    </Card>
  );
}
