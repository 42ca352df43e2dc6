import { colors, radius, Row, SCREEN_MARGIN, spacing, Text, Touchable } from '@courlis/ui';
import { format, isSameDay, isWeekend } from 'date-fns';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EventResponse } from '../../../data/api/generated';
import { formatLongDay } from '../../../i18n/formats';
import { isOnDay } from '../eventTimes';
import { GUTTER_WIDTH } from './geometry';

interface WeekStripProps {
  days: Date[];
  events: EventResponse[];
  now: Date;
  /** Null in the week view, where the strip heads the grid's columns. */
  selectedDay: Date | null;
  onSelect: (day: Date) => void;
}

export function WeekStrip({ days, events, now, selectedDay, onSelect }: WeekStripProps): ReactNode {
  return (
    <Row style={[styles.strip, selectedDay ? styles.dayMargins : styles.weekMargins]}>
      {days.map((day) => {
        const isSelected = selectedDay !== null && isSameDay(day, selectedDay);
        const highlight = isSelected || isSameDay(day, now) ? 'primary' : undefined;
        return (
          <Touchable
            key={day.getTime()}
            aria-label={formatLongDay(day)}
            aria-selected={isSelected}
            onPress={() => onSelect(day)}
            style={[styles.day, isSelected && styles.selected]}
          >
            <Text variant="label" color={highlight} numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {format(day, 'EEE').replace('.', '')}
            </Text>
            <Text
              variant="bodyLarge"
              color={highlight ?? (isWeekend(day) ? 'textTertiary' : 'text')}
            >
              {day.getDate()}
            </Text>
            <View
              style={[styles.dot, events.some((event) => isOnDay(event, day)) && styles.visibleDot]}
            />
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  dayMargins: { paddingHorizontal: SCREEN_MARGIN },
  weekMargins: { paddingLeft: GUTTER_WIDTH },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 5,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
  selected: { borderColor: colors.primaryBorder, backgroundColor: colors.primaryFill },
  dot: { width: 4, height: 4, borderRadius: radius.round },
  visibleDot: { backgroundColor: colors.textTertiary },
});
