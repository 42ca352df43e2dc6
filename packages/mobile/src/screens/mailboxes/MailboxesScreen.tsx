import {
  Avatar,
  Button,
  Card,
  Column,
  EmptyState,
  Icon,
  Row,
  Screen,
  ScrollContent,
  Tag,
  Text,
} from '@courlis/ui';
import AtSign from 'lucide-react-native/icons/at-sign';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { StackHeader } from '../../components/StackHeader';
import type { MailboxResponse } from '../../data/api/generated';
import { useMailboxListQuery } from '../../data/mailboxes';
import type { RootScreenProps } from '../../navigation/routes';
import { MailboxStatusTag } from './MailboxStatusTag';

function MailboxCard({
  mailbox,
  onPress,
}: {
  mailbox: MailboxResponse;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation('mailboxes');
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <Avatar name={mailbox.displayName || mailbox.address} />
        <Column gap="xs" flex>
          <Text variant="bodyStrong" numberOfLines={1}>
            {mailbox.address}
          </Text>
          <Row gap="xs" wrap>
            <MailboxStatusTag mailbox={mailbox} />
            <Tag label={t(`kinds.${mailbox.kind}`)} />
            {mailbox.isPrimary && <Tag label={t('list.primary')} />}
          </Row>
        </Column>
        <Icon source={ChevronRight} size={16} color="textTertiary" />
      </Row>
    </Card>
  );
}

export function MailboxesScreen({ navigation }: RootScreenProps<'Mailboxes'>): ReactNode {
  const { t } = useTranslation('mailboxes');
  const query = useMailboxListQuery();
  return (
    <Screen
      header={<StackHeader title={t('list.title')} />}
      footer={
        <Button
          label={t('list.add')}
          icon={Plus}
          variant="primary"
          size="large"
          onPress={() => navigation.navigate('ConnectMailbox')}
        />
      }
    >
      <OfflineBanner />
      <QueryView query={query}>
        {(mailboxes) => (
          <ScrollContent>
            {mailboxes.length === 0 && (
              <EmptyState
                icon={AtSign}
                title={t('list.emptyTitle')}
                message={t('connect.description')}
              />
            )}
            {mailboxes.map((mailbox) => (
              <MailboxCard
                key={mailbox.id}
                mailbox={mailbox}
                onPress={() => navigation.navigate('MailboxDetail', { mailboxId: mailbox.id })}
              />
            ))}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
