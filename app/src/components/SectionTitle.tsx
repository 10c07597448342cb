import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

export function SectionTitle({ children }: { children: string }) {
  return (
    <AppText role="heading" variant="header" style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ title: { marginTop: 6 } });
