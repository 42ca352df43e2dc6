import { Banner, Card, ProgressBar, Row, SCREEN_MARGIN, spacing, Text } from '@courlis/ui';
import KeyRound from 'lucide-react-native/icons/key-round';
import ServerOff from 'lucide-react-native/icons/server-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { MailboxResponse } from '../data/api/generated';
import { useMailboxListQuery } from '../data/mailboxes';
import { formatNumber } from '../i18n/formats';
import { useReconnectMailbox } from './useReconnectMailbox';

function SyncProgressCard({ mailbox }: { mailbox: MailboxResponse }): ReactNode {
  const { t } = useTranslation('mailboxes');
  const { syncedMessageCount, totalMessageCount } = mailbox;
  const isTotalKnown = totalMessageCount > 0;
  return (
    <Card style={styles.progressCard}>
      <Row gap="sm">
        <Text variant="caption" flex>
          {t('sync.title')}
        </Text>
        {isTotalKnown && (
          <Text variant="figureSmall" color="textTertiary">
            {t('sync.progress', {
              synced: formatNumber(syncedMessageCount),
              total: formatNumber(totalMessageCount),
            })}
          </Text>
        )}
      </Row>
      <ProgressBar
        label={t('sync.title')}
        progress={isTotalKnown ? syncedMessageCount / totalMessageCount : undefined}
      />
    </Card>
  );
}

function MailboxStatusBanner({ mailbox }: { mailbox: MailboxResponse }): ReactNode {
  const { t } = useTranslation('mailboxes');
  const reconnectMailbox = useReconnectMailbox(mailbox);
  const { address } = mailbox;
  switch (mailbox.status) {
    case 'syncing':
      return <SyncProgressCard mailbox={mailbox} />;
    case 'auth_error':
      return (
        <Banner
          icon={KeyRound}
          tone="error"
          message={t('sync.authError', { address })}
          action={{ label: t('reconnect'), onPress: reconnectMailbox }}
          inset
        />
      );
    case 'unreachable':
      return <Banner icon={ServerOff} message={t('sync.unreachable', { address })} inset />;
    case 'ok':
      return null;
  }
}

/** The sync progress or the problem of each active mailbox. */
export function MailboxStatusBanners(): ReactNode {
  const { data: mailboxes = [] } = useMailboxListQuery();
  return mailboxes
    .filter(({ isActive }) => isActive)
    .map((mailbox) => <MailboxStatusBanner key={mailbox.id} mailbox={mailbox} />);
}

const styles = StyleSheet.create({
  progressCard: {
    gap: spacing.sm,
    marginHorizontal: SCREEN_MARGIN,
    marginVertical: spacing.xs,
    paddingVertical: spacing.md,
  },
});
