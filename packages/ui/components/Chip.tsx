import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radius, SCREEN_MARGIN, spacing } from '../tokens';
import { Icon, type IconSource } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_EXACT_COUNT = 99;

export function formatCount(count: number): string {
  return count > MAX_EXACT_COUNT ? `${MAX_EXACT_COUNT}+` : String(count);
}

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconSource;
  /** Hidden when zero. */
  count?: number;
  /** Shares the width of a row equally with its siblings. */
  flex?: boolean;
}

export function Chip({ label, onPress, selected, icon, count = 0, flex }: ChipProps): ReactNode {
  const color = selected ? 'primary' : 'textSecondary';
  return (
    <Touchable
      aria-selected={selected}
      onPress={() => onPress()}
      style={[styles.touchTarget, flex && styles.flex]}
    >
      <Row style={[styles.chip, flex && styles.centered, selected && styles.selected]}>
        {icon && <Icon source={icon} size={14} color={color} />}
        <Text
          variant="caption"
          color={color}
          numberOfLines={flex ? 1 : undefined}
          adjustsFontSizeToFit={flex}
          style={styles.label}
        >
          {label}
        </Text>
        {count > 0 && (
          <Text variant="figureSmall" color={selected ? 'primary' : 'textTertiary'}>
            {formatCount(count)}
          </Text>
        )}
      </Row>
    </Touchable>
  );
}

/** A full-width row of chips that scrolls when they overflow. */
export function ChipBar({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 32,
    gap: 6,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
  },
  flex: { flex: 1 },
  centered: { justifyContent: 'center', paddingHorizontal: 0 },
  selected: { borderColor: colors.primaryBorder, backgroundColor: colors.primaryFill },
  label: { flexShrink: 1 },
  bar: { flexGrow: 0, flexShrink: 0 },
  barContent: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
});
