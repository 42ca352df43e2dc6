import { Chip, colors, Column, Row, spacing, Text } from '@courlis/ui';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DraftContent } from '../../data/compose/draftStore';
import { useThreadQuery } from '../../data/threads';
import { formatDayAndTime } from '../../i18n/formats';

const MAX_PREVIEW_LINE_COUNT = 40;

export function QuotedHistory({
  source,
}: {
  source: NonNullable<DraftContent['source']>;
}): ReactNode {
  const { t } = useTranslation('compose');
  const { field } = useController<DraftContent, 'includesQuote'>({ name: 'includesQuote' });
  const [isExpanded, setIsExpanded] = useState(false);
  const message = useThreadQuery(source.threadId).data?.messages.find(({ id }) => id === source.id);

  if (!field.value) {
    return (
      <Row>
        <Chip icon={Plus} label={t('quote.include')} onPress={() => field.onChange(true)} />
      </Row>
    );
  }
  return (
    <Column gap="xs">
      <Row gap="sm" wrap>
        <Chip
          icon={isExpanded ? ChevronUp : Ellipsis}
          label={t('quote.toggle')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {isExpanded && (
          <Chip icon={X} label={t('quote.remove')} onPress={() => field.onChange(false)} />
        )}
      </Row>
      {isExpanded && message && (
        <Column gap="xs" style={styles.quote}>
          <Text variant="caption" color="textTertiary">
            {message.fromName || message.from} · {formatDayAndTime(message.sentAt)}
          </Text>
          <Text
            selectable
            variant="bodySmall"
            color="textSecondary"
            numberOfLines={MAX_PREVIEW_LINE_COUNT}
          >
            {message.bodyText || message.snippet}
          </Text>
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  quote: { paddingLeft: spacing.md, borderLeftWidth: 2, borderLeftColor: colors.borderStrong },
});
