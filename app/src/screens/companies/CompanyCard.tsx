import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { InitialsAvatar } from '../../components/Avatar';
import { Row } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { ProgressBar } from '../../components/ProgressBar';
import { TitleBlock } from '../../components/TitleBlock';
import { formatDateRange } from '../../core/format/dates';
import { joinSpoken } from '../../core/format/text';
import { getYearRange } from '../../features/ledgers/statementRange';
import { getFailureMessage } from '../../features/sync/failures';
import { describeDownload } from '../../features/sync/syncStatus';
import { useCompanySyncState } from '../../features/sync/useSync';
import type { CachedCompany } from '../../local-db/Cache';
import { useSyncSummary } from '../shared/useSyncSummary';

export function CompanyCard({ company, onPress }: { company: CachedCompany; onPress(): void }) {
  const { status, percent, lastError } = useCompanySyncState(company);
  const summary = useSyncSummary(company);
  const year = formatDateRange(getYearRange(company));
  const download = status === 'downloading' && describeDownload(percent);
  const failure = lastError !== null && !company.isDownloaded && getFailureMessage(lastError);
  return (
    <Card
      label={joinSpoken(company.name, year, download || failure || summary.label)}
      onPress={onPress}
    >
      <Row>
        <InitialsAvatar name={company.name} tone="action" />
        <TitleBlock title={company.name} detail={year} isFlexible />
        <Icon name="chevron-forward-outline" color="muted" />
      </Row>
      {download ? (
        <>
          <ProgressBar label="Download progress" percent={percent ?? 0} />
          <AppText variant="detail" color="muted">
            {download}
          </AppText>
        </>
      ) : (
        <Pill {...summary} style={styles.pill} />
      )}
      {!!failure && <Notice tone="bad" message={failure} />}
    </Card>
  );
}

const styles = StyleSheet.create({ pill: { alignSelf: 'flex-start' } });
