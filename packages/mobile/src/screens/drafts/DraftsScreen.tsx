import {
  Banner,
  colors,
  EmptyState,
  IconButton,
  Row,
  RowListSkeleton,
  Screen,
  SCREEN_MARGIN,
  spacing,
  Touchable,
} from '@courlis/ui';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { StackHeader } from '../../components/StackHeader';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import { type Draft, listRecipients } from '../../data/compose/draftStore';
import { discardDraft, getRefusalMessage, useDraftList } from '../../data/drafts';
import { loadNextPage } from '../../data/pagination';
import { formatRelativeTime } from '../../i18n/formats';
import type { RootScreenProps } from '../../navigation/routes';
import { DiscardDraftDialog } from './DiscardDraftDialog';
import { MessageSummary } from './MessageSummary';

function DraftRow({ draft, onPress }: { draft: Draft; onPress: () => void }): ReactNode {
  const { t } = useTranslation('compose');
  const [isConfirming, setIsConfirming] = useState(false);
  const { content, refusal } = draft;
  return (
    <Row align="flex-start" style={styles.row}>
      <Touchable onPress={onPress} style={styles.summary}>
        <MessageSummary
          recipients={listRecipients(content)}
          subject={content.subject}
          snippet={content.body.text}
          encrypted={content.pin !== null}
          time={formatRelativeTime(draft.updatedAt)}
        />
        {refusal && (
          <Banner tone="error" icon={TriangleAlert} message={getRefusalMessage(refusal)} />
        )}
      </Touchable>
      <IconButton
        icon={Trash}
        size="small"
        color="textTertiary"
        label={t('drafts.discard')}
        onPress={() => setIsConfirming(true)}
      />
      <DiscardDraftDialog
        visible={isConfirming}
        onConfirm={() => discardDraft(draft)}
        onClose={() => setIsConfirming(false)}
      />
    </Row>
  );
}

export function DraftsScreen({ navigation }: RootScreenProps<'Drafts'>): ReactNode {
  const { t } = useTranslation('compose');
  const { drafts, serverQuery } = useDraftList();
  return (
    <Screen header={<StackHeader title={t('drafts.title')} />}>
      <OfflineBanner />
      <FlatList
        data={drafts}
        renderItem={({ item }) => (
          <DraftRow
            draft={item}
            onPress={() => navigation.navigate('Compose', { draftId: item.id })}
          />
        )}
        refreshControl={usePullToRefresh(serverQuery.refetch)}
        onEndReached={() => loadNextPage(serverQuery)}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <QueryView query={serverQuery} skeleton={<RowListSkeleton />}>
            {() => (
              <EmptyState
                icon={PenLine}
                title={t('drafts.emptyTitle')}
                message={t('drafts.emptyMessage')}
                action={{ label: t('drafts.write'), onPress: () => navigation.navigate('Compose') }}
              />
            )}
          </QueryView>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  row: {
    paddingLeft: SCREEN_MARGIN,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
    gap: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  summary: { flex: 1, gap: spacing.sm, paddingVertical: spacing.sm },
});
