import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { create } from 'zustand';
import { colors, radius, SCREEN_MARGIN, typography } from '../tokens';
import { KeyboardAwareView } from './KeyboardAwareView';
import { Text } from './Text';

const DEFAULT_DURATION_MS = 5000;
/** Clears the tab bar or a screen's footer. */
const BOTTOM_OFFSET = 64;

interface SnackbarOptions {
  action?: { label: string; onPress: () => void };
  durationMs?: number;
}

interface SnackbarState {
  current: (SnackbarOptions & { message: string }) | null;
  /** Changes with each message, which restarts the timer. */
  sequenceNumber: number;
  height: number;
}

const useSnackbarStore = create<SnackbarState>(() => ({
  current: null,
  sequenceNumber: 0,
  height: 0,
}));

export function showSnackbar(message: string, options: SnackbarOptions = {}): void {
  useSnackbarStore.setState(({ sequenceNumber }) => ({
    current: { message, ...options },
    sequenceNumber: sequenceNumber + 1,
  }));
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ current: null });
}

/** Returns the height of the visible snackbar, or zero. */
export function useSnackbarHeight(): number {
  return useSnackbarStore(({ current, height }) => (current ? height : 0));
}

export function SnackbarHost(): ReactNode {
  const { current, sequenceNumber } = useSnackbarStore();

  // Paper dismisses after running the action, which may have shown a newer message.
  function handleDismiss(): void {
    if (useSnackbarStore.getState().sequenceNumber === sequenceNumber) {
      hideSnackbar();
    }
  }

  return (
    <KeyboardAwareView style={[StyleSheet.absoluteFill, styles.layer]}>
      <View style={styles.layer}>
        {current && (
          <Snackbar
            key={sequenceNumber}
            visible
            duration={current.durationMs ?? DEFAULT_DURATION_MS}
            action={current.action && { ...current.action, labelStyle: typography.bodyStrong }}
            onDismiss={handleDismiss}
            onLayout={(event) =>
              useSnackbarStore.setState({ height: event.nativeEvent.layout.height })
            }
            wrapperStyle={styles.wrapper}
            style={styles.snackbar}
          >
            <Text variant="bodySmall">{current.message}</Text>
          </Snackbar>
        )}
      </View>
    </KeyboardAwareView>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
  wrapper: { bottom: BOTTOM_OFFSET },
  snackbar: {
    marginHorizontal: SCREEN_MARGIN,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.card,
  },
});
