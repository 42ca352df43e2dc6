import {
  Button,
  Card,
  Column,
  ConfirmDialog,
  Icon,
  Row,
  showSnackbar,
  Tag,
  Text,
} from '@courlis/ui';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { v4 as generateUuid } from 'uuid';
import type { SecureMessageResponse } from '../../data/api/generated';
import { useResendMutation, useRevokeMutation } from '../../data/secureMessages';
import { formatDate, formatTime } from '../../i18n/formats';
import { PinSheet } from './PinSheet';

const STATUS_TONES = {
  active: 'neutral',
  opened: 'primary',
  locked: 'error',
  expired: 'warning',
  revoked: 'warning',
} as const;

function RevokeButton({ messageId }: { messageId: string }): ReactNode {
  const { t } = useTranslation('secureMessages');
  const mutation = useRevokeMutation(messageId);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        size="small"
        label={t('revoke.action')}
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      <ConfirmDialog
        visible={isConfirming}
        title={t('revoke.title')}
        message={t('revoke.message')}
        confirmLabel={t('revoke.confirm')}
        loading={mutation.isPending}
        onConfirm={mutation.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

function ResendButton({ messageId }: { messageId: string }): ReactNode {
  const { t } = useTranslation('secureMessages');
  const mutation = useResendMutation(messageId);
  // One id for as long as the sheet is open, so that retrying after a lost response sends once.
  const [newMessageId, setNewMessageId] = useState<string>();

  function handleSuccess(): void {
    setNewMessageId(undefined);
    showSnackbar(t('resend.done'));
  }

  return (
    <>
      <Button
        size="small"
        label={t('resend.action')}
        onPress={() => setNewMessageId(generateUuid())}
        style={styles.button}
      />
      {newMessageId !== undefined && (
        <PinSheet
          visible
          title={t('resend.action')}
          explanation={t('resend.explanation')}
          confirmLabel={t('resend.confirm')}
          loading={mutation.isPending}
          onConfirm={(pin) =>
            mutation.mutate({ id: newMessageId, pin }, { onSuccess: handleSuccess })
          }
          onClose={() => setNewMessageId(undefined)}
        />
      )}
    </>
  );
}

/** The state of the recipient's access, with the actions that change it. */
export function SecureAccessCard({
  secureMessage,
}: {
  secureMessage: SecureMessageResponse;
}): ReactNode {
  const { t } = useTranslation('secureMessages');
  const { messageId, state, openedAt, expiresAt } = secureMessage;
  const status = state === 'active' && openedAt ? 'opened' : state;
  return (
    <Card>
      <Column gap="md">
        <Row gap="sm">
          <Icon source={Lock} size={14} color="textTertiary" />
          <Text variant="label" flex>
            {t('title')}
          </Text>
          <Tag label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />
        </Row>
        <Text variant="bodySmall" color="textSecondary">
          {t(`descriptions.${status}`, {
            expiryDate: formatDate(expiresAt),
            openedTime: openedAt ? `${formatDate(openedAt)}, ${formatTime(openedAt)}` : '',
          })}
        </Text>
        <Row gap="sm" wrap>
          <ResendButton messageId={messageId} />
          {state === 'active' && <RevokeButton messageId={messageId} />}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
