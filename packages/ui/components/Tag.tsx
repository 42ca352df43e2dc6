import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, type Tone, tones } from '../tokens';
import { Icon, type IconSource } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconSource;
  accessibilityLabel?: string;
}

export function Tag({ label, tone = 'neutral', icon, accessibilityLabel }: TagProps): ReactNode {
  const { foreground, background } = tones[tone];
  return (
    <Row
      accessible
      aria-label={accessibilityLabel}
      gap="xs"
      style={[styles.tag, { backgroundColor: colors[background] }]}
    >
      {icon && <Icon source={icon} size={12} color={foreground} />}
      <Text variant="figureSmall" color={foreground} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: { maxWidth: '100%', paddingHorizontal: 6, paddingVertical: 1, borderRadius: radius.tag },
  label: { flexShrink: 1 },
});
