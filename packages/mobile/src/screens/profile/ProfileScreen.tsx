import { CardListSkeleton, Text } from '@courlis/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/Footnote';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { QueryView } from '../../components/QueryView';
import { UpdateUserBody } from '../../data/api/generatedSchemas';
import { useUpdateUserMutation, useUserQuery } from '../../data/user';

const formSchema = UpdateUserBody.pick({ name: true, company: true });

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const query = useUserQuery();
  const updateUser = useUpdateUserMutation();
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    values: { name: query.data?.name, company: query.data?.company },
  });
  const submitForm = handleSubmit((values) => updateUser.mutate(values));
  return (
    <FormScreen
      title={t('profile.title')}
      isDirty={formState.isDirty}
      saveStatus={updateUser.status}
      onSave={submitForm}
    >
      <QueryView query={query} skeleton={<CardListSkeleton cardCount={1} inset={false} />}>
        {({ email }) => (
          <>
            <Text color="textSecondary">{t('profile.description')}</Text>
            <FormTextField
              control={control}
              name="name"
              label={t('profile.name')}
              autoCapitalize="words"
              autoComplete="name"
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => setFocus('company')}
            />
            <FormTextField
              control={control}
              name="company"
              label={t('profile.company')}
              autoCapitalize="words"
              autoComplete="organization"
              returnKeyType="done"
              onSubmitEditing={submitForm}
            />
            <Footnote icon={Mail} text={t('profile.email', { email })} />
          </>
        )}
      </QueryView>
    </FormScreen>
  );
}
