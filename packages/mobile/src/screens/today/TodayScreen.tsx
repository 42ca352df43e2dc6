import { Chip, ChipBar, Header, Screen } from '@courlis/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationOffer } from '../../components/NotificationOffer';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useBriefingQuery } from '../../data/briefing';
import { useOpenFollowUpsQuery } from '../../data/followUps';
import { usePendingProposalsQuery } from '../../data/proposals';
import type { TabScreenProps } from '../../navigation/routes';
import { BriefingView } from '../briefing/BriefingView';
import { ChatButton } from '../chat/ChatButton';
import { FollowUpsView } from '../followUps/FollowUpsView';
import { ActivityView } from './ActivityView';

const SECTIONS = ['briefing', 'followUps', 'activity'] as const;

export type TodaySection = (typeof SECTIONS)[number];

export function TodayScreen({ navigation, route }: TabScreenProps<'Today'>): ReactNode {
  const { t } = useTranslation(['today', 'common']);
  const section = route.params?.section ?? SECTIONS[0];
  const pendingCount = useOpenFollowUpsQuery().data?.filter(
    ({ state }) => state === 'pending',
  ).length;
  const proposalCount = usePendingProposalsQuery().data?.length ?? 0;
  const openItems = useBriefingQuery().data?.items.filter(({ state }) => state === 'open') ?? [];
  const counts = {
    briefing: openItems.length + proposalCount,
    followUps: pendingCount,
    activity: 0,
  };
  return (
    <Screen
      isTab
      header={
        <Header title={t('common:tabs.today')}>
          <ChatButton />
        </Header>
      }
    >
      <OfflineBanner />
      <NotificationOffer />
      <ChipBar>
        {SECTIONS.map((name) => (
          <Chip
            key={name}
            label={t(`sections.${name}`)}
            count={counts[name]}
            selected={name === section}
            onPress={() => navigation.setParams({ section: name })}
          />
        ))}
      </ChipBar>
      {section === 'briefing' && <BriefingView />}
      {section === 'followUps' && <FollowUpsView />}
      {section === 'activity' && <ActivityView />}
    </Screen>
  );
}
