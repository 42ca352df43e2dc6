import { Chip, Column, FieldError, ListGroup, ListRow, Row, ToggleRow } from '@courlis/ui';
import { addMilliseconds, differenceInMilliseconds, format, set, startOfMinute } from 'date-fns';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PickerTrigger } from '../../components/PickerTrigger';
import { formatDate, formatTime } from '../../i18n/formats';
import type { EventFormValues } from './eventFormValues';

interface DateTimeRowProps {
  label: string;
  value: Date;
  hasTime: boolean;
  onChange: (value: Date) => void;
}

function DateTimeRow({ label, value, hasTime, onChange }: DateTimeRowProps): ReactNode {
  const changeDay = (day: Date): void =>
    onChange(startOfMinute(set(day, { hours: value.getHours(), minutes: value.getMinutes() })));
  const chips = (
    <Row gap="sm" role="group" aria-label={label}>
      <PickerTrigger title={label} mode="date" value={value} onConfirm={changeDay}>
        {(openPicker) => (
          <Chip label={`${format(value, 'EEE')} ${formatDate(value)}`} onPress={openPicker} />
        )}
      </PickerTrigger>
      {hasTime && (
        <PickerTrigger
          title={label}
          mode="time"
          value={value}
          onConfirm={(time) => onChange(startOfMinute(time))}
        >
          {(openPicker) => <Chip label={formatTime(value)} onPress={openPicker} />}
        </PickerTrigger>
      )}
    </Row>
  );
  return <ListRow label={label} trailing={chips} />;
}

export function EventTimeFields({ control }: { control: Control<EventFormValues> }): ReactNode {
  const { t } = useTranslation('calendar');
  const { field, fieldState } = useController({ control, name: 'times' });
  const times = field.value;
  const moveStart = (start: Date): void =>
    field.onChange({
      ...times,
      start,
      end: addMilliseconds(times.end, differenceInMilliseconds(start, times.start)),
    });
  return (
    <Column gap="sm">
      <ListGroup>
        <ToggleRow
          label={t('allDay')}
          value={times.allDay}
          onChange={(allDay) => field.onChange({ ...times, allDay })}
        />
        <DateTimeRow
          label={t('form.start')}
          value={times.start}
          hasTime={!times.allDay}
          onChange={moveStart}
        />
        <DateTimeRow
          label={t('form.end')}
          value={times.end}
          hasTime={!times.allDay}
          onChange={(end) => field.onChange({ ...times, end })}
        />
      </ListGroup>
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}
