import { Button, Screen, ScrollContent } from '@courlis/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DiscardChangesGuard } from '../../../components/DiscardChangesGuard';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { Footnote } from '../../../components/Footnote';
import { FormTextField } from '../../../components/FormTextField';
import { StackHeader } from '../../../components/StackHeader';
import { ConnectCaldavCalendarBody } from '../../../data/api/generatedSchemas';
import { getErrorMessage, hasErrorCode, isFieldRefused } from '../../../data/apiError';
import { useConnectCaldavMutation } from '../../../data/calendarConnections';
import type { RootScreenProps } from '../../../navigation/routes';

export const ICLOUD_SERVER_URL = 'https://caldav.icloud.com/';

const NEXT_KEY_PROPS = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
} as const;

export function CaldavConnectionScreen({
  navigation,
  route,
}: RootScreenProps<'CaldavConnection'>): ReactNode {
  const { t } = useTranslation('calendar');
  const connection = useConnectCaldavMutation();
  const form = useForm({
    resolver: zodResolver(ConnectCaldavCalendarBody),
    defaultValues: { ...route.params, password: '' },
  });
  const { control, formState } = form;
  const isIcloud = route.params.serverUrl === ICLOUD_SERVER_URL;

  function showFieldError(error: Error): void {
    if (isFieldRefused(error, 'serverUrl')) {
      form.setError('serverUrl', { message: t('caldav.invalidServer') });
    } else if (hasErrorCode(error, 'calendar_unreachable', 'calendar_not_found') && !isIcloud) {
      form.setError('serverUrl', { message: getErrorMessage(error) });
    } else {
      form.setError(hasErrorCode(error, 'calendar_login_refused') ? 'password' : 'root', {
        message: getErrorMessage(error),
      });
    }
  }

  const submitForm = form.handleSubmit((request) =>
    connection.mutate(request, { onSuccess: () => navigation.goBack(), onError: showFieldError }),
  );

  return (
    <Screen
      header={<StackHeader title={t(isIcloud ? 'caldav.icloudTitle' : 'caldav.title')} />}
      footer={
        <Button
          label={t('caldav.connect')}
          variant="primary"
          loading={connection.isPending}
          onPress={submitForm}
        />
      }
    >
      <ScrollContent>
        {formState.errors.root && <ErrorBanner error={connection.error} />}
        {!isIcloud && (
          <FormTextField
            {...NEXT_KEY_PROPS}
            control={control}
            name="serverUrl"
            label={t('caldav.server')}
            placeholder="cloud.example.com"
            inputMode="url"
            onSubmitEditing={() => form.setFocus('username')}
          />
        )}
        <FormTextField
          {...NEXT_KEY_PROPS}
          control={control}
          name="username"
          label={t(isIcloud ? 'caldav.appleAccount' : 'caldav.username')}
          inputMode="email"
          autoComplete="username"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormTextField
          control={control}
          name="password"
          label={t('caldav.password')}
          hint={t(isIcloud ? 'caldav.icloudPasswordHint' : 'caldav.passwordHint')}
          secureTextEntry

          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={() => void submitForm()}
        />
        <Footnote icon={Lock} text={t('caldav.privacy')} />
      </ScrollContent>
      <DiscardChangesGuard
        enabled={formState.isDirty && (connection.isIdle || connection.isError)}
      />
    </Screen>
  );
}
