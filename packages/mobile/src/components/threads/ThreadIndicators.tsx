import { type ColorName, Icon, type IconSource, Row, spacing, Text, tones } from '@courlis/ui';
import { isPast } from 'date-fns';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ThreadListItem } from '../../data/api/generated';
import { useThreadSendStatus } from '../../data/outbox';
import { formatDayAndTime, formatRelativeDay } from '../../i18n/formats';
import { ScoreBadge } from '../ScoreBadge';
import { SEND_STATUS_APPEARANCES } from '../sendStatusAppearances';
import { getCurrentRole } from './undoableActions';
import { VIEW_ICONS } from './viewIcons';

interface Indicator {
  icon: IconSource;
  label: string;
  /** Shown in place of `label`, which screen readers still get. */
  count?: number;
  color?: ColorName;
}

function useIndicators(thread: ThreadListItem): Indicator[] {
  const { t } = useTranslation(['inbox', 'compose', 'followUps']);
  const sendStatus = useThreadSendStatus(thread.id);
  const { openCount, clickCount, attachmentViewCount } = thread.trackingCounts;
  const role = getCurrentRole(thread);
  const isBackFromSnooze =
    thread.unread && !thread.snoozedUntil && (thread.snoozeEndedAt ?? '') > thread.lastMessageAt;
  const indicators: (Indicator | false)[] = [
    sendStatus !== undefined && {
      icon: SEND_STATUS_APPEARANCES[sendStatus].icon,
      label: t(`compose:outbox.statuses.${sendStatus}`),
      color: tones[SEND_STATUS_APPEARANCES[sendStatus].tone].foreground,
    },
    openCount > 0 && { icon: Eye, label: t('row.opens', { count: openCount }), count: openCount },
    clickCount > 0 && {
      icon: MousePointerClick,
      label: t('row.clicks', { count: clickCount }),
      count: clickCount,
    },
    attachmentViewCount > 0 && { icon: FileText, label: t('row.fileViewed'), color: 'primary' },
    thread.followUpDueAt !== null && {
      icon: Clock,
      label: isPast(thread.followUpDueAt)
        ? t('followUps:rowDue')
        : t('followUps:rowHint', { day: formatRelativeDay(thread.followUpDueAt) }),
    },
    thread.snoozedUntil !== null && {
      icon: VIEW_ICONS.snoozed,
      label: formatDayAndTime(thread.snoozedUntil),
      color: 'warning',
    },
    isBackFromSnooze && { icon: VIEW_ICONS.snoozed, label: t('row.snoozeEnded'), color: 'warning' },
    (role === 'spam' || role === 'trash') && { icon: VIEW_ICONS[role], label: t(`views.${role}`) },
  ];
  return indicators.filter((indicator) => indicator !== false);
}

/** The last line of a thread's row: its score, tracking counts and states. */
export function ThreadIndicators({ thread }: { thread: ThreadListItem }): ReactNode {
  const indicators = useIndicators(thread);
  if (indicators.length === 0 && thread.intentScore === 0) {
    return null;
  }
  return (
    <Row wrap style={styles.line}>
      <ScoreBadge score={thread.intentScore} />
      {indicators.map(({ icon, label, count, color = 'textTertiary' }) => (
        <Row key={label} role="img" aria-label={label} gap="xs">
          <Icon source={icon} size={13} color={color} />
          <Text variant="figureSmall" color={color}>
            {count ?? label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { marginTop: 6, columnGap: spacing.md, rowGap: spacing.xs },
});
