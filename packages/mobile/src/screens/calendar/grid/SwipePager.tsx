import { motion } from '@courlis/ui';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getServices } from '../../../runtime/services';

const ACTIVATION_DISTANCE = 16;
const PAGE_DISTANCE = 60;

interface SwipePagerProps {
  onPageChange: (direction: 1 | -1) => void;
  children: ReactNode;
}

/** Follows a horizontal drag, then slides the next page in from the opposite edge. */
export function SwipePager({ onPageChange, children }: SwipePagerProps): ReactNode {
  const { width } = useWindowDimensions();
  const offset = useSharedValue(0);
  const position = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  function changePage(direction: 1 | -1): void {
    getServices().triggerHaptic('selection');
    onPageChange(direction);
    offset.set(direction * width);
    offset.set(withTiming(0, motion.slow));
  }

  const gesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => offset.set(translationX),
    onDeactivate: ({ translationX, canceled }) => {
      if (canceled || Math.abs(translationX) < PAGE_DISTANCE) {
        offset.set(withTiming(0, motion.normal));
      } else {
        scheduleOnRN(changePage, translationX < 0 ? 1 : -1);
      }
    },
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.page}>
        <Animated.View style={[styles.page, position]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
});
