import { IconButton } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function ChatButton(): ReactNode {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Sparkles}
      color="ai"
      label={t('title')}
      onPress={() => navigation.navigate('Chat')}
    />
  );
}
