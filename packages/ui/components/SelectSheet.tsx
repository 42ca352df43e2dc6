import { type ReactNode, useState } from 'react';
import type { IconSource } from './Icon';
import { ListRow, OptionRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconSource;
}

interface SelectProps<Value> {
  options: SelectOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function SelectSheet<Value>({
  options,
  value,
  onChange,
  ...sheet
}: SelectProps<Value> & Pick<SheetProps, 'visible' | 'onClose' | 'title'>): ReactNode {
  return (
    <Sheet {...sheet} isList>
      {options.map(({ value: optionValue, ...row }) => (
        <OptionRow
          key={String(optionValue)}
          {...row}
          selected={optionValue === value}
          onPress={() => {
            sheet.onClose();
            onChange(optionValue);
          }}
        />
      ))}
    </Sheet>
  );
}

/** A list row that shows the selected option and opens a sheet of the others. */
export function SelectRow<Value>({
  label,
  icon,
  ...select
}: SelectProps<Value> & { label: string; icon?: IconSource }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = select.options.find((option) => option.value === select.value);
  return (
    <>
      <ListRow
        label={label}
        icon={icon}
        detail={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet {...select} title={label} visible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
