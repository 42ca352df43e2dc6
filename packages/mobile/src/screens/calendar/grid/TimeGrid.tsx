import {
  colors,
  FLOATING_BUTTON_INSET,
  radius,
  Row,
  SCREEN_MARGIN,
  spacing,
  Text,
} from '@courlis/ui';
import { isSameDay } from 'date-fns';
import { type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { usePullToRefresh } from '../../../components/usePullToRefresh';
import type { EventResponse } from '../../../data/api/generated';
import { syncCalendars } from '../../../data/calendarConnections';
import { EventBlock } from './EventBlock';
import { convertMinutesToHeight, getMinuteOfDay, GUTTER_WIDTH, layOutDay } from './geometry';

const HOUR_LABELS = Array.from({ length: 24 }, (_, hour) => `${String(hour).padStart(2, '0')}:00`);
const NIGHT_END_HOUR = 6;
const WORKDAY_START_HOUR = 9;
const NOW_DOT_SIZE = 8;

interface TimeGridProps {
  days: Date[];
  events: EventResponse[];
  now: Date;
}

/** The current hour for today in daytime, and otherwise the workday's start or an earlier event. */
function getFirstVisibleHour({ days, events, now }: TimeGridProps): number {
  if (days.every((day) => isSameDay(day, now)) && now.getHours() >= NIGHT_END_HOUR) {
    return now.getHours();
  }
  const startMinutes = days
    .flatMap((day) => layOutDay(events, day))
    .map(({ startMinute }) => startMinute);
  return Math.min(
    WORKDAY_START_HOUR,
    ...startMinutes.filter(Boolean).map((minute) => Math.floor(minute / 60)),
  );
}

function NowIndicator({ now, isWeek }: { now: Date; isWeek: boolean }): ReactNode {
  return (
    <View style={[styles.nowLine, { top: convertMinutesToHeight(getMinuteOfDay(now), isWeek) }]}>
      <View style={styles.nowDot} />
    </View>
  );
}

export function TimeGrid(props: TimeGridProps): ReactNode {
  const { days, events, now } = props;
  const scrollRef = useRef<ScrollView>(null);
  const refreshControl = usePullToRefresh(syncCalendars);
  const isWeek = days.length > 1;
  const hourHeight = convertMinutesToHeight(60, isWeek);
  const hasScrolled = useRef(false);

  function scrollToFirstHour(_width: number, contentHeight: number): void {
    if (contentHeight > 0 && !hasScrolled.current) {
      hasScrolled.current = true;
      scrollRef.current?.scrollTo({ y: getFirstVisibleHour(props) * hourHeight, animated: false });
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      refreshControl={refreshControl}
      onContentSizeChange={scrollToFirstHour}
      contentContainerStyle={styles.content}
    >
      <View style={!isWeek && styles.dayMargin}>
        {HOUR_LABELS.map((label) => (
          <Row key={label} aria-hidden align="flex-start" style={{ height: hourHeight }}>
            <Text
              variant="figureSmall"
              color="textTertiary"
              align="right"
              maxFontSizeMultiplier={1.3}
              style={styles.hourLabel}
            >
              {label}
            </Text>
            <View style={styles.hourLine} />
          </Row>
        ))}
        <Row align="stretch" style={styles.columns}>
          {days.map((day) => (
            <View key={day.getTime()} style={[styles.column, isWeek && styles.weekColumn]}>
              {layOutDay(events, day).map((placement) => (
                <EventBlock
                  key={placement.event.id}
                  placement={placement}
                  isWeek={isWeek}
                  now={now}
                />
              ))}
              {isSameDay(day, now) && <NowIndicator now={now} isWeek={isWeek} />}
            </View>
          ))}
        </Row>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg, paddingBottom: FLOATING_BUTTON_INSET },
  dayMargin: { marginRight: SCREEN_MARGIN },
  hourLabel: { width: GUTTER_WIDTH, marginTop: -spacing.sm, paddingRight: spacing.sm },
  hourLine: { flex: 1, height: 1, backgroundColor: colors.divider },
  columns: { position: 'absolute', top: 0, right: 0, bottom: 0, left: GUTTER_WIDTH },
  column: { flex: 1 },
  weekColumn: { borderLeftWidth: 1, borderLeftColor: colors.divider },
  nowLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    justifyContent: 'center',
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
  nowDot: {
    width: NOW_DOT_SIZE,
    height: NOW_DOT_SIZE,
    marginLeft: -NOW_DOT_SIZE / 2,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
});
