import { EmptyState, ScrollContent, Section, showSnackbar } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import type { BriefingItemResponse } from '../../data/api/generated';
import { useBriefingItemMutation, useBriefingQuery } from '../../data/briefing';
import { usePendingProposalsQuery } from '../../data/proposals';
import { getServices } from '../../runtime/services';
import { PendingProposalsSection } from '../proposals/PendingProposalsSection';
import { BriefingItemCard } from './BriefingItemCard';
import { GreetingCard } from './GreetingCard';
import { DueActionsSection, UnansweredMailSection } from './ReminderSections';

interface BriefingItemsProps {
  items: BriefingItemResponse[];
  /** The empty state fills the screen, so it would hide the sections below it. */
  hasOtherSections: boolean;
}

function BriefingItems({ items, hasOtherSections }: BriefingItemsProps): ReactNode {
  const { t } = useTranslation(['today', 'common']);
  const navigation = useNavigation();
  const { mutate } = useBriefingItemMutation();
  const openItems = items.filter(({ state }) => state === 'open');

  function closeItem(item: BriefingItemResponse, state: 'done' | 'dismissed'): void {
    const reopenItem = (): void => mutate({ item: { ...item, state }, state: 'open' });
    const offerUndo = (): void =>
      showSnackbar(t(`briefing.closed.${state}`), {
        action: { label: t('common:undo'), onPress: reopenItem },
      });
    getServices().triggerHaptic('selection');
    mutate({ item, state }, { onSuccess: offerUndo });
  }

  if (openItems.length === 0 && hasOtherSections) {
    return null;
  }
  if (openItems.length === 0) {
    const isFinished = items.length > 0;
    return (
      <EmptyState
        icon={isFinished ? CircleCheck : Sunrise}
        title={t('briefing.emptyTitle')}
        message={t(isFinished ? 'briefing.finishedMessage' : 'briefing.emptyMessage')}
        action={{
          label: t('briefing.emptyAction'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Inbox' }),
        }}
      />
    );
  }
  return (
    <Section title={t('briefing.title', { count: openItems.length })}>
      {openItems.map((item) => (
        <BriefingItemCard key={item.id} item={item} onClose={(state) => closeItem(item, state)} />
      ))}
    </Section>
  );
}

export function BriefingView(): ReactNode {
  const query = useBriefingQuery();
  const proposalsQuery = usePendingProposalsQuery();
  const refreshControl = usePullToRefresh(() =>
    Promise.all([query.refetch(), proposalsQuery.refetch()]),
  );
  return (
    <QueryView query={query}>
      {(briefing) => (
        <ScrollContent refreshControl={refreshControl}>
          <GreetingCard hotLeadCount={briefing.hotLeadCount} />
          <BriefingItems
            items={briefing.items}
            hasOtherSections={[
              proposalsQuery.data ?? [],
              briefing.unansweredThreads,
              briefing.dueActions,
            ].some(({ length }) => length > 0)}
          />
          <PendingProposalsSection />
          <UnansweredMailSection threads={briefing.unansweredThreads} />
          <DueActionsSection actions={briefing.dueActions} />
        </ScrollContent>
      )}
    </QueryView>
  );
}
