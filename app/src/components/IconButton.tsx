import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

export function IconButton({ icon, label, onPress }: IconButtonProps) {
  return (
    <Card variant="control" label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} />
    </Card>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
