import { StyleSheet, View, type ViewStyle } from 'react-native';
import { getTint, RADII, SPACING } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Column, Row } from './layout';
import { ListItem } from './ListItem';

const ROW_COUNT = 6;

function Block({ width, height }: Pick<ViewStyle, 'width' | 'height'>) {
  const backgroundColor = getTint(useColors().muted);
  return <View style={[styles.block, { width, height, backgroundColor }]} />;
}

export function Skeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <ListItem key={index} isFirst={index === 0} isLast={index === ROW_COUNT - 1}>
          <Row style={styles.row}>
            <Block width={40} height={40} />
            <Column gap={8} isFlexible>
              <Block width="60%" height={14} />
              <Block width="35%" height={10} />
            </Column>
          </Row>
        </ListItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: RADII.avatar },
  row: { padding: SPACING.gap },
});
