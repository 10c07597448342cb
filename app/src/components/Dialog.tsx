import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { RADII, SPACING, type Tone } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';
import { Button, ButtonRow } from './Button';
import type { IconName } from './Icon';
import { IconAvatar } from './Avatar';
import { Column } from './layout';
import { Overlay } from './Overlay';

interface DialogProps {
  icon: IconName;
  title: string;
  message: string;
  onDismiss(): void;
}

export function Dialog({
  icon,
  tone,
  title,
  message,
  onDismiss,
  children,
}: DialogProps & { tone: Tone; children: ReactNode }) {
  const backgroundColor = useColors().card;
  return (
    <Overlay label={title} onDismiss={onDismiss} style={styles.overlay}>
      <ScrollView
        style={[styles.dialog, { backgroundColor }]}
        contentContainerStyle={styles.content}
      >
        <Column gap={8} style={styles.heading}>
          <IconAvatar icon={icon} tone={tone} size={56} />
          <AppText role="heading" variant="header" isCentered>
            {title}
          </AppText>
          <AppText color="muted" isCentered>
            {message}
          </AppText>
        </Column>
        {children}
      </ScrollView>
    </Overlay>
  );
}

interface ConfirmDialogProps extends DialogProps {
  confirmLabel: string;
  onConfirm(): void;
  isBusy?: boolean;
}

export function ConfirmDialog({
  confirmLabel,
  onConfirm,
  isBusy,
  ...dialogProps
}: ConfirmDialogProps) {
  return (
    <Dialog tone="bad" {...dialogProps}>
      <ButtonRow>
        <Button
          label="Cancel"
          variant="secondary"
          onPress={dialogProps.onDismiss}
          isDisabled={isBusy}
        />
        <Button label={confirmLabel} variant="destructive" onPress={onConfirm} isLoading={isBusy} />
      </ButtonRow>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  overlay: { padding: SPACING.screen },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 360,
    alignSelf: 'center',
    borderRadius: RADII.dialog,
  },
  content: { gap: 20, padding: 22 },
  heading: { alignItems: 'center' },
});
