import { Text } from '@courlis/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Footnote } from '../../components/Footnote';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { ConnectIntegrationBody } from '../../data/api/generatedSchemas';
import { getErrorMessage, hasErrorCode, isPlanError } from '../../data/apiError';
import { useConnectIntegrationMutation, useIntegration } from '../../data/integrations';
import type { RootScreenProps } from '../../navigation/routes';
import { CONNECTORS } from './connectorKinds';

const formSchema = ConnectIntegrationBody.extend({
  url: z
    .string()
    .trim()
    .transform((url) => (url.includes('://') ? url : `https://${url}`))
    .pipe(ConnectIntegrationBody.shape.url),
});

export function ConnectorFormScreen({ route }: RootScreenProps<'ConnectorForm'>): ReactNode {
  const { t } = useTranslation('integrations');
  const { kind } = route.params;
  const { name, isCrm } = CONNECTORS[kind];
  const { url = '', username = '' } = useIntegration(kind) ?? {};
  const connection = useConnectIntegrationMutation();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { kind, url, username, secret: '' },
  });
  function showFieldError(error: Error): void {
    const fieldName = hasErrorCode(error, 'integration_unauthorized') ? 'secret' : 'url';
    if (!isPlanError(error)) {
      setError(fieldName, { message: getErrorMessage(error) }, { shouldFocus: true });
    }
  }

  return (
    <FormScreen
      title={name}
      isDirty={formState.isDirty}
      saveLabel={t('connectors.form.submit')}
      saveStatus={connection.status}
      onSave={handleSubmit((values) => connection.mutate(values, { onError: showFieldError }))}
    >
      <Text color="textSecondary">{t(`connectors.instructions.${kind}`)}</Text>
      <FormTextField
        control={control}
        name="url"
        label={t('connectors.form.url')}
        placeholder="https://"
        inputMode="url"
      />
      {!isCrm && (
        <FormTextField
          inputMode="email"
          control={control}
          name="username"
          label={t('connectors.form.username')}
        />
      )}
      <FormTextField
        secureTextEntry
        control={control}
        name="secret"
        label={t(isCrm ? 'connectors.form.apiKey' : 'connectors.form.password')}
      />
      <Footnote icon={Lock} text={t('connectors.form.privacy')} />
    </FormScreen>
  );
}
