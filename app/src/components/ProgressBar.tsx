import { StyleSheet, View } from 'react-native';
import { RADII } from '../theme/tokens';
import { useColors } from '../theme/useColors';

export function ProgressBar({ label, percent }: { label: string; percent: number }) {
  const { brand, outline } = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: outline }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: brand }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, minWidth: 6, borderRadius: RADII.pill } });
