import {
  Banner,
  Chip,
  Column,
  FloatingButton,
  IconButton,
  radius,
  Row,
  Screen,
  SCREEN_MARGIN,
  Skeleton,
  SkeletonBlock,
  spacing,
} from '@courlis/ui';
import { addDays, isValid, parseISO, startOfDay, startOfISOWeek } from 'date-fns';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import type { EventResponse } from '../../data/api/generated';
import { useWeekEventsQuery } from '../../data/events';
import { formatIsoDate } from '../../i18n/formats';
import type { TabScreenProps } from '../../navigation/routes';
import { CalendarHeader } from './CalendarHeader';
import { ConnectionProblemBanner } from './connections/ConnectionProblemBanner';
import { isOnDay } from './eventTimes';
import { AllDayEvents } from './grid/AllDayEvents';
import { GUTTER_WIDTH, DAY_HOUR_HEIGHT } from './grid/geometry';
import { SwipePager } from './grid/SwipePager';
import { TimeGrid } from './grid/TimeGrid';
import { WeekStrip } from './grid/WeekStrip';
import { useCurrentMinute } from './useCurrentMinute';

const VIEWS = ['day', 'week'] as const;
const DAYS_PER_WEEK = 7;

function ScheduleSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Column gap="xxl" style={styles.skeleton}>
        {[1, 0.75, 1.5].map((hours) => (
          <SkeletonBlock
            key={hours}
            height={hours * DAY_HOUR_HEIGHT}
            borderRadius={radius.control}
          />
        ))}
      </Column>
    </Skeleton>
  );
}

function Schedule({
  days,
  weekEvents,
  now,
}: {
  days: Date[];
  weekEvents: EventResponse[];
  now: Date;
}): ReactNode {
  const { t } = useTranslation('calendar');
  const events = weekEvents.filter((event) => days.some((day) => isOnDay(event, day)));
  return (
    <>
      {events.length === 0 && (
        <Banner icon={CalendarCheck} tone="neutral" message={t('empty')} inset />
      )}
      <AllDayEvents days={days} events={events} />
      <TimeGrid key={days.join()} days={days} events={events} now={now} />
    </>
  );
}

export function CalendarScreen({ navigation, route }: TabScreenProps<'Calendar'>): ReactNode {
  const { t } = useTranslation('calendar');
  const now = useCurrentMinute();
  const { view = 'day', date } = route.params ?? {};
  const selectedDay = startOfDay(date && isValid(parseISO(date)) ? parseISO(date) : now);
  const weekStart = startOfISOWeek(selectedDay);
  const weekDays = Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(weekStart, index));
  const days = view === 'week' ? weekDays : [selectedDay];
  const query = useWeekEventsQuery(weekStart);
  const selectDay = (day: Date): void => navigation.setParams({ date: formatIsoDate(day) });
  const changePage = (direction: 1 | -1): void =>
    selectDay(addDays(selectedDay, direction * days.length));

  return (
    <Screen isTab header={<CalendarHeader day={selectedDay} onSelectDay={selectDay} />}>
      <OfflineBanner />
      <ConnectionProblemBanner />
      <Row style={styles.toolbar}>
        <Row gap="sm" flex wrap>
          {VIEWS.map((option) => (
            <Chip
              key={option}
              label={t(`views.${option}`)}
              selected={option === view}
              onPress={() => navigation.setParams({ view: option })}
            />
          ))}
        </Row>
        <IconButton
          icon={ChevronLeft}
          label={t(`previous.${view}`)}
          onPress={() => changePage(-1)}
        />
        <IconButton
          icon={CalendarClock}
          label={t('goToToday')}
          onPress={() => navigation.setParams({ date: undefined })}
        />
        <IconButton icon={ChevronRight} label={t(`next.${view}`)} onPress={() => changePage(1)} />
      </Row>
      <WeekStrip
        days={weekDays}
        events={query.data ?? []}
        now={now}
        selectedDay={view === 'week' ? null : selectedDay}
        onSelect={(day) => navigation.setParams({ view: 'day', date: formatIsoDate(day) })}
      />
      <SwipePager onPageChange={changePage}>
        <QueryView query={query} skeleton={<ScheduleSkeleton />}>
          {(weekEvents) => <Schedule days={days} weekEvents={weekEvents} now={now} />}
        </QueryView>
      </SwipePager>
      <FloatingButton
        icon={Plus}
        label={t('newEvent')}
        onPress={() => navigation.navigate('NewEvent', { date: formatIsoDate(selectedDay) })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingLeft: SCREEN_MARGIN, paddingRight: spacing.sm },
  skeleton: { paddingTop: spacing.xxl, paddingLeft: GUTTER_WIDTH, paddingRight: SCREEN_MARGIN },
});
