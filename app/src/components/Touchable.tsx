import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from '../theme/reducedMotion';
import { MIN_TOUCH_SIZE } from '../theme/tokens';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ style, ...pressableProps }: TouchableProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.dimmed,
        pressed && !isMotionReduced && styles.shrunk,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  dimmed: { opacity: 0.75 },
  shrunk: { transform: [{ scale: 0.97 }] },
  disabled: { opacity: 0.4 },
});
