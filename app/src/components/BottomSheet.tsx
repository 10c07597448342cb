import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';
import { Entrance } from './Entrance';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { Overlay } from './Overlay';

interface BottomSheetProps {
  title: string;
  onDismiss(): void;
  children: ReactNode;
}

export function BottomSheet({ title, onDismiss, children }: BottomSheetProps) {
  const colors = useColors();
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <Overlay label={title} onDismiss={onDismiss} style={styles.overlay}>
      <Entrance
        riseDistance={60}
        style={[styles.sheet, { backgroundColor: colors.card, paddingBottom }]}
      >
        <View style={[styles.grabber, { backgroundColor: colors.outline }]} />
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Row>
            <AppText role="heading" variant="header" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close-outline" label="Close" onPress={onDismiss} />
          </Row>
          {children}
        </ScrollView>
      </Entrance>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  grabber: { alignSelf: 'center', width: 40, height: 5, marginTop: 10, borderRadius: RADII.pill },
  content: { gap: SPACING.gap, padding: SPACING.screen, paddingTop: 4 },
  title: { flex: 1 },
});
