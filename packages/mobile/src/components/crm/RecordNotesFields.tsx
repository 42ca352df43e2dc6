import { Chip, IconButton, Row } from '@courlis/ui';
import { addDays, parseISO } from 'date-fns';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ContactUpdate } from '../../data/api/generated';
import { formatDate, formatIsoDate } from '../../i18n/formats';
import { FormTextField } from '../FormTextField';
import { PickerTrigger } from '../PickerTrigger';

/** The fields that the contact and deal forms share. It needs a `FormProvider`. */
export function RecordNotesFields(): ReactNode {
  const { t } = useTranslation('contacts');
  const { control } =
    useFormContext<Pick<ContactUpdate, 'notes' | 'nextAction' | 'nextActionDate'>>();
  const { field: dateField } = useController({ control, name: 'nextActionDate' });
  return (
    <>
      <FormTextField
        control={control}
        name="nextAction"
        label={t('record.nextAction')}
        placeholder={t('record.nextActionPlaceholder')}
        returnKeyType="done"
      />
      <Row>
        <PickerTrigger
          title={t('record.nextAction')}
          mode="date"
          value={dateField.value ? parseISO(dateField.value) : addDays(new Date(), 1)}
          onConfirm={(date) => dateField.onChange(formatIsoDate(date))}
        >
          {(openPicker) => (
            <Chip
              icon={CalendarDays}
              label={dateField.value ? formatDate(dateField.value) : t('record.setDate')}
              selected={Boolean(dateField.value)}
              onPress={openPicker}
            />
          )}
        </PickerTrigger>
        {dateField.value ? (
          <IconButton
            icon={X}
            size="small"
            label={t('record.clearDate')}
            onPress={() => dateField.onChange(null)}
          />
        ) : null}
      </Row>
      <FormTextField control={control} name="notes" label={t('fields.notes')} multiline />
    </>
  );
}
