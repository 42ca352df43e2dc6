import {
  Card,
  Column,
  EmptyState,
  IconButton,
  Screen,
  SCREEN_MARGIN,
  spacing,
  Text,
} from '@courlis/ui';
import NotepadText from 'lucide-react-native/icons/notepad-text';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { StackHeader } from '../../components/StackHeader';
import { useTemplateListQuery } from '../../data/messageTemplates';
import { loadNextPage } from '../../data/pagination';
import type { RootScreenProps } from '../../navigation/routes';

export function TemplatesScreen({ navigation }: RootScreenProps<'Templates'>): ReactNode {
  const { t } = useTranslation('compose');
  const query = useTemplateListQuery();
  const createAction = {
    icon: Plus,
    label: t('templates.create'),
    onPress: () => navigation.navigate('TemplateEditor'),
  };
  return (
    <Screen
      header={
        <StackHeader title={t('templates.title')}>
          <IconButton {...createAction} />
        </StackHeader>
      }
    >
      <OfflineBanner />
      <QueryView query={query}>
        {(templates) =>
          templates.length === 0 ? (
            <EmptyState
              icon={NotepadText}
              title={t('templates.emptyTitle')}
              message={t('templates.emptyMessage')}
              action={createAction}
            />
          ) : (
            <FlatList
              data={templates}
              onEndReached={() => loadNextPage(query)}
              contentContainerStyle={styles.list}
              renderItem={({ item }) => (
                <Card
                  onPress={() => navigation.navigate('TemplateEditor', { templateId: item.id })}
                >
                  <Column gap="xs">
                    <Text variant="bodyStrong">{item.name}</Text>
                    {item.subject !== '' && (
                      <Text variant="bodySmall" color="textBody" numberOfLines={1}>
                        {item.subject}
                      </Text>
                    )}
                    <Text variant="caption" color="textTertiary" numberOfLines={2}>
                      {item.bodyText.replace(/\s+/g, ' ')}
                    </Text>
                  </Column>
                </Card>
              )}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, padding: SCREEN_MARGIN, paddingTop: spacing.xs },
});
