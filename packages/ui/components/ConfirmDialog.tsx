import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { colors, radius, spacing } from '../tokens';
import { Button } from './Button';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { useKeyboardMetrics } from './useKeyboardMetrics';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
  destructive?: boolean;
  loading?: boolean;
}

/** For irreversible actions only. A reversible one shows a snackbar with Undo. */
export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  destructive = true,
  loading,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const keyboardHeight = useKeyboardMetrics()?.height ?? 0;
  const maxTextHeight = (useWindowDimensions().height - keyboardHeight) / 2;
  if (!visible) {
    return null;
  }
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('close')}
        style={{ paddingBottom: keyboardHeight }}
        contentContainerStyle={styles.dialog}
      >
        <Column role="alertdialog" aria-label={title} gap="md">
          <ScrollView
            alwaysBounceVertical={false}
            style={{ maxHeight: maxTextHeight }}
            contentContainerStyle={styles.text}
          >
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text color="textSecondary">{message}</Text>
          </ScrollView>
          <Row gap="sm" wrap style={styles.actions}>
            <Button label={cancelLabel ?? t('cancel')} onPress={onClose} flex />
            <Button
              label={confirmLabel}
              variant={destructive ? 'destructive' : 'tonal'}
              loading={loading}
              onPress={onConfirm}
              flex
            />
          </Row>
        </Column>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    margin: spacing.xl,
    padding: spacing.xl,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sheet,
    backgroundColor: colors.surfaceRaised,
  },
  text: { gap: spacing.md },
  actions: { marginTop: spacing.sm },
});
