import {
  Button,
  Column,
  IconAvatar,
  type IconSource,
  MIN_TOUCH_SIZE,
  Row,
  Section,
  Skeleton,
  SkeletonLines,
  Text,
  Touchable,
} from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { HistoryEntry } from '../../data/api/generated';
import { useContactHistoryQuery } from '../../data/contacts';
import { loadNextPage } from '../../data/pagination';
import { formatDate, formatRelativeTime } from '../../i18n/formats';
import { QueryView } from '../QueryView';

interface EntryPresentation {
  icon: IconSource;
  title: string;
  detail: string;
  onPress: () => void;
}

function useEntryPresentation({ kind, id, at, title, detail }: HistoryEntry): EntryPresentation {
  const { t } = useTranslation(['contacts', 'inbox', 'calendar', 'receptionist']);
  const navigation = useNavigation();
  switch (kind) {
    case 'call':
      return {
        icon: Phone,
        title: t('receptionist:calls.title'),
        detail,
        onPress: () => navigation.navigate('Call', { callId: id }),
      };
    case 'event':
      return {
        icon: Calendar,
        title: title || t('calendar:noTitle'),
        detail: [formatDate(at), detail].filter(Boolean).join(' · '),
        onPress: () => navigation.navigate('Event', { eventId: id }),
      };
    case 'thread':
      return {
        icon: Mail,
        title: title || t('inbox:noSubject'),
        detail,
        onPress: () => navigation.navigate('Thread', { threadId: id }),
      };
  }
}

function HistoryRow({ entry }: { entry: HistoryEntry }): ReactNode {
  const { icon, title, detail, onPress } = useEntryPresentation(entry);
  return (
    <Touchable onPress={onPress}>
      <Row gap="md" style={styles.row}>
        <IconAvatar icon={icon} size={36} />
        <Column flex>
          <Text numberOfLines={1}>{title}</Text>
          <Text variant="caption" color="textTertiary" numberOfLines={1}>
            {detail}
          </Text>
        </Column>
        <Text variant="figureSmall" color="textTertiary">
          {formatRelativeTime(entry.at)}
        </Text>
      </Row>
    </Touchable>
  );
}

export function HistorySection({ contactId }: { contactId: string }): ReactNode {
  const { t } = useTranslation('contacts');
  const query = useContactHistoryQuery(contactId);
  return (
    <Section
      title={t('history.title')}
      footnote={query.data?.length === 0 ? t('history.empty') : undefined}
    >
      <QueryView
        query={query}
        skeleton={
          <Skeleton>
            <SkeletonLines />
          </Skeleton>
        }
      >
        {(entries) => entries.map((entry) => <HistoryRow key={entry.id} entry={entry} />)}
      </QueryView>
      {query.hasNextPage && (
        <Button
          label={t('history.older')}
          variant="text"
          loading={query.isFetchingNextPage}
          onPress={() => loadNextPage(query)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE },
});
