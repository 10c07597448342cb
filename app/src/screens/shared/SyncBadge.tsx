import { StyleSheet } from 'react-native';
import { Pill } from '../../components/Pill';
import { FixedContent } from '../../components/Screen';
import { useOpenCompany } from '../../features/companies/useCompany';
import { useSyncSummary } from './useSyncSummary';

export function SyncBadge() {
  const summary = useSyncSummary(useOpenCompany());
  if (summary.tone === 'good') return null;
  return (
    <FixedContent>
      <Pill {...summary} style={styles.badge} />
    </FixedContent>
  );
}

const styles = StyleSheet.create({ badge: { alignSelf: 'center' } });
