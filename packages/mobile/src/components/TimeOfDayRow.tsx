import { ListRow } from '@courlis/ui';
import { format, parse } from 'date-fns';
import { type ReactNode, useState } from 'react';
import { TIME_OF_DAY_FORMAT } from '../data/notifications/deliveryPolicy';
import { getServices } from '../runtime/services';

interface TimeOfDayRowProps {
  label: string;
  /** HH:MM. */
  value: string;
  onChange: (value: string) => void;
}

export function TimeOfDayRow({ label, value, onChange }: TimeOfDayRowProps): ReactNode {
  const { DateTimePicker } = getServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow label={label} detail={value} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DateTimePicker
          title={label}
          mode="time"
          value={parse(value, TIME_OF_DAY_FORMAT, new Date())}
          onConfirm={(date) => {
            setIsOpen(false);
            onChange(format(date, TIME_OF_DAY_FORMAT));
          }}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
