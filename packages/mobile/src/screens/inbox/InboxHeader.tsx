import { Header, Icon, IconButton, MIN_TOUCH_SIZE, spacing, Text, Touchable } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCustomFolders } from '../../data/folders';
import type { InboxScope } from '../../data/threads';
import { ChatButton } from '../chat/ChatButton';
import { ScopePickerSheet } from './ScopePickerSheet';

interface InboxHeaderProps {
  scope: InboxScope;
  onChangeScope: (change: InboxScope) => void;
}

export function InboxHeader({ scope, onChangeScope }: InboxHeaderProps): ReactNode {
  const { t } = useTranslation(['inbox', 'common']);
  const navigation = useNavigation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const folder = useCustomFolders().find(({ id }) => id === scope.folderId);
  const title = scope.view ? t(`views.${scope.view}`) : folder?.name;
  return (
    <Header
      title={
        <Touchable
          aria-label={t('picker.open', { title })}
          onPress={() => setIsPickerOpen(true)}
          style={styles.titleButton}
        >
          <Text role="heading" variant="title" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          <Icon source={ChevronDown} size={18} color="textTertiary" />
        </Touchable>
      }
    >
      <IconButton
        icon={Search}
        label={t('common:search')}
        onPress={() => navigation.navigate('Search')}
      />
      <ChatButton />
      {isPickerOpen && (
        <ScopePickerSheet
          scope={scope}
          onChangeScope={onChangeScope}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Header>
  );
}

const styles = StyleSheet.create({
  titleButton: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  title: { flexShrink: 1 },
});
