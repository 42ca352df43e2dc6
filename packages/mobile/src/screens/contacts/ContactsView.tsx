import {
  Button,
  EmptyState,
  Row,
  RowListSkeleton,
  SCREEN_MARGIN,
  spacing,
  Text,
} from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import SearchX from 'lucide-react-native/icons/search-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ContactRow } from '../../components/crm/ContactRow';
import { QueryView } from '../../components/QueryView';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import type { ContactSort } from '../../data/api/generated';
import { useContactListQuery } from '../../data/contacts';
import { loadNextPage } from '../../data/pagination';

export function ContactsView({ searchText }: { searchText: string }): ReactNode {
  const { t } = useTranslation('contacts');
  const navigation = useNavigation();
  const [sort, setSort] = useState<ContactSort>('score');
  const otherSort = sort === 'score' ? 'name' : 'score';
  const query = useContactListQuery(searchText, sort);
  const refreshControl = usePullToRefresh(query.refetch);

  if (query.data?.length === 0) {
    return searchText ? (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('list.noMatchTitle')}
        message={t('list.noMatchMessage')}
      />
    ) : (
      <EmptyState
        icon={UsersRound}
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
        action={{ label: t('import.title'), onPress: () => navigation.navigate('ContactImport') }}
      />
    );
  }
  return (
    <>
      <Row style={styles.sortRow}>
        <Text variant="label" flex>
          {t(`list.sorted.${sort}`)}
        </Text>
        <Button
          label={t(`list.sortBy.${otherSort}`)}
          icon={ArrowDownUp}
          variant="text"
          size="small"
          onPress={() => setSort(otherSort)}
        />
      </Row>
      <QueryView query={query} skeleton={<RowListSkeleton />}>
        {(contacts) => (
          <FlashList
            key={sort}
            data={contacts}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <ContactRow
                contact={item}
                onPress={() => navigation.navigate('Contact', { contactId: item.id })}
              />
            )}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={() => loadNextPage(query)}
            refreshControl={refreshControl}
          />
        )}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  sortRow: { paddingLeft: SCREEN_MARGIN, paddingRight: spacing.xs },
});
