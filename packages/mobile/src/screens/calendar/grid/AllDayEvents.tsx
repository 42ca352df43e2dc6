import { colors, Column, radius, Row, SCREEN_MARGIN, spacing, Text, Touchable } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const allDayEvents = events.filter(({ allDay }) => allDay);
  return (
    allDayEvents.length > 0 && (
      <ScrollView style={styles.container}>
        <Row style={[styles.row, days.length === 1 && styles.dayMargin]}>
          <Text
            aria-hidden
            variant="figureSmall"
            color="textTertiary"
            align="right"
            maxFontSizeMultiplier={1.3}
            style={styles.label}
          >
            {t('allDayShort')}
          </Text>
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
  label: { width: GUTTER_WIDTH, paddingRight: spacing.sm },
  bar: {
    minHeight: BAR_HEIGHT,
    justifyContent: 'center',
    paddingLeft: spacing.sm,
    borderLeftWidth: 3,
    borderRadius: radius.tag,
  },
});
