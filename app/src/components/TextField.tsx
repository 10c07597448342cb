import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE, SPACING, TYPOGRAPHY } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column } from './layout';
import { SplitLine } from './SplitLine';
import { Touchable } from './Touchable';

export interface TextFieldProps extends TextInputProps {
  label: string;
  isLabelHidden?: boolean;
  /** Shown opposite the label, such as a character count. */
  labelAccessory?: ReactNode;
  icon?: IconName;
  action?: { icon: IconName; label: string; onPress(): void };
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  labelAccessory,
  icon,
  action,
  error,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap={6}>
      {!isLabelHidden && (
        <SplitLine text={label} variant="label" color="muted">
          {labelAccessory}
        </SplitLine>
      )}
      <Card
        variant="control"
        style={[
          styles.frame,
          isFocused && { borderColor: colors.action },
          !!error && { borderColor: colors.bad },
        ]}
      >
        {icon && <Icon name={icon} color="muted" />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.muted}
          cursorColor={colors.action}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
          {...inputProps}
        />
        {action && (
          <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
            <Icon name={action.icon} color="muted" />
          </Touchable>
        )}
      </Card>
      {!!error && (
        <AppText role="alert" aria-live="polite" variant="detail" color="bad">
          {error}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: SPACING.card },
  // The frame shows the focus, so the input draws no outline of its own.
  input: {
    ...TYPOGRAPHY.body,
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 128, paddingVertical: SPACING.gap, textAlignVertical: 'top' },
  action: { alignItems: 'center', justifyContent: 'center', marginRight: -10 },
});
