import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type ColorName, colors } from '../tokens';

const STROKE_WIDTH = 1.6;

/** Import each icon from `lucide-react-native/icons/<name>`; the package root bundles them all. */
export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  size?: number;
  color?: ColorName;
  filled?: boolean;
}

export function Icon({
  source: Source,
  size = 20,
  color = 'textSecondary',
  filled,
}: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <Source
        size={size}
        color={colors[color]}
        fill={filled ? colors[color] : 'none'}
        strokeWidth={STROKE_WIDTH}
      />
    </View>
  );
}
