import { ListGroup, ListRow, Section, SelectSheet, Tag } from '@courlis/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactField, type ImportColumn } from '../../data/api/generated';

interface ColumnMappingProps {
  columns: ImportColumn[];
  onChange: (columnFields: ContactField[]) => void;
}

export function ColumnMapping({ columns, onChange }: ColumnMappingProps): ReactNode {
  const { t } = useTranslation('contacts');
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const getTitle = (index: number): string =>
    columns[index]?.header || t('import.column', { number: index + 1 });
  return (
    <Section title={t('import.columns')}>
      <ListGroup>
        {columns.map(
          ({ sample, field }, index) =>
            (sample !== '' || field !== 'ignored') && (
              <ListRow
                key={index}
                label={getTitle(index)}
                description={sample}
                trailing={
                  <Tag
                    label={t(`fields.${field}`)}
                    tone={field === 'ignored' ? 'neutral' : 'primary'}
                  />
                }
                onPress={() => setEditedIndex(index)}
              />
            ),
        )}
      </ListGroup>
      {editedIndex !== null && (
        <SelectSheet
          visible
          title={getTitle(editedIndex)}
          options={Object.values(ContactField).map((value) => ({
            value,
            label: t(`fields.${value}`),
          }))}
          value={columns[editedIndex]?.field}
          onChange={(chosenField) =>
            onChange(
              columns.map(({ field }, index) => (index === editedIndex ? chosenField : field)),
            )
          }
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Section>
  );
}
