import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, SCREEN_MARGIN, spacing } from '../tokens';
import { FieldScrollView, type FieldScrollViewProps } from './FieldScrollView';
import { KeyboardAwareView } from './KeyboardAwareView';
import { useBottomInset } from './useBottomInset';

interface ScreenProps {
  header?: ReactNode;
  /** A bar of actions that stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Set on a tab's screen, where the tab bar covers the bottom inset. */
  isTab?: boolean;
  children: ReactNode;
}

/** The frame of every screen: background, safe areas and keyboard avoidance. */
export function Screen({ header, footer, isTab, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const paddingBottom = isTab ? 0 : bottomInset;
  return (
    <KeyboardAwareView
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {header}
      <View style={[styles.body, !footer && { marginBottom: paddingBottom }]}>{children}</View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: Math.max(paddingBottom, spacing.md) }]}>
          {footer}
        </View>
      ) : null}
    </KeyboardAwareView>
  );
}

/** A screen's scrolling content, with the screen margin and a gap between children. */
export function ScrollContent({
  contentContainerStyle,
  ...props
}: FieldScrollViewProps): ReactNode {
  return (
    <FieldScrollView
      {...props}
      contentContainerStyle={[styles.scrollContent, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  scrollContent: { flexGrow: 1, gap: spacing.lg, padding: SCREEN_MARGIN, paddingTop: spacing.xs },
});
