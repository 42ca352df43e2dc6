import {
  Button,
  Chip,
  ListGroup,
  ListRow,
  Row,
  ScrollContent,
  Section,
  spacing,
} from '@courlis/ui';
import History from 'lucide-react-native/icons/history';
import Mail from 'lucide-react-native/icons/mail';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Send from 'lucide-react-native/icons/send';
import Star from 'lucide-react-native/icons/star';
import Type from 'lucide-react-native/icons/type';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { clearRecentSearches, useRecentSearchStore } from '../../data/recentSearches';

const OPERATORS = [
  { name: 'from', text: 'from:', icon: User },
  { name: 'to', text: 'to:', icon: Send },
  { name: 'subject', text: 'subject:', icon: Type },
  { name: 'attachment', text: 'has:attachment ', icon: Paperclip },
  { name: 'unread', text: 'is:unread ', icon: Mail },
  { name: 'starred', text: 'is:starred ', icon: Star },
] as const;

export function SearchSuggestions({ onSelect }: { onSelect: (text: string) => void }): ReactNode {
  const { t } = useTranslation('inbox');
  const recentQueries = useRecentSearchStore((state) => state.queries);
  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <Section title={t('search.narrow')} footnote={t('search.hint')}>
        <Row wrap style={styles.operators}>
          {OPERATORS.map(({ name, text, icon }) => (
            <Chip
              key={name}
              icon={icon}
              label={t(`search.operators.${name}`)}
              onPress={() => onSelect(text)}
            />
          ))}
        </Row>
      </Section>
      {recentQueries.length > 0 && (
        <Section
          title={t('search.recent')}
          accessory={
            <Button
              variant="text"
              size="small"
              label={t('search.clearRecent')}
              onPress={clearRecentSearches}
            />
          }
        >
          <ListGroup>
            {recentQueries.map((query) => (
              <ListRow key={query} icon={History} label={query} onPress={() => onSelect(query)} />
            ))}
          </ListGroup>
        </Section>
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg },
  operators: { columnGap: spacing.sm },
});
