import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ActivityIndicator, TouchableRipple } from 'react-native-paper';
import { colors, DISABLED_OPACITY, MIN_TOUCH_SIZE, radius, spacing } from '../tokens';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  /** At most one per screen. */
  primary: {
    foreground: 'background',
    backgroundColor: colors.primary,
    borderColor: colors.primary,
  },
  tonal: {
    foreground: 'primary',
    backgroundColor: colors.primaryFill,
    borderColor: colors.primaryBorder,
  },
  outline: {
    foreground: 'textBody',
    backgroundColor: 'transparent',
    borderColor: colors.borderStrong,
  },
  ai: { foreground: 'ai', backgroundColor: 'transparent', borderColor: colors.aiBorder },
  destructive: {
    foreground: 'error',
    backgroundColor: colors.errorFill,
    borderColor: colors.errorFill,
  },
  text: { foreground: 'primary', backgroundColor: 'transparent', borderColor: 'transparent' },
} as const;

const HEIGHTS = { small: 36, medium: 44, large: 52 };

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof HEIGHTS;
  icon?: IconSource;
  trailingIcon?: IconSource;
  loading?: boolean;
  disabled?: boolean;
  /** Takes the remaining width of a row. */
  flex?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'outline',
  size = 'medium',
  icon,
  trailingIcon,
  loading,
  disabled,
  flex,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const { foreground, ...surface } = VARIANTS[variant];
  const minHeight = HEIGHTS[size];
  const isSmall = size === 'small';
  const iconSize = isSmall ? 15 : 18;
  return (
    <TouchableRipple
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={loading}
      borderless
      disabled={disabled || loading}
      hitSlop={Math.max(0, (MIN_TOUCH_SIZE - minHeight) / 2)}
      onPress={() => onPress()}
      style={[
        styles.button,
        surface,
        { minHeight },
        isSmall && styles.small,
        flex && styles.flex,
        disabled && styles.disabled,
        style,
      ]}
    >
      <>
        {loading && <ActivityIndicator size={iconSize} color={colors[foreground]} />}
        {icon && !loading && <Icon source={icon} size={iconSize} color={foreground} />}
        <Text
          variant={isSmall ? 'captionStrong' : 'bodyStrong'}
          color={foreground}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon source={trailingIcon} size={iconSize} color={foreground} />}
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  small: { paddingHorizontal: spacing.md },
  // The padding is a minimum here, and a small one keeps French labels on one row at 320 points.
  flex: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 6 },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
});
