import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { DOCK_OVERLAP } from '../../components/Dock';
import { EmptyState, type EmptyStateProps } from '../../components/EmptyState';
import { Column } from '../../components/layout';
import { ListItem } from '../../components/ListItem';
import { FixedContent } from '../../components/Screen';
import type { PagedList } from '../../features/companies/useBooks';
import type { PagedRow } from '../../local-db/rows';
import { SPACING } from '../../theme/tokens';
import { ReadFallback } from './ReadFallback';
import { useSyncRefreshControl } from './useSyncRefreshControl';

/** The next page loads this many screen heights before the end, so scrolling never reaches it. */
const PRELOAD_SCREEN_COUNT = 6;
const MIN_HEIGHT_FOR_FIXED_CONTROLS = 700;
const NO_POSITION_ANCHORING = { disabled: true };

interface BooksListProps<Row> {
  list: PagedList<Row, unknown>;
  renderRow(row: Row): ReactElement;
  emptyState?: EmptyStateProps;
  /** The list scrolls to the top when this changes. */
  filterKey?: string;
  /** Filters. They stay in view if the screen is tall enough, and otherwise replace `header`. */
  controls?: ReactElement;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  /** The header ends with the card's first `ListItem`, and the footer starts with its last. */
  isEnclosed?: boolean;
}

const getRowId = (row: PagedRow) => row.id;

export function BooksList<Row extends PagedRow>({
  list,
  renderRow,
  emptyState,
  filterKey,
  controls,
  header,
  footer,
  isEnclosed,
}: BooksListProps<Row>) {
  const listRef = useRef<FlashListRef<Row>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  const { height, fontScale } = useWindowDimensions();
  const areControlsFixed = height / fontScale >= MIN_HEIGHT_FOR_FIXED_CONTROLS;
  const scrollingControls = controls && !areControlsFixed && (
    <Column gap={10} style={styles.controls}>
      {controls}
    </Column>
  );

  const firstRow = isEnclosed ? undefined : list.rows[0];
  const lastRow = isEnclosed || list.hasMore ? undefined : list.rows.at(-1);
  const renderItem: ListRenderItem<Row> = useCallback(
    ({ item }) => (
      <ListItem isFirst={item === firstRow} isLast={item === lastRow}>
        {renderRow(item)}
      </ListItem>
    ),
    [firstRow, lastRow, renderRow],
  );

  return (
    <>
      {controls && areControlsFixed && <FixedContent>{controls}</FixedContent>}
      <FlashList
        ref={listRef}
        data={list.rows}
        keyExtractor={getRowId}
        renderItem={renderItem}
        ListHeaderComponent={scrollingControls || header}
        ListEmptyComponent={
          list.status === 'ready' ? (
            emptyState && <EmptyState {...emptyState} />
          ) : (
            <ReadFallback state={list} />
          )
        }
        ListFooterComponent={list.hasMore ? null : footer}
        onEndReached={list.loadMore}
        onEndReachedThreshold={PRELOAD_SCREEN_COUNT}
        maintainVisibleContentPosition={NO_POSITION_ANCHORING}
        refreshControl={useSyncRefreshControl()}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingBottom: SPACING.gap },
  content: { paddingHorizontal: SPACING.screen, paddingBottom: DOCK_OVERLAP + SPACING.screen },
});
