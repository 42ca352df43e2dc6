import { Avatar, Column, IconAvatar, Row, Text } from '@courlis/ui';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Participant } from '../../data/api/generated';

interface MessageSummaryProps {
  recipients: Participant[];
  subject: string;
  snippet: string;
  encrypted: boolean;
  time?: string;
}

/** The recipients, subject and first words of a message that is not sent yet. */
export function MessageSummary({
  recipients,
  subject,
  snippet,
  encrypted,
  time,
}: MessageSummaryProps): ReactNode {
  const { t } = useTranslation(['compose', 'secureMessages']);
  const names = recipients.map(({ name, address }) => name || address);
  const preview = encrypted ? t('secureMessages:title') : snippet.replace(/\s+/g, ' ');
  return (
    <Row gap="md" align="flex-start">
      {names[0] ? <Avatar name={names[0]} /> : <IconAvatar icon={PenLine} />}
      <Column flex>
        <Row gap="sm">
          <Text variant="bodyStrong" numberOfLines={1} flex>
            {names.join(', ') || t('drafts.noRecipient')}
          </Text>
          <Text variant="figureSmall" color="textTertiary">
            {time}
          </Text>
        </Row>
        <Text variant="bodySmall" color="textBody" numberOfLines={1}>
          {subject || t('drafts.noSubject')}
        </Text>
        {preview !== '' && (
          <Text variant="caption" color="textTertiary" numberOfLines={1}>
            {preview}
          </Text>
        )}
      </Column>
    </Row>
  );
}
