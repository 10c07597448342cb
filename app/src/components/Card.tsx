import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADII, SPACING } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Touchable } from './Touchable';

interface CardProps {
  /** `control` is flat and has no padding. */
  variant?: 'card' | 'hero' | 'control';
  onPress?(): void;
  label?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ variant = 'card', onPress, label, style, children }: CardProps) {
  const colors = useColors();
  const cardStyle = [
    styles[variant],
    { backgroundColor: colors.card, borderColor: colors.outline, borderWidth: 1 },
    variant !== 'control' && { boxShadow: `0 4px 12px ${colors.shadow}` },
    style,
  ];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable aria-label={label} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, padding: SPACING.card, gap: 10 },
  hero: { borderRadius: RADII.hero, padding: 18, gap: SPACING.gap },
  control: { borderRadius: RADII.control },
});
