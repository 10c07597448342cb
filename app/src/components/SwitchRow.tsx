import { StyleSheet, View } from 'react-native';
import { RADII } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { MenuRow, type MenuRowProps } from './MenuRow';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Pick<MenuRowProps, 'icon' | 'label' | 'detail'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** Draws its own switch, because the platform's is smaller than the minimum touch size. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const colors = useColors();
  return (
    <MenuRow {...rowProps}>
      <Touchable
        role="switch"
        aria-label={rowProps.label}
        aria-checked={isOn}
        onPress={() => onChange(!isOn)}
        style={styles.target}
      >
        <View
          style={[
            styles.track,
            isOn
              ? { backgroundColor: colors.action, borderColor: colors.action }
              : { borderColor: colors.muted },
          ]}
        >
          <View
            style={[
              styles.thumb,
              isOn && styles.thumbOn,
              { backgroundColor: isOn ? colors.onAction : colors.muted },
            ]}
          />
        </View>
      </Touchable>
    </MenuRow>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  track: {
    justifyContent: 'center',
    width: 50,
    height: 30,
    borderWidth: 2,
    borderRadius: RADII.pill,
  },
  thumb: { width: 16, height: 16, marginHorizontal: 5, borderRadius: RADII.pill },
  thumbOn: { alignSelf: 'flex-end', width: 22, height: 22, marginHorizontal: 2 },
});
