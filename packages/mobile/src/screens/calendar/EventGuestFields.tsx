import { IconButton } from '@courlis/ui';
import BookUser from 'lucide-react-native/icons/book-user';
import { type ReactNode, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ContactPickerSheet } from '../../components/crm/ContactPickerSheet';
import { FormTextField } from '../../components/FormTextField';
import { getErrorMessage, hasErrorCode, isFieldRefused } from '../../data/apiError';
import { useBookingPageQuery } from '../../data/bookingPage';
import { type EventFormValues, getGuestValues } from './eventFormValues';

export function EventGuestFields({
  form,
  saveError,
}: {
  form: UseFormReturn<EventFormValues>;
  saveError: Error | null;
}): ReactNode {
  const { t } = useTranslation(['calendar', 'common']);
  const page = useBookingPageQuery().data;
  const [isPickingContact, setIsPickingContact] = useState(false);
  return (
    <>
      <FormTextField
        control={form.control}
        name="attendeeEmail"
        label={t('form.guestEmail')}
        hint={t('form.guestEmailHint')}
        inputMode="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('attendeePhone')}
        error={
          isFieldRefused(saveError, 'attendeeEmail') ? t('common:validation.email') : undefined
        }
        trailing={
          <IconButton
            icon={BookUser}
            label={t('form.chooseContact')}
            onPress={() => setIsPickingContact(true)}
          />
        }
      />
      <FormTextField
        control={form.control}
        name="attendeePhone"
        label={t('form.guestPhone')}
        hint={page?.smsReminder && page.isSmsAvailable ? t('form.guestPhoneHint') : undefined}
        inputMode="tel"
        returnKeyType="done"
        error={
          hasErrorCode(saveError, 'attendee_phone_invalid') ? getErrorMessage(saveError) : undefined
        }
      />
      <ContactPickerSheet
        visible={isPickingContact}
        title={t('form.chooseContact')}
        onSelect={(contact) =>
          form.reset(
            { ...form.getValues(), ...getGuestValues(contact) },
            { keepDefaultValues: true },
          )
        }
        onClose={() => setIsPickingContact(false)}
      />
    </>
  );
}
