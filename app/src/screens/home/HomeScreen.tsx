import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen, ScrollContent } from '../../components/Screen';
import { formatDateRange } from '../../core/format/dates';
import { readOverview } from '../../features/companies/overview';
import { useBooksQuery } from '../../features/companies/useBooks';
import { useOpenCompany } from '../../features/companies/useCompany';
import { getYearRange } from '../../features/ledgers/statementRange';
import { useToday } from '../../features/runtime/useRuntime';
import { useIsTokenExpiring } from '../../features/session/useSession';
import { useAppNavigation } from '../routes';
import { ReadFallback } from '../shared/ReadFallback';
import { useSyncRefreshControl } from '../shared/useSyncRefreshControl';
import { HEADER_OVERLAP, HomeHeader } from './HomeHeader';
import { SyncBar } from './SyncBar';
import { TileGrid } from './TileGrid';
import { listTiles } from './tiles';

function ModuleTiles() {
  const navigation = useAppNavigation();
  const company = useOpenCompany();
  const today = useToday();
  const overview = useBooksQuery(['overview', today], (reader) => readOverview(reader, today));
  if (!overview.data) return <ReadFallback state={overview} />;

  const tiles = listTiles(company, overview.data, navigation);
  if (tiles.length > 0) return <TileGrid tiles={tiles} />;
  return (
    <EmptyState
      icon="lock-closed-outline"
      title="Nothing to show yet"
      message="Ask your administrator to give you access to this company’s books, then sync."
    />
  );
}

export function HomeScreen() {
  const company = useOpenCompany();
  const isTokenExpiring = useIsTokenExpiring();
  return (
    <Screen header={<HomeHeader />}>
      <ScrollContent refreshControl={useSyncRefreshControl()}>
        <View style={{ height: HEADER_OVERLAP }} />
        <SyncBar />
        {isTokenExpiring && (
          <Notice
            tone="info"
            icon="key-outline"
            message="A sync will soon ask you to sign in again. Keep your password handy."
          />
        )}
        <ModuleTiles />
        <AppText variant="detail" color="muted" isCentered>
          Financial year {formatDateRange(getYearRange(company))}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
