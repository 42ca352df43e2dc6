import { colors, radius, Row, Tag, Text } from '@courlis/ui';
import MailX from 'lucide-react-native/icons/mail-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScoreBadge } from '../../components/ScoreBadge';
import { SentimentDot } from '../../components/threads/SentimentDot';
import { getCurrentRole } from '../../components/threads/undoableActions';
import { VIEW_ICONS } from '../../components/threads/viewIcons';
import type { ThreadDetail } from '../../data/api/generated';
import { formatDayAndTime } from '../../i18n/formats';
import { CrmTags } from './CrmTags';

export function ThreadTags({ thread }: { thread: ThreadDetail }): ReactNode {
  const { t } = useTranslation(['inbox', 'followUps']);
  const role = getCurrentRole(thread);
  const hasBounced = thread.messages.at(-1)?.kind === 'bounce';
  return (
    <Row gap="sm" wrap>
      <ScoreBadge score={thread.intentScore} />
      {thread.sentiment && (
        <Row gap="xs" style={styles.sentiment}>
          <SentimentDot sentiment={thread.sentiment} size={6} />
          <Text aria-hidden variant="figureSmall" color="textSecondary">
            {t(`sentiment.${thread.sentiment}`)}
          </Text>
        </Row>
      )}
      {hasBounced && <Tag icon={MailX} tone="error" label={t('followUps:notDelivered')} />}
      <CrmTags thread={thread} />
      {thread.starred && <Tag icon={VIEW_ICONS.starred} label={t('row.starred')} />}
      {thread.snoozedUntil && (
        <Tag
          icon={VIEW_ICONS.snoozed}
          tone="warning"
          label={formatDayAndTime(thread.snoozedUntil)}
        />
      )}
      {role && role !== 'inbox' && <Tag icon={VIEW_ICONS[role]} label={t(`views.${role}`)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  sentiment: {
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radius.tag,
    backgroundColor: colors.divider,
  },
});
