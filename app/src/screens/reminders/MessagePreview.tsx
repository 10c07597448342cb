import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SectionTitle } from '../../components/SectionTitle';
import { getTint, RADII, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

export function MessagePreview({ text, caption }: { text: string; caption: string }) {
  const backgroundColor = getTint(useColors().action);
  return (
    <>
      <SectionTitle>Preview</SectionTitle>
      <Card style={styles.card}>
        <View style={[styles.bubble, { backgroundColor }]}>
          <AppText>{text}</AppText>
        </View>
        <AppText variant="detail" color="muted" style={styles.caption}>
          {caption}
        </AppText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '92%',
    padding: SPACING.card,
    borderRadius: RADII.card,
    borderBottomRightRadius: 4,
  },
  caption: { textAlign: 'right' },
});
