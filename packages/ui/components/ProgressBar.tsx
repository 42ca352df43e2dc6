import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';
import { radius } from '../tokens';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. Omit it while the total is unknown. */
  progress?: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps): ReactNode {
  return (
    <View style={styles.track}>
      <PaperProgressBar
        aria-label={label}
        indeterminate={progress === undefined}
        progress={progress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: radius.round, overflow: 'hidden' },
});
