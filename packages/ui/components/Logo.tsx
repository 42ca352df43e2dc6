import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors, fonts } from '../tokens';
import { Column } from './Stack';

export function Logo(): ReactNode {
  return (
    <Column accessible role="img" aria-label="Courlis" gap="md" align="center">
      <Svg width={72} height={72} viewBox="0 0 64 64">
        <G
          fill="none"
          stroke={colors.primary}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d="M50 14.5A25 25 0 1 0 50 49.5" />
          <Path d="M19 26l13 11 26-11" />
          <Circle cx={58} cy={26} r={2.5} fill={colors.primary} />
        </G>
      </Svg>
      <Text allowFontScaling={false} style={styles.wordmark}>
        COURLIS
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  // paddingLeft balances the letter spacing after the last letter.
  wordmark: {
    paddingLeft: 9,
    color: colors.text,
    fontFamily: fonts.wordmark,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: 9,
  },
});
