import { useEffect, useState } from 'react';
import { Animated, Easing, type ViewProps } from 'react-native';
import { useReducedMotion } from '../theme/reducedMotion';

const DURATION_MS = 220;

interface EntranceProps extends ViewProps {
  riseDistance?: number;
}

/** Fades its content in from half opacity, so that figures are readable from the first frame. */
export function Entrance({ riseDistance = 10, style, ...viewProps }: EntranceProps) {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));
  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);

  const opacity = progress.interpolate({ inputRange: [0, 1], outputRange: [0.5, 1] });
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [riseDistance, 0] });
  return <Animated.View style={[{ opacity, transform: [{ translateY }] }, style]} {...viewProps} />;
}
