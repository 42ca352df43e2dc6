import { Column, IconButton, ListRow, SCREEN_MARGIN, Sheet, spacing, Text } from '@courlis/ui';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import type { ThreadMessage } from '../../data/api/generated';
import { formatDate, formatTime } from '../../i18n/formats';
import { useReplyActions } from './useReplyActions';

const RECIPIENT_FIELDS = ['to', 'cc', 'bcc', 'replyTo'] as const;

function formatAddress(address: string, name: string | undefined): string {
  return name ? `${name} · ${address}` : address;
}

function DetailField({ label, lines }: { label: string; lines: string[] }): ReactNode {
  return (
    lines.length > 0 && (
      <Column>
        <Text variant="label">{label}</Text>
        <Text selectable variant="bodySmall" color="textBody">
          {lines.join('\n')}
        </Text>
      </Column>
    )
  );
}

function MessageDetails({ message }: { message: ThreadMessage }): ReactNode {
  const { t } = useTranslation('thread');
  return (
    <Column gap="sm" style={styles.details}>
      <DetailField
        label={t('details.from')}
        lines={[formatAddress(message.from, message.fromName)]}
      />
      {RECIPIENT_FIELDS.map((field) => (
        <DetailField
          key={field}
          label={t(`details.${field}`)}
          lines={message[field].map((address) =>
            formatAddress(address, message.recipientNames[address]),
          )}
        />
      ))}
      <DetailField
        label={t('details.date')}
        lines={[`${formatDate(message.sentAt)}, ${formatTime(message.sentAt)}`]}
      />
    </Column>
  );
}

/** Opens the full addresses of one message and the ways to answer it. */
export function MessageMenu({
  message,
  title,
}: {
  message: ThreadMessage;
  title: string;
}): ReactNode {
  const { t } = useTranslation('thread');
  const [isOpen, setIsOpen] = useState(false);
  const { reply, replyAll, forward } = useReplyActions(message);
  return (
    <View style={styles.button}>
      <IconButton
        icon={EllipsisVertical}
        size="small"
        color="textTertiary"
        label={t('details.open')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} isList title={title} onClose={() => setIsOpen(false)}>
        <MessageDetails message={message} />
        <Divider />
        {[reply, replyAll, forward]
          .filter((action) => !!action)
          .map((action) => (
            <ListRow
              key={action.label}
              {...action}
              onPress={() => {
                setIsOpen(false);
                action.onPress();
              }}
            />
          ))}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  button: { marginRight: -spacing.md },
  details: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.lg },
});
