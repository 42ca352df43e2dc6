import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  colors,
  MIN_TOUCH_SIZE,
  radius,
  SCREEN_MARGIN,
  spacing,
  type Tone,
  tones,
} from '../tokens';
import { Icon, type IconSource } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconSource;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  /** Adds the screen margin, for a banner directly under a header. */
  inset?: boolean;
}

export function Banner({ icon, message, tone = 'warning', action, inset }: BannerProps): ReactNode {
  const { foreground, background } = tones[tone];
  return (
    <Row
      gap="sm"
      style={[styles.banner, inset && styles.inset, { backgroundColor: colors[background] }]}
    >
      <Icon source={icon} size={16} color={foreground} />
      <Text role="alert" variant="caption" color={foreground} flex style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="captionStrong" align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, borderRadius: radius.control },
  message: { paddingVertical: 10 },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '40%',
    justifyContent: 'center',
  },
  inset: { marginHorizontal: SCREEN_MARGIN, marginVertical: spacing.xs },
});
