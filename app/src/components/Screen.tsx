import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SPACING } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { DOCK_OVERLAP } from './Dock';
import { Entrance } from './Entrance';

interface ScreenProps {
  header?: ReactNode;
  children: ReactNode;
}

/** Keeps its content clear of system bars and the keyboard, and narrow on tablets. */
export function Screen({ header, children }: ScreenProps) {
  const backgroundColor = useColors().background;
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    // Android draws edge to edge and no longer resizes the window, so it needs the padding too.
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor }]}>
      <View
        style={[
          styles.column,
          { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
        ]}
      >
        {header}
        <Entrance style={styles.fill}>{children}</Entrance>
      </View>
    </KeyboardAvoidingView>
  );
}

export function ScrollContent({
  isCentered,
  ...scrollProps
}: ScrollViewProps & { isCentered?: boolean }) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.scrollContent, isCentered && styles.centered]}
      {...scrollProps}
    />
  );
}

/** Controls that stay in place above or below the scrolling content. */
export function FixedContent({ children }: { children: ReactNode }) {
  return <View style={styles.fixedContent}>{children}</View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  scrollContent: {
    flexGrow: 1,
    gap: SPACING.gap,
    paddingHorizontal: SPACING.screen,
    paddingBottom: DOCK_OVERLAP + SPACING.screen,
  },
  centered: { justifyContent: 'center', paddingTop: SPACING.screen },
  fixedContent: { gap: 10, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.gap },
});
