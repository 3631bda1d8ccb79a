import {
  keepPreviousData,
  skipToken,
  useQuery,
  useQueryClient,
  type QueryFilters,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type { CaptureIndex, DayRange, GroupQuery } from '@/lib/captures/captureIndex';
import { getGroupKey, type CaptureKey, type GroupKey } from '@/lib/captures/captureKey';
import type { CaptureChange } from '@/lib/captures/captureRepository';
import type { CaptureEntry } from '@/lib/captures/readGroup';
import { listKeysInScope, type ExportScope } from '@/lib/export/exportController';

import { useRuntime } from './useRuntime';

const INDEX_QUERY = 'captureIndex';
const GROUP_QUERY = 'captureGroup';

function createAffectedQueryFilter({ type, keys }: CaptureChange): QueryFilters {
  const groupKeys = new Set<unknown>(keys.map(getGroupKey));
  return {
    predicate: ({ queryKey: [queryName, groupKey] }) =>
      (queryName === INDEX_QUERY && type !== 'updated') || (queryName === GROUP_QUERY && groupKeys.has(groupKey)),
  };
}

/** Refetches the queries of this file when storage changes. Call it once, at the root. */
export function useCaptureQuerySync(): void {
  const { captures } = useRuntime();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      captures.addChangeListener(async (change) => {
        const filter = createAffectedQueryFilter(change);
        // Invalidation alone would reuse a first fetch that is in flight, and keep its outdated result.
        await queryClient.cancelQueries(filter);
        await queryClient.invalidateQueries(filter);
      }),
    [captures, queryClient],
  );
}

function useIndexQuery<Result>(
  parameters: unknown[],
  selectResult: (index: CaptureIndex) => Result,
): UseQueryResult<Result> {
  const { captures } = useRuntime();
  return useQuery({
    queryKey: [INDEX_QUERY, ...parameters],
    queryFn: async () => selectResult(await captures.loadIndex()),
    placeholderData: keepPreviousData,
  });
}

export function useGroupKeys(query: GroupQuery): UseQueryResult<GroupKey[]> {
  return useIndexQuery(['groups', query], (index) => index.listGroupKeys(query));
}

export function useKeysInScope(scope: ExportScope): UseQueryResult<CaptureKey[]> {
  return useIndexQuery(['scope', scope], (index) => listKeysInScope(index, scope));
}

export function useFullDayRange(): UseQueryResult<DayRange | null> {
  return useIndexQuery(['fullRange'], (index) => index.getFullRange());
}

export function useCaptureGroup(groupKey: GroupKey | undefined): UseQueryResult<CaptureEntry[]> {
  const { captures } = useRuntime();
  return useQuery({
    queryKey: [GROUP_QUERY, groupKey],
    queryFn: groupKey === undefined ? skipToken : () => captures.readGroup(groupKey),
  });
}
