import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors, radius, spacing } from '../tokens';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

function DiagonalGradient({
  edgeColor,
  centerColor,
}: {
  edgeColor: string;
  centerColor: string;
}): ReactNode {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0.3" x2="1" y2="0.7">
            <Stop offset="0" stopColor={edgeColor} />
            <Stop offset="0.5" stopColor={centerColor} />
            <Stop offset="1" stopColor={edgeColor} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

interface AiCardProps {
  label: string;
  /** Rendered at the end of the label's row. */
  accessory?: ReactNode;
  children: ReactNode;
}

/** The indigo frame around AI output. */
export function AiCard({ label, accessory, children }: AiCardProps): ReactNode {
  return (
    <View style={styles.border}>
      <DiagonalGradient edgeColor={colors.aiBorder} centerColor={colors.aiBorderHighlight} />
      <View style={styles.content}>
        <DiagonalGradient edgeColor={colors.surface} centerColor={colors.aiSurface} />
        <Row style={styles.header}>
          <Icon source={Sparkles} size={14} color="ai" />
          <Text variant="label" color="ai" flex>
            {label}
          </Text>
          {accessory}
        </Row>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  border: { padding: 1, borderRadius: radius.card, overflow: 'hidden' },
  content: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card - 1,
    overflow: 'hidden',
  },
  header: { gap: 6 },
});
