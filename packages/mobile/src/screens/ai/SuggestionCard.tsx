import { AiCard, IconButton, spacing } from '@courlis/ui';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

export interface SuggestionHandlers {
  onUse: (text: string) => void;
  onClose: () => void;
}

interface SuggestionCardProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

export function SuggestionCard({ label, onClose, children }: SuggestionCardProps): ReactNode {
  const { t } = useTranslation('ai');
  return (
    <AiCard
      label={label}
      accessory={
        <View style={styles.closeButton}>
          <IconButton icon={X} size="small" label={t('dismiss')} onPress={onClose} />
        </View>
      }
    >
      {children}
    </AiCard>
  );
}

const styles = StyleSheet.create({
  closeButton: { margin: -spacing.sm },
});
