import { Avatar, ListGroup, ListRow, Section } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DueAction, UnansweredThread } from '../../data/api/generated';
import { formatRelativeDay, formatRelativeTime } from '../../i18n/formats';

export function UnansweredMailSection({ threads }: { threads: UnansweredThread[] }): ReactNode {
  const { t } = useTranslation(['today', 'inbox']);
  const navigation = useNavigation();
  return (
    threads.length > 0 && (
      <Section title={t('unanswered')}>
        <ListGroup>
          {threads.map(({ id, subject, participants: [sender], lastMessageAt }) => {
            const name = sender?.name || sender?.address || '';
            return (
              <ListRow
                key={id}
                leading={<Avatar name={name} size={32} />}
                label={name}
                description={subject || t('inbox:noSubject')}
                detail={formatRelativeTime(lastMessageAt)}
                onPress={() => navigation.navigate('Thread', { threadId: id })}
              />
            );
          })}
        </ListGroup>
      </Section>
    )
  );
}

export function DueActionsSection({ actions }: { actions: DueAction[] }): ReactNode {
  const { t } = useTranslation('today');
  const navigation = useNavigation();
  return (
    actions.length > 0 && (
      <Section title={t('dueActions')}>
        <ListGroup>
          {actions.map(({ id, kind, name, action, dueDate }) => (
            <ListRow
              key={id}
              icon={Flag}
              label={action || name}
              description={action ? name : undefined}
              detail={formatRelativeDay(dueDate)}
              onPress={() =>
                kind === 'deal'
                  ? navigation.navigate('Deal', { dealId: id })
                  : navigation.navigate('Contact', { contactId: id })
              }
            />
          ))}
        </ListGroup>
      </Section>
    )
  );
}
