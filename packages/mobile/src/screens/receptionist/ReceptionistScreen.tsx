import { Button, EmptyState, Screen, spacing } from '@courlis/ui';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LockedByPlan } from '../../components/billing/LockedByPlan';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { StackHeader } from '../../components/StackHeader';
import type { ReceptionistResponse } from '../../data/api/generated';
import { useHasFeature } from '../../data/billing';
import { useReceptionistQuery } from '../../data/receptionist';
import type { RootScreenProps } from '../../navigation/routes';
import { CallLog } from '../calls/CallLog';
import { ReceptionistSettings } from './ReceptionistSettings';

export function ReceptionistScreen({ navigation }: RootScreenProps<'Receptionist'>): ReactNode {
  const { t } = useTranslation('receptionist');
  const query = useReceptionistQuery();
  const isIncluded = useHasFeature('receptionist');

  function renderSettings(receptionist: ReceptionistResponse): ReactElement {
    if (!receptionist.isAvailable) {
      return (
        <EmptyState
          icon={PhoneOff}
          tone="neutral"
          title={t('unavailable.title')}
          message={t('unavailable.message')}
        />
      );
    }
    return isIncluded ? (
      <ReceptionistSettings receptionist={receptionist} />
    ) : (
      <LockedByPlan reason="receptionist" />
    );
  }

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
      <QueryView query={query}>
        {(receptionist) => (
          <CallLog
            header={renderSettings(receptionist)}
            expectsCalls={isIncluded && receptionist.enabled}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  trialButton: { marginRight: spacing.sm },
});
