import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { UpdateProposalBody } from '../../data/api/generatedSchemas';
import { parseRecipients } from '../../data/compose/addresses';
import { useUpdateProposalMutation } from '../../data/proposals';
import type { RootScreenProps } from '../../navigation/routes';

const formSchema = UpdateProposalBody.extend({
  to: z
    .string()
    .transform((text) => parseRecipients(text).map(({ address }) => address))
    .refine((addresses) => UpdateProposalBody.shape.to.safeParse(addresses).success),
});

export function EditProposalScreen({ route }: RootScreenProps<'EditProposal'>): ReactNode {
  const { t } = useTranslation('assistants');
  const { id, to, subject, body } = route.params.proposal;
  const update = useUpdateProposalMutation(id);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { to: to.join(', '), subject, body },
  });
  return (
    <FormScreen
      title={t('proposal.editTitle')}
      isDirty={formState.isDirty}
      saveStatus={update.status}
      onSave={handleSubmit((values) => update.mutate(values))}
    >
      <FormTextField
        control={control}
        name="to"
        label={t('proposal.to')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField control={control} name="subject" label={t('proposal.subject')} />
      <FormTextField
        control={control}
        name="body"
        label={t('proposal.body')}
        hint={t('proposal.editHint')}
        multiline
        style={styles.body}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: 200 },
});
