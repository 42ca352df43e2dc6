import {
  ListGroup,
  ListRow,
  Screen,
  ScrollContent,
  Section,
  SettingsSkeleton,
  Tag,
} from '@courlis/ui';
import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { StackHeader } from '../../components/StackHeader';
import type { DeviceSessionResponse } from '../../data/api/generated';
import { useDeviceSessionListQuery, useSignOutDeviceMutation } from '../../data/deviceSessions';
import { formatDate } from '../../i18n/formats';
import { PasskeySection } from './PasskeySection';
import { RevokeButton } from './RevokeButton';

function DeviceRow({ session }: { session: DeviceSessionResponse }): ReactNode {
  const { t } = useTranslation('auth');
  const signOutDevice = useSignOutDeviceMutation();
  const name = session.deviceName || t('devices.unnamed');
  if (session.isCurrent) {
    return (
      <ListRow
        icon={Smartphone}
        label={name}
        trailing={<Tag label={t('devices.current')} tone="primary" />}
      />
    );
  }
  return (
    <ListRow
      icon={Smartphone}
      label={name}
      description={t('devices.lastUsed', { date: formatDate(session.lastUsedAt) })}
      trailing={
        <RevokeButton
          icon={LogOut}
          label={t('devices.signOut', { name })}
          message={t('devices.signOutMessage')}
          confirmLabel={t('devices.confirmSignOut')}
          onConfirm={() => signOutDevice.mutate(session.id)}
        />
      }
    />
  );
}

export function SecurityScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const query = useDeviceSessionListQuery();
  return (
    <Screen header={<StackHeader title={t('securityTitle')} />}>
      <OfflineBanner />
      <QueryView query={query} skeleton={<SettingsSkeleton />}>
        {(sessions) => (
          <ScrollContent>
            <PasskeySection />
            <Section title={t('devices.title')} footnote={t('devices.footnote')}>
              <ListGroup>
                {sessions.map((session) => (
                  <DeviceRow key={session.id} session={session} />
                ))}
              </ListGroup>
            </Section>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
