import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Button, ButtonRow } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/layout';
import { Screen, ScrollContent } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { selectCompany } from '../../features/companies/companyActions';
import { useSelectedCompany } from '../../features/companies/useCompany';
import { useRuntime } from '../../features/runtime/useRuntime';
import { useSession } from '../../features/session/useSession';
import { getFailureMessage } from '../../features/sync/failures';
import { requestDownload, requestSync } from '../../features/sync/syncActions';
import { useIsSyncing } from '../../features/sync/useSync';
import type { CachedCompany } from '../../local-db/Cache';
import { SPACING } from '../../theme/tokens';
import { useAppNavigation } from '../routes';
import { SignOutButton } from '../session/SignOutButton';
import { useSyncRefreshControl } from '../shared/useSyncRefreshControl';
import { CompanyCard } from './CompanyCard';

function NoCompanies() {
  const listFailure = useStore(useRuntime().syncStore, (state) => state.listFailure);
  if (useIsSyncing()) return <Skeleton />;
  if (listFailure) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="amber"
        title="Your companies could not be loaded"
        message={getFailureMessage(listFailure)}
      />
    );
  }
  return (
    <EmptyState
      icon="business-outline"
      title="No company has been shared with this user yet."
      message="Ask your administrator to share one, then refresh."
    />
  );
}

export function CompanyPickerScreen() {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const session = useSession();
  const selectedCompany = useSelectedCompany();
  const companies = useStore(runtime.companyStore, (state) => state.companies);
  const lastPressedId = useRef<string | null>(null);

  useEffect(() => {
    void requestSync(runtime);
    return () => {
      lastPressedId.current = null;
    };
  }, [runtime]);

  async function openCompany({ id, isDownloaded }: CachedCompany) {
    lastPressedId.current = id;
    if (isDownloaded) void requestSync(runtime);
    const isReady = isDownloaded || (await requestDownload(runtime, id));
    // During a download, the user may have chosen another company or left this screen.
    if (!isReady || lastPressedId.current !== id) return;
    if (id === selectedCompany?.id) navigation.goBack();
    else await selectCompany(runtime, id);
  }

  const header = (
    <Row style={styles.header}>
      {selectedCompany && (
        <IconButton icon="chevron-back-outline" label="Back" onPress={() => navigation.goBack()} />
      )}
      <Column gap={2} isFlexible>
        <AppText role="heading" variant="title" maxFontSizeMultiplier={1.3}>
          Choose a company
        </AppText>
        <AppText color="muted" numberOfLines={1}>
          Signed in as {session?.displayName}
        </AppText>
      </Column>
    </Row>
  );

  return (
    <Screen header={header}>
      <ScrollContent refreshControl={useSyncRefreshControl()}>
        {companies.length === 0 && <NoCompanies />}
        {companies.map((company) => (
          <CompanyCard key={company.id} company={company} onPress={() => openCompany(company)} />
        ))}
        <ButtonRow>
          <Button
            label="Refresh"
            variant="secondary"
            icon="refresh-outline"
            onPress={() => requestSync(runtime)}
          />
          <SignOutButton />
        </ButtonRow>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { padding: SPACING.screen, paddingTop: 24 } });
