import {
  colors,
  Column,
  Icon,
  radius,
  Row,
  SCREEN_MARGIN,
  spacing,
  Text,
  Touchable,
} from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type ViewStyle } from 'react-native';
import type { EventResponse } from '../../../data/api/generated';
import { getEventColors, getEventLabel, getEventTitle } from '../eventAppearance';
import { isOnDay } from '../eventTimes';
import { GUTTER_WIDTH } from './geometry';

const BAR_HEIGHT = 32;
const MAX_VISIBLE_BAR_COUNT = 3;

function getBarSpan(event: EventResponse, days: Date[]): ViewStyle {
  const coveredDays = days.map((day) => isOnDay(event, day));
  return {
    left: `${(100 * coveredDays.indexOf(true)) / days.length}%`,
    width: `${(100 * coveredDays.filter(Boolean).length) / days.length}%`,
  };
}

export function AllDayEvents({
  days,
  events,
}: {
  days: Date[];
  events: EventResponse[];
}): ReactNode {
  const navigation = useNavigation();
  const allDayEvents = events.filter(({ allDay }) => allDay);
  return (
    allDayEvents.length > 0 && (
      <ScrollView style={styles.container}>
        <Row style={[styles.row, days.length === 1 && styles.dayMargin]}>
          <Column align="center" style={styles.gutter}>
            <Icon source={Sun} size={16} color="textTertiary" />
          </Column>
          <Column flex gap="xs">
            {allDayEvents.map((event) => (
              <Touchable
                key={event.id}
                aria-label={getEventLabel(event)}
                hitSlop={6}
                onPress={() => navigation.navigate('Event', { eventId: event.id })}
                style={[styles.bar, getEventColors(event), getBarSpan(event, days)]}
              >
                <Text variant="captionStrong" numberOfLines={1}>
                  {getEventTitle(event)}
                </Text>
              </Touchable>
            ))}
          </Column>
        </Row>
      </ScrollView>
    )
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: BAR_HEIGHT * MAX_VISIBLE_BAR_COUNT,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  row: { paddingVertical: 6 },
  dayMargin: { marginRight: SCREEN_MARGIN },
  gutter: { width: GUTTER_WIDTH },
  bar: {
    minHeight: BAR_HEIGHT,
    justifyContent: 'center',
    paddingLeft: spacing.sm,
    borderLeftWidth: 3,
    borderRadius: radius.tag,
  },
});
