import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, motion, radius, SCREEN_MARGIN, spacing } from '../tokens';
import { FieldScrollView } from './FieldScrollView';
import { KeyboardAwareView } from './KeyboardAwareView';
import { Text } from './Text';
import { useBottomInset } from './useBottomInset';

const ENTER_OFFSET = 80;
const DISMISS_DISTANCE = 60;

export interface SheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  /** Removes the margin and gap, for a sheet of list rows. */
  isList?: boolean;
  children: ReactNode;
}

function SheetOverlay({
  onClose,
  title,
  isList,
  children,
}: Omit<SheetProps, 'visible'>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const offset = useSharedValue(ENTER_OFFSET);
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const dismissGesture = usePanGesture({
    onUpdate: (event) => offset.set(Math.max(0, event.translationY)),
    onDeactivate: (event) => {
      offset.set(withTiming(0, motion.normal));
      if (event.translationY > DISMISS_DISTANCE) {
        scheduleOnRN(onClose);
      }
    },
  });

  useEffect(() => offset.set(withTiming(0, motion.normal)), [offset]);
  // Android calls the newest listener first, so subscribing again would reorder stacked sheets.
  const closeSheet = useEffectEvent(onClose);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, []);

  // With the keyboard open, a tap outside closes only the keyboard, so that typed text is kept.
  const handleScrimPress = (): void => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose());

  return (
    <KeyboardAwareView
      aria-modal
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[styles.overlay, { paddingTop: insets.top + spacing.xl }]}
    >
      <Pressable
        role="button"
        aria-label={t('close')}
        onPress={handleScrimPress}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View style={[styles.sheet, position]}>
        <GestureDetector gesture={dismissGesture}>
          <View>
            <View style={styles.handle} />
            <Text role="heading" variant="heading" numberOfLines={3} style={styles.title}>
              {title}
            </Text>
          </View>
        </GestureDetector>
        <FieldScrollView
          contentContainerStyle={[
            !isList && styles.content,
            { paddingBottom: bottomInset + spacing.md },
          ]}
        >
          {children}
        </FieldScrollView>
      </Animated.View>
    </KeyboardAwareView>
  );
}

/** A bottom sheet. Its children mount when it opens, so their state starts afresh each time. */
export function Sheet({ visible, ...props }: SheetProps): ReactNode {
  return (
    visible && (
      <Portal>
        <SheetOverlay {...props} />
      </Portal>
    )
  );
}

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderColor: colors.border,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surfaceRaised,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.borderStrong,
  },
  title: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.md },
  content: { gap: spacing.lg, paddingHorizontal: SCREEN_MARGIN },
});
