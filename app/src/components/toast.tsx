import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconAvatar } from './Avatar';

const TOAST_CONFIG: ToastConfig = {
  error: ({ text1, isVisible }) =>
    isVisible && (
      <Card style={styles.card}>
        <IconAvatar icon="alert-circle-outline" tone="bad" />
        <AppText role="alert" variant="label" style={styles.message}>
          {text1}
        </AppText>
      </Card>
    ),
};

export function showErrorToast(message: string): void {
  Toast.show({ text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost() {
  const topOffset = useSafeAreaInsets().top + SPACING.gap;
  return <Toast type="error" config={TOAST_CONFIG} topOffset={topOffset} visibilityTime={6_000} />;
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', width: '92%', maxWidth: 480 },
  message: { flex: 1 },
});
