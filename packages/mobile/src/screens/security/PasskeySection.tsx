import { Button, ListGroup, ListRow, RowListSkeleton, Section } from '@courlis/ui';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import type { PasskeyResponse } from '../../data/api/generated';
import {
  useAddPasskeyMutation,
  usePasskeyListQuery,
  useRemovePasskeyMutation,
} from '../../data/passkeys';
import { formatDate } from '../../i18n/formats';
import { getServices } from '../../runtime/services';
import { RevokeButton } from './RevokeButton';

function PasskeyRow({ passkey }: { passkey: PasskeyResponse }): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const removePasskey = useRemovePasskeyMutation();
  const name = passkey.deviceName || t('devices.unnamed');
  return (
    <ListRow
      icon={KeyRound}
      label={name}
      description={t(passkey.lastUsedAt ? 'devices.lastUsed' : 'passkeys.created', {
        date: formatDate(passkey.lastUsedAt ?? passkey.createdAt),
      })}
      trailing={
        <RevokeButton
          icon={Trash}
          label={t('passkeys.remove', { name })}
          message={t('passkeys.removeMessage')}
          confirmLabel={t('common:remove')}
          onConfirm={() => removePasskey.mutate(passkey.id)}
        />
      }
    />
  );
}

export function PasskeySection(): ReactNode {
  const { t } = useTranslation('auth');
  const query = usePasskeyListQuery();
  const addPasskey = useAddPasskeyMutation();
  const isSupported = getServices().passkeys.isSupported();
  return (
    <Section
      title={t('passkeys.title')}
      footnote={isSupported ? undefined : t('passkeys.unsupported')}
    >
      <QueryView query={query} skeleton={<RowListSkeleton rowCount={1} />}>
        {(passkeys) => (
          <ListGroup>
            {passkeys.length === 0 && (
              <ListRow
                icon={KeyRound}
                label={t('passkeys.empty')}
                description={t('passkeys.description')}
              />
            )}
            {passkeys.map((passkey) => (
              <PasskeyRow key={passkey.id} passkey={passkey} />
            ))}
          </ListGroup>
        )}
      </QueryView>
      {isSupported && (
        <Button
          label={t('passkeys.add')}
          icon={Plus}
          variant="tonal"
          loading={addPasskey.isPending}
          onPress={addPasskey.mutate}
        />
      )}
    </Section>
  );
}
