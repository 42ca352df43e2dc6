import {
  Button,
  Column,
  ConfirmDialog,
  IconButton,
  ListGroup,
  ListRow,
  Row,
  Section,
} from '@courlis/ui';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/ErrorBanner';
import { useConversationsQuery, useDeleteConversationMutation } from '../../data/chat';
import { loadNextPage } from '../../data/pagination';
import { formatDayAndTime } from '../../i18n/formats';

export function ConversationHistory({
  onOpen,
}: {
  onOpen: (conversationId: string) => void;
}): ReactNode {
  const { t } = useTranslation(['chat', 'common']);
  const query = useConversationsQuery();
  const deletion = useDeleteConversationMutation();
  const [idToDelete, setIdToDelete] = useState<string>();
  const closeDialog = (): void => setIdToDelete(undefined);
  if (!query.data?.length) {
    return <ErrorBanner error={query.error} onRetry={() => void query.refetch()} />;
  }
  return (
    <Section title={t('history.title')}>
      <ListGroup>
        {query.data.map(({ id, title, updatedAt }) => (
          <Row key={id}>
            <Column flex>
              <ListRow
                label={title}
                description={formatDayAndTime(updatedAt)}
                chevron={false}
                onPress={() => onOpen(id)}
              />
            </Column>
            <IconButton
              icon={X}
              size="small"
              color="textTertiary"
              label={t('history.delete')}
              onPress={() => setIdToDelete(id)}
            />
          </Row>
        ))}
      </ListGroup>
      {query.hasNextPage && (
        <Button variant="text" label={t('history.more')} onPress={() => loadNextPage(query)} />
      )}
      {idToDelete !== undefined && (
        <ConfirmDialog
          visible
          destructive
          title={t('history.deleteTitle')}
          message={t('history.deleteMessage')}
          confirmLabel={t('common:delete')}
          loading={deletion.isPending}
          onConfirm={() => deletion.mutate(idToDelete, { onSettled: closeDialog })}
          onClose={closeDialog}
        />
      )}
    </Section>
  );
}
