import { Button, Column, Screen, ScrollContent, showSnackbar, Text } from '@courlis/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CODE_LENGTH, CodeField } from '../../components/CodeField';
import { ErrorBanner } from '../../components/ErrorBanner';
import { StackHeader } from '../../components/StackHeader';
import { getErrorMessage, hasErrorCode } from '../../data/apiError';
import { useCodeSignInMutation, useSendSignInCodeMutation } from '../../data/session';
import type { RootScreenProps } from '../../navigation/routes';

export function SignInCodeScreen({ route }: RootScreenProps<'SignInCode'>): ReactNode {
  const { t } = useTranslation('auth');
  const { email } = route.params;
  const [code, setCode] = useState('');
  const signIn = useCodeSignInMutation(email);
  const sendCode = useSendSignInCodeMutation();
  const isCodeRefused = hasErrorCode(signIn.error, 'invalid_code');

  function handleCodeChange(newCode: string): void {
    if (newCode === code || signIn.isPending) {
      return;
    }
    setCode(newCode);
    signIn.reset();
    if (newCode.length === CODE_LENGTH) {
      signIn.mutate(newCode);
    }
  }

  function resendCode(): void {
    handleCodeChange('');
    sendCode.mutate(email, { onSuccess: () => showSnackbar(t('code.resent')) });
  }

  return (
    <Screen
      header={<StackHeader />}
      footer={
        <Button
          label={t('code.submit')}
          variant="primary"
          size="large"
          disabled={code.length < CODE_LENGTH}
          loading={signIn.isPending}
          onPress={() => signIn.mutate(code)}
        />
      }
    >
      <ScrollContent>
        <Column gap="sm">
          <Text role="heading" variant="title">
            {t('code.title')}
          </Text>
          <Text color="textSecondary">{t('code.description', { email })}</Text>
        </Column>
        <CodeField
          label={t('code.label')}
          value={code}
          onChangeText={handleCodeChange}
          error={isCodeRefused ? getErrorMessage(signIn.error) : undefined}
          autoFocus
        />
        {!isCodeRefused && <ErrorBanner error={signIn.error} onRetry={() => signIn.mutate(code)} />}
        <ErrorBanner error={sendCode.error} />
        <Button
          label={t('code.resend')}
          variant="text"
          loading={sendCode.isPending}
          onPress={resendCode}
        />
      </ScrollContent>
    </Screen>
  );
}
