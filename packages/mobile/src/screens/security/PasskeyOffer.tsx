import { Button, Column, IconAvatar, Row, Sheet, Text } from '@courlis/ui';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddPasskeyMutation } from '../../data/passkeys';
import { getServices } from '../../runtime/services';
import { useSessionStore } from '../../runtime/sessionStore';

/** Offers a passkey after the code sign-in that created the account. */
export function PasskeyOffer(): ReactNode {
  const { t } = useTranslation(['auth', 'settings']);
  const isNewUser = useSessionStore((state) => state.isNewUser);
  const [isOpen, setIsOpen] = useState(isNewUser && getServices().passkeys.isSupported());
  const addPasskey = useAddPasskeyMutation();
  const closeSheet = (): void => setIsOpen(false);
  return (
    <Sheet visible={isOpen} title={t('passkeys.offerTitle')} onClose={closeSheet}>
      <Row gap="md" align="flex-start">
        <IconAvatar icon={KeyRound} tone="primary" />
        <Text color="textSecondary" flex>
          {t('passkeys.description')}
        </Text>
      </Row>
      <Column gap="xs">
        <Button
          label={t('passkeys.add')}
          variant="primary"
          size="large"
          loading={addPasskey.isPending}
          onPress={() => addPasskey.mutate(undefined, { onSuccess: closeSheet })}
        />
        <Button label={t('settings:notNow')} variant="text" onPress={closeSheet} />
      </Column>
    </Sheet>
  );
}
