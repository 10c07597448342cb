import { StyleSheet } from 'react-native';
import { getTint, RADII, SPACING, type Tone } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';

interface NoticeProps {
  message: string;
  tone: Tone;
  icon?: IconName;
}

export function Notice({ message, tone, icon = 'alert-circle-outline' }: NoticeProps) {
  const backgroundColor = getTint(useColors()[tone]);
  return (
    <Row role="alert" aria-live="polite" gap={10} style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon} color={tone} />
      <AppText variant="label" color={tone} style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.gap, borderRadius: RADII.control },
  message: { flex: 1 },
});
