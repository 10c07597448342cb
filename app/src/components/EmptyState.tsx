import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING, type Tone } from '../theme/tokens';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconAvatar } from './Avatar';
import { Column } from './layout';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone = 'action', title, message, children }: EmptyStateProps) {
  return (
    <Column style={styles.container}>
      <IconAvatar icon={icon} tone={tone} size={72} />
      <AppText variant="header" isCentered>
        {title}
      </AppText>
      <AppText color="muted" isCentered>
        {message}
      </AppText>
      <Column style={styles.buttons}>{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: 360,
    paddingHorizontal: SPACING.screen,
    paddingVertical: 36,
  },
  buttons: { minWidth: 200, marginTop: 4 },
});
