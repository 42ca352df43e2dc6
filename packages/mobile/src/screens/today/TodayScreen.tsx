import { Chip, ChipBar, Header, Screen } from '@courlis/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationOffer } from '../../components/NotificationOffer';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useOpenFollowUpsQuery } from '../../data/followUps';
import type { TabScreenProps } from '../../navigation/routes';
import { FollowUpsView } from '../followUps/FollowUpsView';
import { ActivityView } from './ActivityView';

const SECTIONS = ['followUps', 'activity'] as const;

export type TodaySection = (typeof SECTIONS)[number];

export function TodayScreen({ navigation, route }: TabScreenProps<'Today'>): ReactNode {
  const { t } = useTranslation(['today', 'common']);
  const section = route.params?.section ?? SECTIONS[0];
  const pendingCount = useOpenFollowUpsQuery().data?.filter(
    ({ state }) => state === 'pending',
  ).length;
  return (
    <Screen isTab header={<Header title={t('common:tabs.today')} />}>
      <OfflineBanner />
      <NotificationOffer />
      <ChipBar>
        {SECTIONS.map((name) => (
          <Chip
            key={name}
            label={t(`sections.${name}`)}
            count={name === 'followUps' ? pendingCount : 0}
            selected={name === section}
            onPress={() => navigation.setParams({ section: name })}
          />
        ))}
      </ChipBar>
      {section === 'followUps' && <FollowUpsView />}
      {section === 'activity' && <ActivityView />}
    </Screen>
  );
}
