import { ListRow, RowListSkeleton, Sheet } from '@courlis/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContactSummary } from '../../data/api/generated';
import { useContactListQuery } from '../../data/contacts';
import { QueryView } from '../QueryView';
import { SearchField } from '../SearchField';
import { useDebouncedValue } from '../useDebouncedValue';
import { ContactRow } from './ContactRow';

interface ContactPickerSheetProps {
  visible: boolean;
  title: string;
  excludedId?: string;
  onSelect: (contact: ContactSummary) => void;
  onClose: () => void;
}

function ContactOptions({ excludedId, onSelect, onClose }: ContactPickerSheetProps): ReactNode {
  const { t } = useTranslation('contacts');
  const [searchText, setSearchText] = useState('');
  const query = useContactListQuery(useDebouncedValue(searchText), 'score');
  return (
    <>
      <SearchField label={t('list.search')} value={searchText} onChangeText={setSearchText} />

      {query.data?.length === 0 && (
        <ListRow label={t('list.noMatchTitle')} description={t('list.noMatchMessage')} />
      )}
      <QueryView query={query} skeleton={<RowListSkeleton rowCount={3} />}>
        {(contacts) =>
          contacts
            .filter(({ id }) => id !== excludedId)
            .map((contact) => (
              <ContactRow
                key={contact.id}
                contact={contact}
                onPress={() => {
                  onClose();
                  onSelect(contact);
                }}
              />
            ))
        }
      </QueryView>
    </>
  );
}

export function ContactPickerSheet(props: ContactPickerSheetProps): ReactNode {
  return (
    <Sheet visible={props.visible} title={props.title} onClose={props.onClose} isList>
      <ContactOptions {...props} />
    </Sheet>
  );
}
