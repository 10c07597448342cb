import { StyleSheet, View } from 'react-native';
import { RADII } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';
import { Column, Row } from './layout';

interface AgeingBarProps {
  /** From the newest bucket to the oldest. */
  percentages: number[];
  labels: string[];
}

export function AgeingBar({ percentages, labels }: AgeingBarProps) {
  const { ageing } = useColors();
  return (
    <Column gap={10}>
      <Row gap={3}>
        {percentages.map(
          (percent, index) =>
            percent > 0 && (
              <View
                key={index}
                style={[styles.swatch, { flex: percent, backgroundColor: ageing[index] }]}
              />
            ),
        )}
      </Row>
      <Row gap={8} wraps style={styles.legend}>
        {percentages.map((percent, index) => (
          <Column key={index} accessible gap={2}>
            <Row gap={5}>
              <View style={[styles.swatch, { backgroundColor: ageing[index] }]} />
              <AppText variant="detail" color="muted">
                {labels[index]}
              </AppText>
            </Row>
            <AppText variant="label" isFigure>
              {percent}%
            </AppText>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  swatch: { height: 8, minWidth: 8, borderRadius: RADII.pill },
  legend: { justifyContent: 'space-between' },
});
