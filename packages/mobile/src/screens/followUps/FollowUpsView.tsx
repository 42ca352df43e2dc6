import { EmptyState, SCREEN_MARGIN, spacing, Text } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { QueryView } from '../../components/QueryView';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import type { FollowUpResponse } from '../../data/api/generated';
import {
  useClosedFollowUpsQuery,
  useFollowUpSettings,
  useOpenFollowUpsQuery,
} from '../../data/followUps';
import { loadNextPage } from '../../data/pagination';
import { FollowUpCard } from './FollowUpCard';

export function FollowUpsView(): ReactNode {
  const { t } = useTranslation('followUps');
  const navigation = useNavigation();
  const openQuery = useOpenFollowUpsQuery();
  const closedQuery = useClosedFollowUpsQuery();
  const autoSend = useFollowUpSettings().query.data?.autoSend;
  const refreshControl = usePullToRefresh(() =>
    Promise.all([openQuery.refetch(), closedQuery.refetch()]),
  );

  function renderSections(followUps: FollowUpResponse[]): ReactNode {
    const sections = [
      {
        title: t(autoSend ? 'sections.automatic' : 'sections.pending'),
        data: followUps.filter(({ state }) => state === 'pending'),
      },
      {
        title: t('sections.approved'),
        data: followUps.filter(({ state }) => state === 'approved'),
      },
      { title: t('sections.closed'), data: closedQuery.data ?? [] },
    ];
    return (
      <SectionList
        sections={sections.filter(({ data }) => data.length > 0)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <FollowUpCard followUp={item} />}
        renderSectionHeader={({ section }) => (
          <Text role="heading" variant="label">
            {section.title}
          </Text>
        )}
        ListEmptyComponent={
          <EmptyState
            icon={Clock}
            title={t('empty.title')}
            message={t('empty.message')}
            action={{
              label: t('empty.action'),
              onPress: () =>
                navigation.navigate('Tabs', {
                  screen: 'Inbox',
                  params: { filter: 'awaitingReply' },
                }),
            }}
          />
        }
        onEndReached={() => loadNextPage(openQuery.hasNextPage ? openQuery : closedQuery)}
        refreshControl={refreshControl}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.list}
      />
    );
  }

  return <QueryView query={openQuery}>{renderSections}</QueryView>;
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.sm, padding: SCREEN_MARGIN, paddingTop: spacing.xs },
});
