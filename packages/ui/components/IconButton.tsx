import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { type ColorName, colors, MIN_TOUCH_SIZE, radius } from '../tokens';
import { Icon, type IconSource } from './Icon';

const SIZES = { small: { side: 36, iconSize: 16 }, medium: { side: MIN_TOUCH_SIZE, iconSize: 22 } };

interface IconButtonProps {
  icon: IconSource;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: keyof typeof SIZES;
  outlined?: boolean;
  filled?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size = 'medium',
  outlined,
  filled,
  disabled,
}: IconButtonProps): ReactNode {
  const { side, iconSize } = SIZES[size];
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      disabled={disabled}
      hitSlop={(MIN_TOUCH_SIZE - side) / 2}
      onPress={() => onPress()}
      style={[styles.button, { width: side, height: side }, outlined && styles.outlined]}
    >
      <Icon
        source={icon}
        size={iconSize}
        color={disabled ? 'textDisabled' : color}
        filled={filled}
      />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  outlined: { borderWidth: 1, borderColor: colors.borderStrong },
});
