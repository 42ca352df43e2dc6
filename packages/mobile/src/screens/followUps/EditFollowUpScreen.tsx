import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { UpdateFollowUpBody } from '../../data/api/generatedSchemas';
import { useUpdateFollowUpMutation } from '../../data/followUps';
import type { RootScreenProps } from '../../navigation/routes';

export function EditFollowUpScreen({ route }: RootScreenProps<'EditFollowUp'>): ReactNode {
  const { t } = useTranslation('followUps');
  const { id, draftBody, recipientName } = route.params.followUp;
  const update = useUpdateFollowUpMutation(id);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(UpdateFollowUpBody),
    defaultValues: { draftBody },
  });
  return (
    <FormScreen
      title={t('edit.title')}
      isDirty={formState.isDirty}
      saveStatus={update.status}
      onSave={handleSubmit((values) => update.mutate(values))}
    >
      <FormTextField
        control={control}
        name="draftBody"
        label={t('edit.label', { name: recipientName })}
        hint={t('edit.hint')}
        autoFocus
        multiline
        style={styles.draft}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  draft: { minHeight: 200 },
});
