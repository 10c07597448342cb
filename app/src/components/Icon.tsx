import Ionicons from '@expo/vector-icons/Ionicons';
import { useColors } from '../theme/useColors';
import type { TextColor } from './AppText';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
}

/** Decorative: the surrounding control carries the label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
