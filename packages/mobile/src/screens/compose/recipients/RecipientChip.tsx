import {
  ActionSheet,
  Avatar,
  colors,
  IconAvatar,
  MIN_TOUCH_SIZE,
  radius,
  Row,
  spacing,
  Text,
  Touchable,
} from '@courlis/ui';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Participant } from '../../../data/api/generated';
import { isValidAddress } from '../../../data/compose/addresses';

const AVATAR_SIZE = 24;

interface RecipientChipProps {
  recipient: Participant;
  onEdit: () => void;
  onRemove: () => void;
}

export function RecipientChip({ recipient, onEdit, onRemove }: RecipientChipProps): ReactNode {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const label = recipient.name || recipient.address;
  const isValid = isValidAddress(recipient.address);
  return (
    <>
      <Touchable onPress={() => setIsMenuOpen(true)} style={styles.touchTarget}>
        <Row style={[styles.chip, !isValid && styles.invalid]}>
          {isValid ? (
            <Avatar name={label} size={AVATAR_SIZE} />
          ) : (
            <IconAvatar icon={TriangleAlert} tone="error" size={AVATAR_SIZE} />
          )}
          <Text variant="bodySmall" numberOfLines={1} style={styles.label}>
            {label}
          </Text>
        </Row>
      </Touchable>
      <ActionSheet
        visible={isMenuOpen}
        title={recipient.address}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          { label: t('edit'), icon: Pencil, onPress: onEdit },
          { label: t('remove'), icon: X, destructive: true, onPress: onRemove },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    // Leaves room for the empty input, which would otherwise wrap onto a blank line.
    maxWidth: '88%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingRight: 6,
  },
  chip: {
    gap: 6,
    padding: 3,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceRaised,
  },
  invalid: { borderColor: colors.error },
  label: { flexShrink: 1 },
});
