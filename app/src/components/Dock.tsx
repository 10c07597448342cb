import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { SPACING } from '../theme/tokens';
import { Card } from './Card';

/** How far the dock floats over the content above it. Scrolling content pads its end by this. */
export const DOCK_OVERLAP = 24;

function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isVisible;
}

export function Dock({ children }: { children: ReactNode }) {
  return useIsKeyboardVisible() ? null : (
    <Card variant="hero" style={styles.dock}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  dock: { margin: SPACING.gap, marginTop: -DOCK_OVERLAP, paddingVertical: 10, gap: 4 },
});
