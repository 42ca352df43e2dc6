import { ListRow } from '@courlis/ui';
import { format, parse } from 'date-fns';
import type { ReactNode } from 'react';
import { TIME_OF_DAY_FORMAT } from '../data/notifications/deliveryPolicy';
import { PickerTrigger } from './PickerTrigger';

interface TimeOfDayRowProps {
  label: string;
  /** HH:MM. */
  value: string;
  onChange: (value: string) => void;
}

export function TimeOfDayRow({ label, value, onChange }: TimeOfDayRowProps): ReactNode {
  return (
    <PickerTrigger
      title={label}
      mode="time"
      value={parse(value, TIME_OF_DAY_FORMAT, new Date())}
      onConfirm={(date) => onChange(format(date, TIME_OF_DAY_FORMAT))}
    >
      {(openPicker) => <ListRow label={label} detail={value} onPress={openPicker} />}
    </PickerTrigger>
  );
}
