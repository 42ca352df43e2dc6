import { Button, Card, Column, Row, showSnackbar, Tag, Text } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SEND_STATUS_APPEARANCES } from '../../components/sendStatusAppearances';
import type { DeliveryResponse } from '../../data/api/generated';
import { type OutboxItem, useDeliveryMutation, useWithdrawMutation } from '../../data/outbox';
import { formatDayAndTime } from '../../i18n/formats';
import { MessageSummary } from '../drafts/MessageSummary';

const SEND_NOW = { action: 'release', label: 'sendNow' } as const;

/** The server actions of each status, the suggested one first. */
const STATUS_ACTIONS = {
  queued: [SEND_NOW],
  scheduled: [SEND_NOW],
  retrying: [SEND_NOW],
  sending: [],
  failed: [{ action: 'retry', label: 'retry' }],
  unconfirmed: [
    { action: 'acknowledge', label: 'markSent' },
    { action: 'retry', label: 'sendAgain' },
  ],
  partlyRefused: [{ action: 'acknowledge', label: 'dismiss' }],
} as const;

function FailureDetails({ delivery }: { delivery: DeliveryResponse }): ReactNode {
  const { t } = useTranslation('compose');
  const { failureReason, refusedRecipients, providerReply } = delivery;
  return (
    failureReason && (
      <Column gap="xs">
        <Text variant="bodySmall" color="textBody">
          {t(`outbox.reasons.${failureReason}`, { addresses: refusedRecipients.join(', ') })}
        </Text>
        {providerReply !== '' && (
          <Text selectable variant="caption" color="textTertiary">
            {t('outbox.providerReply', { reply: providerReply })}
          </Text>
        )}
      </Column>
    )
  );
}

function OutboxActions({ item }: { item: OutboxItem }): ReactNode {
  const { t } = useTranslation(['compose', 'common', 'secureMessages']);
  const navigation = useNavigation();
  const deliveryMutation = useDeliveryMutation(item.messageId);
  const withdrawMutation = useWithdrawMutation(item.messageId, (draft) => {
    navigation.navigate('Compose', { draftId: draft.id });
    showSnackbar(
      t(item.encrypted && item.delivery ? 'secureMessages:pin.replaced' : 'outbox.withdrawn'),
    );
  });
  const actions = item.delivery ? STATUS_ACTIONS[item.status] : [];
  return (
    <Row gap="sm" wrap>
      {actions.map(({ action, label }, index) => (
        <Button
          key={action}
          size="small"
          variant={index === 0 ? 'tonal' : 'outline'}
          label={t(`outbox.actions.${label}`)}
          loading={deliveryMutation.isPending && deliveryMutation.variables === action}
          onPress={() => deliveryMutation.mutate(action)}
          style={styles.button}
        />
      ))}
      {item.status !== 'partlyRefused' && (
        <Button
          size="small"
          label={t('common:edit')}
          loading={withdrawMutation.isPending}
          onPress={withdrawMutation.mutate}
          style={styles.button}
        />
      )}
    </Row>
  );
}

export function OutboxCard({
  item,
  showsSummary = true,
}: {
  item: OutboxItem;
  showsSummary?: boolean;
}): ReactNode {
  const { t } = useTranslation('compose');
  const { status, dueAt, delivery } = item;
  const showsDueTime = status === 'scheduled' || status === 'retrying' || !delivery;
  return (
    <Card>
      <Column gap="md">
        <Row gap="sm" justify="space-between" wrap>
          <Tag {...SEND_STATUS_APPEARANCES[status]} label={t(`outbox.statuses.${status}`)} />
          {showsDueTime && dueAt !== null && (
            <Text variant="figureSmall" color="textSecondary">
              {formatDayAndTime(dueAt)}
            </Text>
          )}
        </Row>
        {showsSummary && <MessageSummary {...item} />}
        {delivery ? (
          <FailureDetails delivery={delivery} />
        ) : (
          <Text variant="bodySmall" color="textSecondary">
            {t('outbox.onPhone')}
          </Text>
        )}
        {status !== 'sending' && <OutboxActions item={item} />}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
