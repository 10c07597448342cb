import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { RADII, TYPOGRAPHY } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import type { IconName } from './Icon';
import { Row } from './layout';

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: 'primary' | 'secondary' | 'destructive';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading,
  isDisabled,
}: ButtonProps) {
  const colors = useColors();
  return (
    <PaperButton
      mode={variant === 'secondary' ? 'outlined' : 'contained'}
      buttonColor={variant === 'destructive' ? colors.bad : undefined}
      icon={icon}
      loading={isLoading}
      disabled={isDisabled}
      onPress={() => !isLoading && onPress()}
      accessibilityLabel={label}
      // Paper keeps the label on one line.
      maxFontSizeMultiplier={1.4}
      style={styles.button}
      contentStyle={styles.content}
      labelStyle={[TYPOGRAPHY.row, icon && styles.labelAfterIcon]}
    >
      {label}
    </PaperButton>
  );
}

/** Buttons side by side, or stacked when they do not fit. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return <Row wraps>{children}</Row>;
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, borderRadius: RADII.control },
  labelAfterIcon: { marginLeft: 22, marginRight: 14 },
  content: { minHeight: 50 },
});
