import { Chip, ChipBar, Header, IconButton, Screen } from '@courlis/ui';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/OfflineBanner';
import { SearchField } from '../../components/SearchField';
import { useDebouncedValue } from '../../components/useDebouncedValue';
import type { TabScreenProps } from '../../navigation/routes';
import { ContactsMenu } from '../contacts/ContactsMenu';
import { ContactsView } from '../contacts/ContactsView';
import { InsightsView } from '../insights/InsightsView';
import { DealsView } from './DealsView';

const SECTIONS = ['deals', 'contacts', 'insights'] as const;

export function PipelineScreen({ navigation, route }: TabScreenProps<'Pipeline'>): ReactNode {
  const { t } = useTranslation(['pipeline', 'contacts', 'common']);
  const section = route.params?.section ?? 'deals';
  // Null while the search field is closed.
  const [inputText, setInputText] = useState<string | null>(null);
  const searchText = useDebouncedValue(inputText?.trim() ?? '');
  const isSearching = inputText !== null;

  const header = (
    <Header title={t('common:tabs.pipeline')}>
      {section !== 'insights' && (
        <IconButton
          icon={isSearching ? X : Search}
          label={t(isSearching ? 'closeSearch' : 'common:search')}
          onPress={() => setInputText(isSearching ? null : '')}
        />
      )}
      {section === 'deals' && (
        <IconButton
          icon={Plus}
          label={t('newDeal')}
          onPress={() => navigation.navigate('NewDeal')}
        />
      )}
      {section === 'contacts' && <ContactsMenu />}
    </Header>
  );

  return (
    <Screen isTab header={header}>
      <OfflineBanner />
      <ChipBar>
        {SECTIONS.map((name) => (
          <Chip
            key={name}
            label={t(`sections.${name}`)}
            selected={name === section}
            onPress={() => {
              setInputText(null);
              navigation.setParams({ section: name });
            }}
          />
        ))}
      </ChipBar>
      {isSearching && (
        <SearchField
          autoFocus
          label={t(section === 'deals' ? 'search' : 'contacts:list.search')}
          value={inputText}
          onChangeText={setInputText}
        />
      )}
      {section === 'deals' && <DealsView searchText={searchText} />}
      {section === 'contacts' && <ContactsView searchText={searchText} />}
      {section === 'insights' && <InsightsView />}
    </Screen>
  );
}
