import { Screen } from '@courlis/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { FormScreen } from '../../components/FormScreen';
import { QueryView } from '../../components/QueryView';
import { StackHeader } from '../../components/StackHeader';
import type { PostalAddress } from '../../data/api/generated';
import { useLetterListQuery, useSaveLetterDraftMutation } from '../../data/letters';
import { useUserQuery } from '../../data/user';
import type { RootScreenProps } from '../../navigation/routes';
import { AddressFields } from './AddressFields';
import { ContentFields } from './ContentFields';
import { getInitialValues, letterFormSchema, toDraftWithFile } from './letterForm';

interface LetterFormProps extends RootScreenProps<'LetterForm'> {
  sender: Partial<PostalAddress>;
}

function LetterForm({ navigation, route: { params = {} }, sender }: LetterFormProps): ReactNode {
  const { t } = useTranslation('letters');
  const [letterId] = useState(() => params.letter?.id ?? generateUuid());
  const save = useSaveLetterDraftMutation(letterId);
  const form = useForm({
    resolver: zodResolver(letterFormSchema),
    defaultValues: getInitialValues(params, sender),
  });
  return (
    <FormScreen
      title={t(params.letter ? 'form.editTitle' : 'create')}
      isDirty={form.formState.isDirty}
      saveLabel={t('form.review')}
      saveStatus={save.status}
      onSave={form.handleSubmit((values) => save.mutate(toDraftWithFile(values)))}
      onSaved={() => navigation.popTo('Letter', { letterId })}
    >
      <FormProvider {...form}>
        <AddressFields name="recipientAddress" />
        <ContentFields threadPdfs={params.threadPdfs ?? []} />
        <AddressFields name="senderAddress" />
      </FormProvider>
    </FormScreen>
  );
}

/** The sender is the one of the latest letter, or else comes from the profile. */
export function LetterFormScreen(props: RootScreenProps<'LetterForm'>): ReactNode {
  const { t } = useTranslation('letters');
  const lettersQuery = useLetterListQuery();
  const { name = '', company = '' } = useUserQuery().data ?? {};
  if (lettersQuery.data) {
    return (
      <LetterForm {...props} sender={lettersQuery.data[0]?.senderAddress ?? { name, company }} />
    );
  }
  return (
    <Screen header={<StackHeader isModal title={t('create')} />}>
      <QueryView query={lettersQuery}>{() => null}</QueryView>
    </Screen>
  );
}
