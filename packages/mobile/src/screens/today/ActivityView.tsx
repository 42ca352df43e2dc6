import {
  colors,
  Column,
  EmptyState,
  IconAvatar,
  IconButton,
  Row,
  RowListSkeleton,
  SCREEN_MARGIN,
  spacing,
  Text,
  Touchable,
} from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Activity from 'lucide-react-native/icons/activity';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { QueryView } from '../../components/QueryView';
import { getEventIcon, isCountedEvent } from '../../components/tracking/eventDescriptions';
import { EventSummary } from '../../components/tracking/EventSummary';
import { TrackingEventSheet } from '../../components/tracking/TrackingEventSheet';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import type { TrackingEventResponse } from '../../data/api/generated';
import { loadNextPage } from '../../data/pagination';
import { useActivityQuery } from '../../data/tracking';

function ActivityRow({
  event,
  onShowDetails,
}: {
  event: TrackingEventResponse;
  onShowDetails: () => void;
}): ReactNode {
  const { t } = useTranslation('today');
  const navigation = useNavigation();
  const isCounted = isCountedEvent(event);
  return (
    <Row style={styles.row}>
      <Touchable
        onPress={() => navigation.navigate('Thread', { threadId: event.threadId })}
        style={styles.summary}
      >
        <IconAvatar icon={getEventIcon(event)} tone={isCounted ? 'primary' : 'neutral'} size={36} />
        <Column flex>
          <EventSummary event={event} />
          <Text variant="caption" color="textTertiary" numberOfLines={1}>
            {event.subject}
          </Text>
        </Column>
      </Touchable>
      <IconButton
        icon={EllipsisVertical}
        size="small"
        color="textTertiary"
        label={t('activity.details')}
        onPress={onShowDetails}
      />
    </Row>
  );
}

export function ActivityView(): ReactNode {
  const { t } = useTranslation('today');
  const navigation = useNavigation();
  const query = useActivityQuery();
  const refreshControl = usePullToRefresh(query.refetch);
  const [selectedEvent, setSelectedEvent] = useState<TrackingEventResponse | null>(null);
  if (query.data?.length === 0) {
    return (
      <EmptyState
        icon={Activity}
        title={t('activity.emptyTitle')}
        message={t('activity.emptyMessage')}
        action={{
          label: t('activity.emptyAction'),
          onPress: () => navigation.navigate('Compose', {}),
        }}
      />
    );
  }
  return (
    <>
      <QueryView query={query} skeleton={<RowListSkeleton />}>
        {(events) => (
          <FlashList
            data={events}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <ActivityRow event={item} onShowDetails={() => setSelectedEvent(item)} />
            )}
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={() => loadNextPage(query)}
            refreshControl={refreshControl}
          />
        )}
      </QueryView>
      {selectedEvent && (
        <TrackingEventSheet event={selectedEvent} onClose={() => setSelectedEvent(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingLeft: SCREEN_MARGIN,
    paddingRight: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
});
