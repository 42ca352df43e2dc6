import { type ReactNode, useState } from 'react';
import { type DateTimePickerProps, getServices } from '../runtime/services';

interface PickerTriggerProps extends Omit<DateTimePickerProps, 'onCancel'> {
  children: (openPicker: () => void) => ReactNode;
}

/** Renders a control together with the date or time picker that it opens. */
export function PickerTrigger({ children, onConfirm, ...picker }: PickerTriggerProps): ReactNode {
  const { DateTimePicker } = getServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {children(() => setIsOpen(true))}
      {isOpen && (
        <DateTimePicker
          {...picker}
          onConfirm={(date) => {
            setIsOpen(false);
            onConfirm(date);
          }}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
