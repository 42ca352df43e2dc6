import { colors, Column, Icon, motion, spacing, Text, tones } from '@courlis/ui';
import { type ReactNode, useLayoutEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getServices } from '../../runtime/services';
import type { ThreadCommand } from './threadCommands';

const ACTIVATION_DISTANCE = 16;
const SCROLL_DISTANCE = 12;
const TRIGGER_DISTANCE = 96;

interface SwipeBackgroundProps {
  command: ThreadCommand;
  isLeading: boolean;
}

function SwipeBackground({ command, isLeading }: SwipeBackgroundProps): ReactNode {
  const { foreground, background } = tones[command.destructive ? 'error' : 'primary'];
  return (
    <Column
      aria-hidden
      justify="center"
      align={isLeading ? 'flex-start' : 'flex-end'}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors[background] }]}
    >
      <Column gap="xs" align="center" style={styles.action}>
        <Icon source={command.icon} color={foreground} />
        <Text variant="caption" color={foreground} align="center">
          {command.label}
        </Text>
      </Column>
    </Column>
  );
}

function triggerThresholdHaptic(): void {
  getServices().triggerHaptic('selection');
}

interface SwipeableRowProps {
  /** The list recycles rows; a new id resets the offset. */
  itemId: string;
  rightSwipeCommand?: ThreadCommand;
  leftSwipeCommand?: ThreadCommand;
  children: ReactNode;
}

export function SwipeableRow({
  itemId,
  rightSwipeCommand,
  leftSwipeCommand,
  children,
}: SwipeableRowProps): ReactNode {
  const { width } = useWindowDimensions();
  const offset = useSharedValue(0);
  const [direction, setDirection] = useState(0);
  const position = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const minOffset = leftSwipeCommand ? -width : 0;
  const maxOffset = rightSwipeCommand ? width : 0;

  function getCommand(swipeDirection: number): ThreadCommand | undefined {
    return swipeDirection > 0 ? rightSwipeCommand : leftSwipeCommand;
  }

  function completeSwipe(swipeDirection: number): void {
    // The row returns only in a list that still holds its thread after the command.
    offset.set(withDelay(motion.normal.duration, withTiming(0, motion.normal)));
    getCommand(swipeDirection)?.onPress();
  }

  const swipeGesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-SCROLL_DISTANCE, SCROLL_DISTANCE],
    onUpdate: (event) => {
      const nextOffset = Math.min(maxOffset, Math.max(minOffset, event.translationX));
      if (Math.abs(nextOffset) >= TRIGGER_DISTANCE && Math.abs(offset.get()) < TRIGGER_DISTANCE) {
        scheduleOnRN(triggerThresholdHaptic);
      }
      offset.set(nextOffset);
    },
    onDeactivate: (event) => {
      if (event.canceled || Math.abs(offset.get()) < TRIGGER_DISTANCE) {
        offset.set(withTiming(0, motion.normal));
        return;
      }
      const swipeDirection = Math.sign(offset.get());
      offset.set(
        withTiming(swipeDirection * width, motion.fast, () =>
          scheduleOnRN(completeSwipe, swipeDirection),
        ),
      );
    },
  });

  useAnimatedReaction(
    () => Math.sign(offset.get()),
    (sign, previousSign) => {
      if (sign !== (previousSign ?? 0)) {
        scheduleOnRN(setDirection, sign);
      }
    },
  );
  useLayoutEffect(() => offset.set(0), [offset, itemId]);

  const revealedCommand = direction === 0 ? undefined : getCommand(direction);
  return (
    <View style={styles.container}>
      {revealedCommand && <SwipeBackground command={revealedCommand} isLeading={direction > 0} />}
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Animated.View style={[position, revealedCommand && styles.swiping]}>
          {children}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  action: { width: TRIGGER_DISTANCE, paddingHorizontal: spacing.xs },
  swiping: { backgroundColor: colors.surface },
});
