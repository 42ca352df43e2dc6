import { Avatar, Card, colors, Icon, Row, spacing, Text } from '@courlis/ui';
import { isToday } from 'date-fns';
import ListTodo from 'lucide-react-native/icons/list-todo';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ScoreBadge } from '../../../components/ScoreBadge';
import { EVENT_ICONS } from '../../../components/tracking/eventDescriptions';
import type { PipelineDeal } from '../../../data/api/generated';
import { formatMoney, formatRelativeDay, formatRelativeTime } from '../../../i18n/formats';

function CardHint({ card: { deal, lastActivity } }: { card: PipelineDeal }): ReactNode {
  const { t } = useTranslation('pipeline');
  const color = lastActivity && isToday(lastActivity.at) ? 'primary' : 'textTertiary';
  const activityText =
    lastActivity &&
    t(`activity.${lastActivity.kind}`, { time: formatRelativeTime(lastActivity.at) });
  const text = activityText ?? (deal.nextActionDate && formatRelativeDay(deal.nextActionDate));
  if (!text) {
    return null;
  }
  return (
    <Row gap="xs" justify="flex-end" flex>
      <Icon
        source={lastActivity ? EVENT_ICONS[lastActivity.kind] : ListTodo}
        size={13}
        color={color}
      />
      <Text variant="figureSmall" color={color} numberOfLines={1} style={styles.hint}>
        {text}
      </Text>
    </Row>
  );
}

export function DealCard({
  card,
  style,
}: {
  card: PipelineDeal;
  style: StyleProp<ViewStyle>;
}): ReactNode {
  const { t } = useTranslation('pipeline');
  const { title, contact, value, currency } = card.deal;
  return (
    <Card style={[styles.card, style]}>
      <Row gap="sm">
        <Text variant="bodyStrong" numberOfLines={1} flex>
          {title}
        </Text>
        <ScoreBadge score={contact?.intentScore ?? 0} />
      </Row>
      <Row gap="sm">
        {contact && <Avatar name={contact.displayName} size={24} />}
        <Text variant="caption" color="textSecondary" numberOfLines={1} flex>
          {contact
            ? [contact.displayName, contact.company].filter(Boolean).join(' · ')
            : t('noContact')}
        </Text>
      </Row>
      <Row gap="sm">
        <Text variant="figureLarge">{formatMoney(value, currency)}</Text>
        <CardHint card={card} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'space-between',
    gap: 0,
    paddingVertical: spacing.md,
    backgroundColor: colors.surfaceRaised,
  },
  hint: { flexShrink: 1 },
});
