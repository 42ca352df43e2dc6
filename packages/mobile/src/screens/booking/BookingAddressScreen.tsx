import { zodResolver } from '@hookform/resolvers/zod';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/Footnote';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { UpdateBookingPageBody } from '../../data/api/generatedSchemas';
import { getErrorMessage } from '../../data/apiError';
import { useUpdateBookingPageMutation } from '../../data/bookingPage';
import type { RootScreenProps } from '../../navigation/routes';

const addressSchema = UpdateBookingPageBody.pick({ slug: true }).required();

export function BookingAddressScreen({ route }: RootScreenProps<'BookingAddress'>): ReactNode {
  const { t } = useTranslation('booking');
  const { slug, url } = route.params;
  const save = useUpdateBookingPageMutation({ showsOwnError: true });
  const form = useForm({
    resolver: zodResolver(addressSchema, { error: () => t('address.invalid') }),
    defaultValues: { slug },
  });
  const typedSlug = useWatch({ control: form.control, name: 'slug' });
  const submitForm = form.handleSubmit((values) => save.mutate(values));
  return (
    <FormScreen
      title={t('address.title')}
      isDirty={form.formState.isDirty}
      saveStatus={save.status}
      onSave={submitForm}
    >
      <FormTextField
        control={form.control}
        name="slug"
        label={t('address.label')}
        hint={url.slice(0, -slug.length) + typedSlug}
        error={save.error ? getErrorMessage(save.error) : undefined}
        autoFocus
        inputMode="url"
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
      <Footnote icon={Info} text={t('address.warning')} />
    </FormScreen>
  );
}
