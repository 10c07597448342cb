import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getTint, RADII, type Tone } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface PillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Pill({ label, tone, icon, style }: PillProps) {
  const backgroundColor = getTint(useColors()[tone]);
  return (
    <View style={[styles.pill, { backgroundColor }, style]}>
      {icon && <Icon name={icon} color={tone} size={14} />}
      <AppText variant="badge" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: RADII.avatar,
  },
  label: { flexShrink: 1 },
});
