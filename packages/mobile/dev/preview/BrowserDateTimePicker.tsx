import { Button, colors, fonts, radius, Sheet, spacing } from '@courlis/ui';
import { format, isValid, parse } from 'date-fns';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateTimePickerProps } from '../../src/runtime/services';

const INPUTS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  time: { type: 'time', pattern: 'HH:mm' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

const inputStyle = {
  padding: spacing.lg,
  border: `1px solid ${colors.borderStrong}`,
  borderRadius: radius.control,
  background: colors.surface,
  color: colors.text,
  font: `15px ${fonts.mono}`,
};

export function BrowserDateTimePicker({
  title,
  mode,
  value,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const { type, pattern } = INPUTS[mode];
  const [text, setText] = useState(format(value, pattern));
  const date = parse(text, pattern, value);
  return (
    <Sheet visible title={title} onClose={onCancel}>
      <input
        type={type}
        data-testid="date-time-input"
        value={text}
        min={minimumDate && format(minimumDate, pattern)}
        onChange={(event) => setText(event.target.value)}
        style={inputStyle}
      />
      <Button
        label={t('done')}
        variant="tonal"
        disabled={!isValid(date)}
        onPress={() => onConfirm(date)}
      />
    </Sheet>
  );
}
