import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { ActionRow } from '../../components/actions';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { formatRelativeDateTime } from '../../core/format/dates';
import { useOpenCompany } from '../../features/companies/useCompany';
import { useRuntime, useToday } from '../../features/runtime/useRuntime';
import { getFailureMessage } from '../../features/sync/failures';
import { requestSync } from '../../features/sync/syncActions';
import { describeDownload } from '../../features/sync/syncStatus';
import { useCompanySyncState, useIsSyncing } from '../../features/sync/useSync';
import { useSyncSummary } from '../shared/useSyncSummary';

export function SyncBar() {
  const runtime = useRuntime();
  const company = useOpenCompany();
  const today = useToday();
  const isSyncing = useIsSyncing();
  const { status, percent, lastError } = useCompanySyncState(company);
  const { label, tone, icon } = useSyncSummary(company);
  const activity = status === 'downloading' ? describeDownload(percent) : 'Checking for changes…';

  return (
    <Card style={styles.card}>
      <Row gap={10}>
        {isSyncing ? (
          <ActivityIndicator aria-label="Syncing" size={20} />
        ) : (
          <Icon name={icon} color={tone} />
        )}
        <Column gap={2} isFlexible>
          <AppText variant="label" color={tone === 'good' ? 'text' : tone} aria-live="polite">
            {label}
          </AppText>
          <AppText variant="detail" color="muted">
            {isSyncing
              ? activity
              : `Desktop last sent ${formatRelativeDateTime(company.pushedAt, today)}`}
          </AppText>
        </Column>
        <ActionRow
          actions={[{ icon: 'sync-outline', label: 'Sync', onPress: () => requestSync(runtime) }]}
        />
      </Row>
      {percent !== null && <ProgressBar label="Download progress" percent={percent} />}
      {lastError !== null && lastError !== 'offline' && (
        <Notice tone="bad" message={getFailureMessage(lastError)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 10 } });
