import { Children, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { getTint, MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/tokens';
import { useColors } from '../theme/useColors';

interface ListItemProps {
  isFirst?: boolean;
  isLast?: boolean;
  children: ReactNode;
}

/** One slice of an outlined card. A virtualized list cannot wrap its rows in a single card. */
export function ListItem({ isFirst, isLast, children }: ListItemProps) {
  const { card, outline } = useColors();
  return (
    <View
      style={[
        styles.item,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: card, borderColor: outline },
      ]}
    >
      {children}
    </View>
  );
}

/** A short list whose children are its rows. */
export function ListCard({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <ListItem isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListItem>
      ))}
    </View>
  );
}

interface ListRowProps {
  /** The row as one spoken sentence. Omit it if the row contains controls. */
  label?: string;
  leading?: ReactNode;
  onPress?(): void;
  children: ReactNode;
}

export function ListRow({ label, leading, onPress, children }: ListRowProps) {
  const backgroundColor = getTint(useColors().action);
  const content = (
    <>
      {leading}
      <View style={styles.lines}>{children}</View>
    </>
  );
  if (!onPress) {
    return (
      <View role="group" accessible={!!label} aria-label={label} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor }]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  item: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.gap,
  },
  lines: { flex: 1, minWidth: 0, gap: 4 },
});
