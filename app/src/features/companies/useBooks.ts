import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { SnapshotReader } from '../../local-db/Cache';
import { getNextCursor } from '../../local-db/paging';
import { reportFailure } from '../runtime/failureHandling';
import { useRuntime } from '../runtime/useRuntime';
import { BOOKS_QUERY_KEY } from './companyStore';
import { readFirstPage, type ListSource } from './ListSource';
import { useOpenCompany } from './useCompany';

type BooksQuery<Result> = (reader: SnapshotReader) => Promise<Result>;

function useBooksReader(key: unknown[]) {
  const runtime = useRuntime();
  const { id: companyId, modules } = useOpenCompany();
  async function readBooks<Result>(query: BooksQuery<Result>): Promise<Result> {
    try {
      return await runtime.cache.readSnapshot(companyId, query);
    } catch (error) {
      reportFailure(runtime, error, 'storage');
      throw error;
    }
  }
  // With `modules` in the key, a newly granted tile never shows a figure read before the grant.
  const modulesKey = `modules:${modules.join()}`;
  return { queryKey: [...BOOKS_QUERY_KEY, companyId, modulesKey, ...key], modulesKey, readBooks };
}

export interface ReadState {
  status: 'loading' | 'error' | 'missing' | 'ready';
  retry(): void;
}

function getReadStatus(value: unknown, isError: boolean): ReadState['status'] {
  if (isError) return 'error';
  if (value === undefined) return 'loading';
  return value === null ? 'missing' : 'ready';
}

/** Runs `query` on the open company. `key` must contain every value that `query` depends on. */
export function useBooksQuery<Result>(
  key: unknown[],
  query: BooksQuery<Result | null>,
): ReadState & { data: Result | null } {
  const { queryKey, readBooks } = useBooksReader(key);
  const { data, isError, refetch } = useQuery({ queryKey, queryFn: () => readBooks(query) });
  return {
    status: getReadStatus(data, isError),
    data: isError ? null : (data ?? null),
    retry: () => void refetch(),
  };
}

export interface PagedList<Row, Summary> extends ReadState {
  rows: Row[];
  summary: Summary | null;
  hasMore: boolean;
  loadMore(): void;
}

export function usePagedList<Row, Summary>(
  source: ListSource<Row, Summary>,
): PagedList<Row, Summary> {
  const { queryKey, modulesKey, readBooks } = useBooksReader(source.key);
  const { data, isError, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey,
    initialPageParam: null as Row | null,
    // The summary is read together with the first page, so both come from one snapshot.
    queryFn: ({ pageParam }) =>
      readBooks(async (reader) => {
        if (pageParam === null) return readFirstPage(reader, source);
        return { rows: await source.readRows(reader, pageParam as Row), summary: null };
      }),
    getNextPageParam: (page) => getNextCursor(page.rows),
    // The previous filter's rows stay until the new ones arrive, unless the modules have changed.
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey.includes(modulesKey) ? previousData : undefined,
  });

  const pages = isError ? undefined : data?.pages;
  const rows = useMemo(() => pages?.flatMap((page) => page.rows) ?? [], [pages]);
  const summary = pages?.[0]?.summary;

  return {
    status: getReadStatus(summary, isError),
    rows,
    summary: summary ?? null,
    hasMore: hasNextPage,
    // Cancelling a refetch here would append the new snapshot's page to the old one's pages.
    loadMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
    retry: () => void refetch(),
  };
}
