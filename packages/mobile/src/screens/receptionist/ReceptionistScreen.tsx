import { Button, EmptyState, Screen, SettingsSkeleton, spacing } from '@courlis/ui';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LockedByPlan } from '../../components/billing/LockedByPlan';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { StackHeader } from '../../components/StackHeader';
import type { ReceptionistResponse } from '../../data/api/generated';
import { useHasFeature } from '../../data/billing';
import { useCallListQuery } from '../../data/calls';
import { useReceptionistQuery } from '../../data/receptionist';
import type { RootScreenProps } from '../../navigation/routes';
import { CallLog } from '../calls/CallLog';
import { ReceptionistSettings } from './ReceptionistSettings';

function ReceptionistContent({ receptionist }: { receptionist: ReceptionistResponse }): ReactNode {
  const { t } = useTranslation('receptionist');
  const isIncluded = useHasFeature('receptionist');
  const callQuery = useCallListQuery();

  if (receptionist.isAvailable && isIncluded) {
    return (
      <CallLog
        header={<ReceptionistSettings receptionist={receptionist} />}
        expectsCalls={receptionist.enabled}
      />
    );
  }
  const notice = receptionist.isAvailable ? (
    <LockedByPlan reason="receptionist" />
  ) : (
    <EmptyState
      icon={PhoneOff}
      tone="neutral"
      title={t('unavailable.title')}
      message={t('unavailable.message')}
    />
  );
  const hasCallLog = callQuery.isError || Boolean(callQuery.data?.length);
  return hasCallLog ? <CallLog header={notice} expectsCalls={false} /> : notice;
}

export function ReceptionistScreen({ navigation }: RootScreenProps<'Receptionist'>): ReactNode {
  const { t } = useTranslation('receptionist');
  const query = useReceptionistQuery();
  const isIncluded = useHasFeature('receptionist');

  return (
    <Screen
      header={
        <StackHeader title={t('title')}>
          {isIncluded && query.data?.isAvailable && (
            <Button
              label={t('trial.open')}
              variant="ai"
              size="small"
              onPress={() => navigation.navigate('TrialCall')}
              style={styles.trialButton}
            />
          )}
        </StackHeader>
      }
    >
      <OfflineBanner />
      <QueryView query={query} skeleton={<SettingsSkeleton />}>
        {(receptionist) => <ReceptionistContent receptionist={receptionist} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  trialButton: { marginRight: spacing.sm },
});
