import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { MARK } from '../theme/mark';

export function Mark({ size }: { size: number }) {
  const gradientId = useId();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="1" x2="1" y2="0">
            <Stop offset="0" stopColor={MARK.gradientStart} />
            <Stop offset="1" stopColor={MARK.gradientEnd} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} rx={MARK.cornerRadius} fill={`url(#${gradientId})`} />
        <Path
          d={MARK.path}
          fill="none"
          stroke={MARK.strokeColor}
          strokeWidth={MARK.strokeWidth}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
