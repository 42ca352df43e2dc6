import { Row, Text } from '@courlis/ui';
import type { ReactNode } from 'react';
import type { TrackingEventResponse } from '../../data/api/generated';
import { formatRelativeTime } from '../../i18n/formats';
import { describeEvent, isCountedEvent } from './eventDescriptions';

/** What happened and when. An event that does not count is greyed. */
export function EventSummary({ event }: { event: TrackingEventResponse }): ReactNode {
  return (
    <Row gap="md" align="baseline">
      <Text
        variant="bodySmall"
        color={isCountedEvent(event) ? 'text' : 'textTertiary'}
        numberOfLines={2}
        flex
      >
        {describeEvent(event)}
      </Text>
      <Text variant="figureSmall" color="textTertiary">
        {formatRelativeTime(event.at)}
      </Text>
    </Row>
  );
}
