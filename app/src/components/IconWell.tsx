import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTint, RADII, type Tone } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const DEFAULT_SIZE = 40;

interface WellProps {
  tone: Tone;
  size?: number;
}

function Well({ tone, size = DEFAULT_SIZE, children }: WellProps & { children: ReactNode }) {
  const backgroundColor = getTint(useColors()[tone]);
  const borderRadius = (RADII.iconWell * size) / DEFAULT_SIZE;
  return (
    <View
      aria-hidden
      style={[styles.well, { width: size, height: size, borderRadius, backgroundColor }]}
    >
      {children}
    </View>
  );
}

export function IconWell({ icon, tone, size = DEFAULT_SIZE }: WellProps & { icon: IconName }) {
  return (
    <Well tone={tone} size={size}>
      <Icon name={icon} color={tone} size={size / 2} />
    </Well>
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

export function InitialsWell({ name, tone }: { name: string; tone: Tone }) {
  return (
    <Well tone={tone}>
      <AppText variant="label" color={tone} allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </Well>
  );
}

const styles = StyleSheet.create({ well: { alignItems: 'center', justifyContent: 'center' } });
