import {
  type IconSource,
  ListGroup,
  ListRow,
  OptionRow,
  RowListSkeleton,
  Section,
  Sheet,
} from '@courlis/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import { SearchField } from '../../components/SearchField';
import type { RegionalOption, RegionalOptions } from '../../data/api/generated';
import { useRegionalOptionsQuery } from '../../data/user';
import { foldText } from '../../i18n/foldText';

const MAX_VISIBLE_OPTION_COUNT = 30;

interface OptionListProps {
  listName: keyof RegionalOptions;
  value: string;
  onChange: (value: string) => void;
}

/** Returns the options that match `searchText`, the selected one first. */
function searchOptions(
  options: RegionalOption[],
  searchText: string,
  selectedValue: string,
): RegionalOption[] {
  const foldedText = foldText(searchText.trim());
  return options
    .filter(({ label, description, value }) =>
      foldText(`${label} ${description} ${value}`).includes(foldedText),
    )
    .sort(
      (first, second) =>
        Number(second.value === selectedValue) - Number(first.value === selectedValue),
    );
}

function OptionList({ listName, value, onChange }: OptionListProps): ReactNode {
  const { t } = useTranslation('settings');
  const query = useRegionalOptionsQuery();
  const [searchText, setSearchText] = useState('');
  const matches = query.data && searchOptions(query.data[listName], searchText, value);
  return (
    <>
      <SearchField
        label={t(`regional.${listName}.search`)}
        value={searchText}
        onChangeText={setSearchText}
      />

      <QueryView query={{ ...query, data: matches }} skeleton={<RowListSkeleton rowCount={3} />}>
        {(options) => (
          <>
            {options.slice(0, MAX_VISIBLE_OPTION_COUNT).map((option) => (
              <OptionRow
                key={option.value}
                label={option.label}
                description={option.description}
                selected={option.value === value}
                onPress={() => onChange(option.value)}
              />
            ))}
            {options.length === 0 && <ListRow label={t('regional.noMatch')} />}
            {options.length > MAX_VISIBLE_OPTION_COUNT && (
              <ListRow label={t('regional.searchForMore')} />
            )}
          </>
        )}
      </QueryView>
    </>
  );
}

export function RegionalOptionRow({
  icon,
  listName,
  value,
  onChange,
}: OptionListProps & { icon: IconSource }): ReactNode {
  const { t } = useTranslation('settings');
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = useRegionalOptionsQuery().data?.[listName].find(
    (option) => option.value === value,
  );
  return (
    <Section title={t(`regional.${listName}.title`)} footnote={t(`regional.${listName}.footnote`)}>
      <ListGroup>
        <ListRow
          icon={icon}
          label={selectedOption?.label ?? value}
          description={selectedOption?.description}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      <Sheet
        visible={isOpen}
        title={t(`regional.${listName}.title`)}
        onClose={() => setIsOpen(false)}
        isList
      >
        <OptionList
          listName={listName}
          value={value}
          onChange={(newValue) => {
            setIsOpen(false);
            onChange(newValue);
          }}
        />
      </Sheet>
    </Section>
  );
}
