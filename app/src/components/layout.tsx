import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../theme/tokens';

interface StackProps extends ViewProps {
  gap?: number;
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
}

export function Column({ gap = SPACING.gap, isFlexible, style, ...viewProps }: StackProps) {
  return <View style={[{ gap }, isFlexible && styles.flexible, style]} {...viewProps} />;
}

export function Row({ wraps, style, ...stackProps }: StackProps & { wraps?: boolean }) {
  return <Column style={[styles.row, wraps && styles.wrapping, style]} {...stackProps} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
