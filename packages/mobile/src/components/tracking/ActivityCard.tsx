import { Card, Column, Icon, ListGroup, ListRow, Row, Sheet, Text } from '@courlis/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { ScoreComponentResponse, TrackingEventResponse } from '../../data/api/generated';
import { formatDayAndTime } from '../../i18n/formats';
import { describeEvent, getEventIcon, isCountedEvent } from './eventDescriptions';
import { EventSummary } from './EventSummary';
import { ScoreBreakdown } from './ScoreBreakdown';
import { TrackingEventSheet } from './TrackingEventSheet';

/** The card previews fewer events on a short screen, so that the mail stays in view. */
const SCREEN_HEIGHT_PER_EVENT = 210;

function EventIcon({ event }: { event: TrackingEventResponse }): ReactNode {
  return (
    <Icon
      source={getEventIcon(event)}
      size={16}
      color={isCountedEvent(event) ? 'primary' : 'textTertiary'}
    />
  );
}

function EventLine({ event }: { event: TrackingEventResponse }): ReactNode {
  return (
    <Row gap="md">
      <EventIcon event={event} />
      <Column flex>
        <EventSummary event={event} />
      </Column>
    </Row>
  );
}

interface ActivityCardProps {
  /** Newest first. */
  events: TrackingEventResponse[];
  score: number;
  scoreBreakdown: ScoreComponentResponse[];
}

/** A thread's latest tracking events. It opens the score's breakdown and the whole timeline. */
export function ActivityCard({ events, score, scoreBreakdown }: ActivityCardProps): ReactNode {
  const { t } = useTranslation('tracking');
  const [isOpen, setIsOpen] = useState(false);
  const [selectedEvent, setSelectedEvent] = useState<TrackingEventResponse | null>(null);
  const previewCount = Math.floor(useWindowDimensions().height / SCREEN_HEIGHT_PER_EVENT);
  const scoreQuestion = score > 0 ? t('score.why', { score }) : t('score.about');
  return (
    <>
      <Card onPress={() => setIsOpen(true)}>
        <Row gap="sm">
          <Text variant="label" flex>
            {t('activity')}
          </Text>
          <Text variant="caption" color="primary">
            {scoreQuestion}
          </Text>
        </Row>
        <Column gap="sm">
          {events.length === 0 && (
            <Text variant="bodySmall" color="textTertiary">
              {t('noEvents')}
            </Text>
          )}
          {events.slice(0, previewCount).map((event) => (
            <EventLine key={event.id} event={event} />
          ))}
        </Column>
      </Card>
      <Sheet
        visible={isOpen && !selectedEvent}
        title={scoreQuestion}
        onClose={() => setIsOpen(false)}
      >
        <ScoreBreakdown components={scoreBreakdown} />
        <Text variant="caption" color="textTertiary">
          {t('score.explanation')}
        </Text>
        {events.length > 0 && (
          <ListGroup>
            {events.map((event) => (
              <ListRow
                key={event.id}
                leading={<EventIcon event={event} />}
                label={describeEvent(event)}
                description={formatDayAndTime(event.at)}
                onPress={() => setSelectedEvent(event)}
              />
            ))}
          </ListGroup>
        )}
      </Sheet>
      {selectedEvent && (
        <TrackingEventSheet event={selectedEvent} onClose={() => setSelectedEvent(null)} />
      )}
    </>
  );
}
