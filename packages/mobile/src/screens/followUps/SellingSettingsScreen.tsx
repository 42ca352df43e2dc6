import {
  ListGroup,
  Screen,
  ScrollContent,
  Section,
  SettingsSkeleton,
  ToggleRow,
} from '@courlis/ui';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { StackHeader } from '../../components/StackHeader';
import { useFollowUpSettings } from '../../data/followUps';
import { useTrackingSettings } from '../../data/tracking';

export function SellingSettingsScreen(): ReactNode {
  const { t } = useTranslation('followUps');
  const followUpSettings = useFollowUpSettings();
  const trackingSettings = useTrackingSettings();
  return (
    <Screen header={<StackHeader title={t('settings.title')} />}>
      <OfflineBanner />
      <QueryView query={trackingSettings.query} skeleton={<SettingsSkeleton />}>
        {({ requiresConsent }) => (
          <QueryView query={followUpSettings.query} skeleton={<SettingsSkeleton />}>
            {({ autoSend }) => (
              <ScrollContent>
                <Section title={t('settings.tracking')} footnote={t('settings.consentFootnote')}>
                  <ListGroup>
                    <ToggleRow
                      icon={ShieldCheck}
                      label={t('settings.consent')}
                      value={requiresConsent}
                      onChange={(value) => trackingSettings.save({ requiresConsent: value })}
                    />
                  </ListGroup>
                </Section>
                <Section title={t('settings.followUps')} footnote={t('settings.autoSendFootnote')}>
                  <ListGroup>
                    <ToggleRow
                      icon={Send}
                      label={t('settings.autoSend')}
                      value={autoSend}
                      onChange={(value) => followUpSettings.save({ autoSend: value })}
                    />
                  </ListGroup>
                </Section>
              </ScrollContent>
            )}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
