import {
  EmptyState,
  IconButton,
  Input,
  MIN_TOUCH_SIZE,
  RowListSkeleton,
  Screen,
  typography,
} from '@courlis/ui';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, type TextInput } from 'react-native';
import { Divider } from 'react-native-paper';
import { OfflineBanner } from '../../components/OfflineBanner';
import { StackHeader } from '../../components/StackHeader';
import { SelectionHeader } from '../../components/threads/SelectionHeader';
import { ThreadListView } from '../../components/threads/ThreadListView';
import { useThreadSelection } from '../../components/threads/useThreadSelection';
import { useDebouncedValue } from '../../components/useDebouncedValue';
import { addRecentSearch } from '../../data/recentSearches';
import { useThreadSearch } from '../../data/threads';
import type { RootScreenProps } from '../../navigation/routes';
import { SearchSuggestions } from './SearchSuggestions';

const MAX_QUERY_LENGTH = 200;

export function SearchScreen({ navigation, route }: RootScreenProps<'Search'>): ReactNode {
  const { t } = useTranslation('inbox');
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState(route.params?.query ?? '');
  const query = useDebouncedValue(text.trim());
  const list = useThreadSearch(query);
  const selection = useThreadSelection(list.threads);

  const openThread = useCallback(
    (threadId: string) => {
      Keyboard.dismiss();
      addRecentSearch(query);
      navigation.navigate('Thread', { threadId });
    },
    [navigation, query],
  );

  function replaceText(nextText: string): void {
    setText(nextText);
    inputRef.current?.focus();
  }

  const searchHeader = (
    <StackHeader
      title={
        <Input
          ref={inputRef}
          aria-label={t('search.label')}
          placeholder={t('search.label')}
          autoFocus={!text}
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={MAX_QUERY_LENGTH}
          returnKeyType="search"
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => addRecentSearch(text.trim())}
          style={styles.input}
        />
      }
    >
      {text ? (
        <IconButton icon={X} label={t('search.clear')} onPress={() => replaceText('')} />
      ) : null}
    </StackHeader>
  );
  const noResults = (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('search.empty.title')}
      message={t('search.empty.message', { query })}
    />
  );
  return (
    <Screen
      header={
        selection.threads.length > 0 ? <SelectionHeader selection={selection} /> : searchHeader
      }
    >
      <Divider />
      <OfflineBanner message={t('search.offline')} />
      {query ? (
        <ThreadListView
          list={list}
          selection={selection}
          onOpenThread={openThread}
          emptyState={list.query.isPlaceholderData ? <RowListSkeleton /> : noResults}
        />
      ) : (
        <SearchSuggestions onSelect={replaceText} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE, fontSize: typography.bodyLarge.fontSize },
});
