import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';
import { radius, SCREEN_MARGIN } from '../tokens';
import { Icon, type IconSource } from './Icon';
import { useSnackbarHeight } from './Snackbar';

/** The bottom padding that lets a list's last row scroll above the button. */
export const FLOATING_BUTTON_INSET = 88;

interface FloatingButtonProps {
  icon: IconSource;
  label: string;
  onPress: () => void;
}

export function FloatingButton({ icon, label, onPress }: FloatingButtonProps): ReactNode {
  const snackbarHeight = useSnackbarHeight();

  return (
    <FAB
      accessibilityLabel={label}
      animated={false}
      icon={({ size }) => <Icon source={icon} size={size} color="background" />}
      onPress={() => onPress()}
      style={[styles.button, { marginBottom: snackbarHeight }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: SCREEN_MARGIN,
    borderRadius: radius.sheet,
  },
});
