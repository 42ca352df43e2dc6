import { Button, Column } from '@courlis/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import type { UseMutationResult } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { type Control, FormProvider, useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';
import { RecordNotesFields } from '../../components/crm/RecordNotesFields';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import type { ContactCreate, ContactResponse } from '../../data/api/generated';
import { CreateContactBody } from '../../data/api/generatedSchemas';
import { getErrorMessage, hasErrorCode } from '../../data/apiError';
import { useCreateContactMutation, useUpdateContactMutation } from '../../data/contacts';
import { formatPhoneNumber } from '../../i18n/formats';
import type { RootScreenProps } from '../../navigation/routes';

/** react-hook-form edits a list as objects. Blank items are dropped. */
function buildListSchema(
  itemSchema: z.ZodType<string, string>,
): z.ZodType<string[], { text: string }[]> {
  const text = z
    .string()
    .trim()
    .refine((value) => !value || itemSchema.safeParse(value).success);
  return z
    .array(z.object({ text }))
    .transform((items) => items.map((item) => item.text).filter(Boolean));
}

const formSchema = CreateContactBody.extend({
  emails: buildListSchema(CreateContactBody.shape.emails.unwrap().element),
  phones: buildListSchema(CreateContactBody.shape.phones.unwrap().element),
});

type FormValues = z.input<typeof formSchema>;

const LIST_FIELDS = {
  emails: { label: 'fields.email', inputMode: 'email', errorCode: 'contact_exists' },
  phones: { label: 'fields.phone', inputMode: 'tel', errorCode: 'invalid_phone' },
} as const;

function toListItems(values: string[] = []): { text: string }[] {
  return (values.length > 0 ? values : ['']).map((text) => ({ text }));
}

function getInitialValues(contact: Partial<ContactResponse>): FormValues {
  const {
    id = generateUuid(),
    name = '',
    company = '',
    jobTitle = '',
    notes = '',
    nextAction = '',
    nextActionDate = null,
  } = contact;
  return {
    id,
    name,
    company,
    jobTitle,
    notes,
    nextAction,
    nextActionDate,
    emails: toListItems(contact.emails),
    phones: toListItems(contact.phones?.map(formatPhoneNumber)),
  };
}

interface ListFieldProps {
  control: Control<FormValues, unknown, z.output<typeof formSchema>>;
  name: keyof typeof LIST_FIELDS;
  saveError: Error | null;
}

function ListField({ control, name, saveError }: ListFieldProps): ReactNode {
  const { t } = useTranslation('contacts');
  const { fields, append } = useFieldArray({ control, name });
  const { label, inputMode, errorCode } = LIST_FIELDS[name];
  const error = hasErrorCode(saveError, errorCode) ? getErrorMessage(saveError) : undefined;
  return (
    <Column gap="xs">
      {fields.map(({ id }, index) => (
        <FormTextField
          key={id}
          control={control}
          name={`${name}.${index}.text`}
          label={t(label)}
          hideLabel={index > 0}
          error={index === fields.length - 1 ? error : undefined}
          inputMode={inputMode}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
        />
      ))}
      <Button
        label={t(`form.add.${name}`)}
        icon={Plus}
        variant="text"
        size="small"
        onPress={() => append({ text: '' })}
        style={styles.addButton}
      />
    </Column>
  );
}

interface ContactFormProps {
  title: string;
  contact: Partial<ContactResponse>;
  save: Pick<UseMutationResult, 'status' | 'error'> & { mutate(values: ContactCreate): void };
}

function ContactForm({ title, contact, save }: ContactFormProps): ReactNode {
  const { t } = useTranslation('contacts');
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: getInitialValues(contact),
  });
  const { control } = form;
  return (
    <FormScreen
      title={title}
      isDirty={form.formState.isDirty}
      saveStatus={save.status}
      onSave={form.handleSubmit((values) => save.mutate(values))}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('fields.name')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('emails.0.text')}
      />
      <ListField control={control} name="emails" saveError={save.error} />
      <ListField control={control} name="phones" saveError={save.error} />
      <FormTextField
        control={control}
        name="company"
        label={t('fields.company')}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <FormTextField
        control={control}
        name="jobTitle"
        label={t('fields.job_title')}
        returnKeyType="done"
      />
      <FormProvider {...form}>
        <RecordNotesFields />
      </FormProvider>
    </FormScreen>
  );
}

export function NewContactScreen(): ReactNode {
  const { t } = useTranslation('contacts');
  const save = useCreateContactMutation();
  return <ContactForm title={t('newContact')} contact={{}} save={save} />;
}

export function EditContactScreen({ route }: RootScreenProps<'EditContact'>): ReactNode {
  const { t } = useTranslation('contacts');
  const save = useUpdateContactMutation(route.params.contact.id);
  return <ContactForm title={t('editContact')} contact={route.params.contact} save={save} />;
}

const styles = StyleSheet.create({
  addButton: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
