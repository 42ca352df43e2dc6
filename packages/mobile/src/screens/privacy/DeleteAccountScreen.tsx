import {
  Banner,
  Button,
  Column,
  ListGroup,
  ListRow,
  Screen,
  ScrollContent,
  Sheet,
  showSnackbar,
  Text,
} from '@courlis/ui';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Info from 'lucide-react-native/icons/info';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { SUBSCRIPTION_PAGE_URLS } from '../../components/billing/planStatus';
import { CODE_LENGTH, CodeField } from '../../components/CodeField';
import { Footnote } from '../../components/Footnote';
import { OfflineBanner } from '../../components/OfflineBanner';
import { StackHeader } from '../../components/StackHeader';
import { getErrorMessage } from '../../data/apiError';
import { useEntitlementQuery } from '../../data/billing';
import { useMailboxListQuery } from '../../data/mailboxes';
import { useDeleteAccountMutation, useSendDeletionCodeMutation } from '../../data/privacy';
import { useUserQuery } from '../../data/user';

const CONSEQUENCES = [
  { name: 'access', icon: Link2Off },
  { name: 'data', icon: Trash },
  { name: 'provider', icon: Mail },
] as const;

function DeletionCodeForm(): ReactNode {
  const { t } = useTranslation(['privacy', 'auth']);
  const email = useUserQuery().data?.email ?? '';
  const [code, setCode] = useState('');
  const deleteAccount = useDeleteAccountMutation();
  const sendCode = useSendDeletionCodeMutation();
  const isErrorCurrent = deleteAccount.isError && deleteAccount.variables === code;
  return (
    <>
      <Text color="textSecondary">{t('auth:code.description', { email })}</Text>
      <CodeField
        label={t('auth:code.label')}
        value={code}
        onChangeText={setCode}
        error={isErrorCurrent ? getErrorMessage(deleteAccount.error) : undefined}
        autoFocus
      />
      <Column gap="xs">
        <Button
          label={t('deletion.confirm')}
          variant="destructive"
          size="large"
          disabled={code.length < CODE_LENGTH}
          loading={deleteAccount.isPending}
          onPress={() => deleteAccount.mutate(code)}
        />
        <Button
          label={t('auth:code.resend')}
          variant="text"
          loading={sendCode.isPending}
          onPress={() =>
            sendCode.mutate(undefined, { onSuccess: () => showSnackbar(t('auth:code.resent')) })
          }
        />
      </Column>
    </>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation(['privacy', 'billing']);
  const subscription = useEntitlementQuery().data?.subscription;
  const hasMicrosoftMailbox = useMailboxListQuery().data?.some(({ kind }) => kind === 'microsoft');
  const sendCode = useSendDeletionCodeMutation();
  return (
    <Screen
      header={<StackHeader title={t('deletion.title')} />}
      footer={
        <Button
          label={t('deletion.sendCode')}
          variant="destructive"
          size="large"
          loading={sendCode.isPending}
          onPress={sendCode.mutate}
        />
      }
    >
      <OfflineBanner />
      <ScrollContent>
        <Text color="textSecondary">{t('deletion.description')}</Text>
        {subscription?.willRenew && (
          <Banner
            icon={CreditCard}
            message={t('deletion.subscription')}
            action={{
              label: t('billing:managePlan'),
              onPress: () => Linking.openURL(SUBSCRIPTION_PAGE_URLS[subscription.store]),
            }}
          />
        )}
        <ListGroup>
          {CONSEQUENCES.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              label={t(`deletion.${name}.title`)}
              description={t(`deletion.${name}.description`)}
            />
          ))}
        </ListGroup>
        {hasMicrosoftMailbox && <Footnote icon={Info} text={t('deletion.microsoft')} />}
      </ScrollContent>
      <Sheet visible={sendCode.isSuccess} title={t('deletion.codeTitle')} onClose={sendCode.reset}>
        <DeletionCodeForm />
      </Sheet>
    </Screen>
  );
}
