import { Column, ListRow, RowListSkeleton, SCREEN_MARGIN, Sheet, spacing } from '@courlis/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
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
      <Column style={styles.search}>
        <SearchField label={t('list.search')} value={searchText} onChangeText={setSearchText} />
      </Column>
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

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.sm },
});
