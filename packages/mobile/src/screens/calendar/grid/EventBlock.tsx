import { colors, radius, Row, spacing, Text, Touchable, typography } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import { differenceInMinutes, isBefore } from 'date-fns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import type { EventResponse } from '../../../data/api/generated';
import { getEventColors, getEventLabel, getEventTitle, getSourceLabel } from '../eventAppearance';
import { formatEventHours } from '../eventTimes';
import { JoinButton } from '../JoinButton';
import { convertMinutesToHeight, type EventPlacement } from './geometry';

const BLOCK_GAP = 2;
const VERTICAL_PADDING = 6;
const IMMINENT_MINUTES = 30;

function DayContent({ event, height }: { event: EventResponse; height: number }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const lineCount = Math.floor(
    (height - 2 * VERTICAL_PADDING) / (typography.caption.lineHeight * fontScale),
  );
  return (
    <>
      <Text variant="captionStrong" numberOfLines={Math.max(1, lineCount - 1)}>
        {getEventTitle(event)}
      </Text>
      {lineCount > 1 && (
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {formatEventHours(event)}
          {event.source !== 'manual' && ` · ${getSourceLabel(event)}`}
        </Text>
      )}
    </>
  );
}

/** One word a line, because a week's column is too narrow to wrap text without splitting words. */
function WeekContent({ event, height }: { event: EventResponse; height: number }): ReactNode {
  const lineCount = Math.floor((height - spacing.xs) / styles.compactText.lineHeight);
  return getEventTitle(event)
    .split(' ')
    .slice(0, lineCount)
    .map((word, index) => (
      <Text
        key={index}
        variant="captionStrong"
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.compactText}
      >
        {word}
      </Text>
    ));
}

interface EventBlockProps {
  placement: EventPlacement<EventResponse>;
  isWeek: boolean;
  now: Date;
}

export function EventBlock({ placement, isWeek, now }: EventBlockProps): ReactNode {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const { event, startMinute, endMinute, columnIndex, columnCount } = placement;
  const height = convertMinutesToHeight(endMinute - startMinute, isWeek) - BLOCK_GAP;
  const frame: ViewStyle = {
    top: convertMinutesToHeight(startMinute, isWeek) + BLOCK_GAP,
    height,
    left: `${(100 * columnIndex) / columnCount}%`,
    width: `${100 / columnCount}%`,
  };
  const Content = isWeek ? WeekContent : DayContent;
  return (
    <View style={[styles.frame, frame]}>
      <View style={[styles.backdrop, isWeek && styles.compactBackdrop]}>
        <Row flex style={[styles.block, getEventColors(event)]}>
          <Touchable
            aria-label={getEventLabel(event)}
            onPress={() => navigation.navigate('Event', { eventId: event.id })}
            style={[styles.content, isWeek && styles.compactContent]}
          >
            <Content event={event} height={height} />
          </Touchable>
          {!isWeek && columnCount === 1 && isBefore(now, event.end) && (
            <JoinButton
              event={event}
              label={t('join')}
              size="small"
              variant={
                differenceInMinutes(event.start, now) <= IMMINENT_MINUTES ? 'primary' : 'text'
              }
              style={styles.joinButton}
            />
          )}
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', paddingLeft: BLOCK_GAP },
  // Hides the hour lines behind the block's translucent fill.
  backdrop: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  compactBackdrop: { borderRadius: radius.tag },
  block: { borderLeftWidth: 3 },
  content: {
    flex: 1,
    alignSelf: 'stretch',
    paddingHorizontal: 10,
    paddingVertical: VERTICAL_PADDING,
  },
  compactContent: { paddingHorizontal: 2, paddingVertical: 2 },
  // Wider than the block, which clips it: an ellipsis would take a third of the column.
  compactText: { minWidth: 120, fontSize: 11, lineHeight: 14 },
  joinButton: { marginRight: spacing.sm },
});
