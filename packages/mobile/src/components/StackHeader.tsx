import { Header, type HeaderProps, IconButton } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface StackHeaderProps extends Omit<HeaderProps, 'leading'> {
  isModal?: boolean;
}

/** The header of a pushed screen, with its back or close button. */
export function StackHeader({ isModal, ...props }: StackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Header
      {...props}
      leading={
        <IconButton
          icon={isModal ? X : ChevronLeft}
          label={t(isModal ? 'close' : 'back')}
          onPress={() => navigation.goBack()}
        />
      }
    />
  );
}
