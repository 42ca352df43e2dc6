import { ListGroup, ListRow, Tag } from '@courlis/ui';
import { isFuture, parseISO } from 'date-fns';
import ListTodo from 'lucide-react-native/icons/list-todo';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContactResponse } from '../../data/api/generated';
import { formatRelativeDay } from '../../i18n/formats';

interface RecordNotesProps {
  record: Pick<ContactResponse, 'notes' | 'nextAction' | 'nextActionDate'>;
  onEdit: () => void;
}

/** The next action and the notes of a contact or a deal. */
export function RecordNotes({ record, onEdit }: RecordNotesProps): ReactNode {
  const { t } = useTranslation('contacts');
  const { notes, nextAction, nextActionDate } = record;
  const dateTag = nextActionDate && (
    <Tag
      label={formatRelativeDay(nextActionDate)}
      tone={isFuture(parseISO(nextActionDate)) ? 'neutral' : 'warning'}
    />
  );
  return (
    <ListGroup>
      <ListRow
        icon={ListTodo}
        label={nextAction || t('record.addNextAction')}
        trailing={dateTag}
        onPress={onEdit}
      />
      <ListRow
        icon={StickyNote}
        label={t(notes ? 'fields.notes' : 'record.addNotes')}
        description={notes}
        onPress={onEdit}
      />
    </ListGroup>
  );
}
