import { AiCard, Text } from '@courlis/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { UpdateReceptionistBody } from '../../data/api/generatedSchemas';
import { useUpdateReceptionistMutation } from '../../data/receptionist';
import type { RootScreenProps } from '../../navigation/routes';

export function ReceptionistTextScreen({ route }: RootScreenProps<'ReceptionistText'>): ReactNode {
  const { t } = useTranslation('receptionist');
  const { field, receptionist } = route.params;
  const update = useUpdateReceptionistMutation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(UpdateReceptionistBody),
    defaultValues: { [field]: receptionist[field] },
  });
  return (
    <FormScreen
      title={t(`${field}.title`)}
      isDirty={formState.isDirty}
      saveStatus={update.status}
      onSave={handleSubmit((changes) => update.mutate(changes))}
    >
      {field === 'greeting' && (
        <AiCard label={t('greeting.disclosure')}>
          <Text color="textBody">{receptionist.disclosure}</Text>
        </AiCard>
      )}
      <FormTextField
        multiline
        control={control}
        name={field}
        label={t(`${field}.label`)}
        placeholder={t(`${field}.placeholder`)}
        hint={t(`${field}.hint`)}
      />
    </FormScreen>
  );
}
