import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { avatarTints, colors, fonts, radius, type Tone, tones } from '../tokens';
import { Icon, type IconSource } from './Icon';

const DEFAULT_SIZE = 40;
/** 14% opacity as a hexadecimal alpha suffix. */
const FILL_ALPHA = '24';

/** Returns up to two initials of a name, or of the local part of an address. */
function getInitials(name: string): string {
  const words = name.replace(/@.*/, '').match(/[\p{L}\p{N}]+/gu) ?? [];
  const initials = words.slice(0, 2).map((word) => Array.from(word)[0]);
  return initials.join('').toUpperCase() || '?';
}

function getTint(name: string): string {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarTints[checksum % avatarTints.length] ?? avatarTints[0];
}

export function Avatar({ name, size = DEFAULT_SIZE }: { name: string; size?: number }): ReactNode {
  const tint = getTint(name);
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: tint + FILL_ALPHA }]}
    >
      <Text
        allowFontScaling={false}
        style={{ color: tint, fontFamily: fonts.medium, fontSize: Math.max(10, size * 0.34) }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

interface IconAvatarProps {
  icon: IconSource;
  tone?: Tone;
  size?: number;
}

export function IconAvatar({
  icon,
  tone = 'neutral',
  size = DEFAULT_SIZE,
}: IconAvatarProps): ReactNode {
  const { foreground, background } = tones[tone];
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Icon source={icon} size={size * 0.45} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
