import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { RADII, SPACING } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';
import { Row } from './layout';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** Makes the chip one option of a `ChipGroup`. Without it, the chip is a plain button. */
  isSelected?: boolean;
  onPress(): void;
}

export function Chip({ label, isSelected, onPress }: ChipProps) {
  const colors = useColors();
  const backgroundColor = isSelected ? colors.action : colors.card;
  const borderColor = isSelected ? colors.action : colors.outline;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, { backgroundColor, borderColor }]}
    >
      <AppText variant="badge" color={isSelected ? 'onAction' : 'muted'} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

interface ChipGroupProps {
  label: string;
  /** Scrolls sideways, to the edges of the screen, instead of wrapping. */
  scrolls?: boolean;
  children: ReactNode;
}

export function ChipGroup({ label, scrolls, children }: ChipGroupProps) {
  const group = (
    <Row
      role="radiogroup"
      aria-label={label}
      gap={6}
      wraps={!scrolls}
      style={!scrolls && styles.wrapping}
    >
      {children}
    </Row>
  );
  if (!scrolls) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    flexShrink: 1,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: RADII.chip,
  },
  wrapping: { maxWidth: '100%' },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.screen },
  scrollerContent: { paddingHorizontal: SPACING.screen },
});
