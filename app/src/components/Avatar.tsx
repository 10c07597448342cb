import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTint, RADII, type Tone } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const DEFAULT_SIZE = 40;

interface AvatarProps {
  tone: Tone;
  size?: number;
}

function Avatar({ tone, size = DEFAULT_SIZE, children }: AvatarProps & { children: ReactNode }) {
  const backgroundColor = getTint(useColors()[tone]);
  const borderRadius = (RADII.avatar * size) / DEFAULT_SIZE;
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, borderRadius, backgroundColor }]}
    >
      {children}
    </View>
  );
}

export function IconAvatar({ icon, tone, size = DEFAULT_SIZE }: AvatarProps & { icon: IconName }) {
  return (
    <Avatar tone={tone} size={size}>
      <Icon name={icon} color={tone} size={size / 2} />
    </Avatar>
  );
}

function getInitials(name: string): string {
  const words = name.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}'’]*/gu) ?? [];
  return words
    .slice(0, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

export function InitialsAvatar({ name, tone }: { name: string; tone: Tone }) {
  return (
    <Avatar tone={tone}>
      <AppText variant="label" color={tone} allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </Avatar>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', justifyContent: 'center' } });
