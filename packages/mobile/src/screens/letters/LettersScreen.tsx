import {
  Card,
  Column,
  EmptyState,
  IconAvatar,
  IconButton,
  Row,
  Screen,
  SCREEN_MARGIN,
  spacing,
  Tag,
  Text,
} from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { StackHeader } from '../../components/StackHeader';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import type { LetterResponse } from '../../data/api/generated';
import { useAllowance } from '../../data/billing';
import { useLetterListQuery } from '../../data/letters';
import { loadNextPage } from '../../data/pagination';
import { formatDate } from '../../i18n/formats';
import type { RootScreenProps } from '../../navigation/routes';
import { STATUS_TONES } from './letterFormats';

function LetterCard({ letter }: { letter: LetterResponse }): ReactNode {
  const { t } = useTranslation('letters');
  const navigation = useNavigation();
  const { company, name, postcode, city } = letter.recipientAddress;
  return (
    <Card onPress={() => navigation.navigate('Letter', { letterId: letter.id })}>
      <Row gap="md" align="flex-start">
        <IconAvatar icon={Stamp} tone={STATUS_TONES[letter.status]} />
        <Column gap="xs" flex>
          <Row gap="sm">
            <Text variant="bodyStrong" numberOfLines={1} flex>
              {company || name}
            </Text>
            <Tag label={t(`statuses.${letter.status}`)} tone={STATUS_TONES[letter.status]} />
          </Row>
          <Text variant="bodySmall" color="textBody" numberOfLines={2}>
            {letter.subject}
          </Text>
          <Text variant="caption" color="textTertiary">
            {postcode} {city} · {formatDate(letter.statusChanges.at(-1)?.at ?? letter.createdAt)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

export function LettersScreen({ navigation }: RootScreenProps<'Letters'>): ReactNode {
  const { t } = useTranslation('letters');
  const query = useLetterListQuery();
  const allowance = useAllowance('letters');
  const refreshControl = usePullToRefresh(query.refetch);
  const createAction = {
    icon: Plus,
    label: t('create'),
    onPress: () => navigation.navigate('LetterForm'),
  };
  return (
    <Screen
      header={
        <StackHeader title={t('title')}>
          <IconButton {...createAction} />
        </StackHeader>
      }
    >
      <OfflineBanner />
      <QueryView query={query}>
        {(letters) =>
          letters.length === 0 ? (
            <EmptyState
              icon={Stamp}
              title={t('empty.title')}
              message={t('empty.message')}
              action={{ ...createAction, label: t('empty.action') }}
            />
          ) : (
            <FlatList
              data={letters}
              renderItem={({ item }) => <LetterCard letter={item} />}
              ListHeaderComponent={
                allowance && <Text variant="label">{t('allowance', { ...allowance })}</Text>
              }
              onEndReached={() => loadNextPage(query)}
              refreshControl={refreshControl}
              contentContainerStyle={styles.list}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, padding: SCREEN_MARGIN, paddingTop: spacing.xs },
});
