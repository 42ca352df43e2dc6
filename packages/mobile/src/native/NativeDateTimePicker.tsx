import { Button, colors, Sheet } from '@courlis/ui';
import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import type { DateTimePickerProps } from '../runtime/services';

function IosDateTimePicker({
  title,
  mode,
  value,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const { t, i18n } = useTranslation();
  const [date, setDate] = useState(value);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Sheet visible title={title} onClose={onCancel}>
      <SystemPicker
        mode={mode}
        display={mode === 'time' ? 'spinner' : 'inline'}
        value={date}
        minimumDate={minimumDate}
        locale={i18n.language}
        themeVariant="dark"
        accentColor={colors.primary}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        style={styles.picker}
      />
      <Button label={t('done')} variant="tonal" onPress={() => onConfirm(date)} />
    </Sheet>
  );
}

/** Android has separate date and time dialogs, so `datetime` shows one after the other. */
function AndroidDateTimePicker({
  mode,
  value,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const openDialogs = useEffectEvent(() => {
    function openDialog(
      dialogMode: 'date' | 'time',
      initialDate: Date,
      onSelect: (date: Date) => void,
    ): void {
      DateTimePickerAndroid.open({
        mode: dialogMode,
        value: initialDate,
        minimumDate,
        is24Hour: true,
        onValueChange: (_event, date) => onSelect(date),
        onDismiss: onCancel,
      });
    }
    if (mode === 'datetime') {
      openDialog('date', value, (date) => openDialog('time', date, onConfirm));
    } else {
      openDialog(mode, value, onConfirm);
    }
  });
  useEffect(() => openDialogs(), []);
  return null;
}

export const NativeDateTimePicker =
  Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
