import type { ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { Text } from 'react-native-paper';
import { MAX_FONT_SCALE, TYPOGRAPHY, type Tone } from '../theme/tokens';
import { useColors } from '../theme/useColors';

export type TextColor = Tone | 'text' | 'onAction';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: TextColor;
  isCentered?: boolean;
  /** Uses tabular digits. */
  isFigure?: boolean;
  children: ReactNode;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  isFigure,
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isFigure && styles.figure,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  centered: { textAlign: 'center' },
  figure: { fontVariant: ['tabular-nums'] },
});
