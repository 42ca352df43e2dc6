import { Button, ListGroup, ListRow, Sheet, Text } from '@courlis/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TrackingEventResponse } from '../../data/api/generated';
import { useDismissTrackingEventMutation } from '../../data/tracking';
import { formatDayAndTime } from '../../i18n/formats';
import { describeEvent, getEventCategory } from './eventDescriptions';

interface TrackingEventSheetProps {
  event: TrackingEventResponse;
  onClose: () => void;
}

export function TrackingEventSheet({ event, onClose }: TrackingEventSheetProps): ReactNode {
  const { t } = useTranslation('tracking');
  const dismissal = useDismissTrackingEventMutation();
  return (
    <Sheet visible title={describeEvent(event)} onClose={onClose}>
      <Text color="textSecondary">{t(`explanations.${getEventCategory(event)}`)}</Text>
      <ListGroup>
        <ListRow
          label={t('details.time')}
          trailing={
            <Text variant="figure" color="textSecondary">
              {formatDayAndTime(event.at)}
            </Text>
          }
        />
        {event.ipCountry ? <ListRow label={t('details.country')} detail={event.ipCountry} /> : null}
      </ListGroup>
      <Button
        label={t(event.isDismissed ? 'details.restore' : 'details.dismiss')}
        loading={dismissal.isPending}
        onPress={() =>
          dismissal.mutate(
            { id: event.id, isDismissed: !event.isDismissed },
            { onSuccess: onClose },
          )
        }
      />
    </Sheet>
  );
}
