import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Pattern, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../tokens';

const CELL_SIZE = 18;

/** A dotted backdrop that fills its parent and fades into the screen's background. */
export function DotGrid(): ReactNode {
  const patternId = useId();
  const fadeId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={CELL_SIZE}
            height={CELL_SIZE}
            patternUnits="userSpaceOnUse"
          >
            <Circle cx={CELL_SIZE / 2} cy={CELL_SIZE / 2} r={1.2} fill={colors.borderStrong} />
          </Pattern>
          <RadialGradient id={fadeId}>
            <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="1" stopColor={colors.background} stopOpacity={1} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
        <Rect width="100%" height="100%" fill={`url(#${fadeId})`} />
      </Svg>
    </View>
  );
}
