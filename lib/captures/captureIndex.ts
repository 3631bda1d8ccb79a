import { getGroupKey, getKeyDay, getTrapTag, type CaptureKey, type GroupKey } from './captureKey';

/** Inclusive local days, as `YYYY-MM-DD`. */
export type DayRange = { from: string; to: string };

export type GroupQuery = { limit: number; trapSessionId?: string };

/** The keys of all captures, in memory. No query reads a record. */
export type CaptureIndex = {
  addKey: (key: CaptureKey) => void;
  removeKeys: (keys: CaptureKey[]) => void;
  /** Newest first. */
  listGroupKeys: (query: GroupQuery) => GroupKey[];
  /** Oldest first. */
  listKeysInGroup: (groupKey: GroupKey) => CaptureKey[];
  /** Oldest first. */
  listKeysInRange: (range: DayRange) => CaptureKey[];
  /** The smallest range that contains every capture, or `null` when there is none. */
  getFullRange: () => DayRange | null;
};

/** Binary search for the index of the first key that is not less than `value`. */
function findLowerBound(sortedKeys: CaptureKey[], value: string): number {
  let low = 0;
  let high = sortedKeys.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (sortedKeys[middle] < value) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function createCaptureIndex(initialKeys: CaptureKey[]): CaptureIndex {
  let sortedKeys = [...initialKeys].sort();

  return {
    addKey(key) {
      const index = findLowerBound(sortedKeys, key);
      if (sortedKeys[index] !== key) sortedKeys.splice(index, 0, key);
    },
    removeKeys(keys) {
      const removedKeys = new Set(keys);
      sortedKeys = sortedKeys.filter((key) => !removedKeys.has(key));
    },
    listGroupKeys({ limit, trapSessionId }) {
      const requiredTag = trapSessionId === undefined ? '' : getTrapTag(trapSessionId);
      const groupKeys = new Set<GroupKey>();
      for (let index = sortedKeys.length - 1; index >= 0 && groupKeys.size < limit; index--) {
        if (sortedKeys[index].includes(requiredTag)) groupKeys.add(getGroupKey(sortedKeys[index]));
      }
      return [...groupKeys];
    },
    listKeysInGroup(groupKey) {
      const start = findLowerBound(sortedKeys, groupKey);
      let end = start;
      while (end < sortedKeys.length && getGroupKey(sortedKeys[end]) === groupKey) end++;
      return sortedKeys.slice(start, end);
    },
    listKeysInRange({ from, to }) {
      return sortedKeys.filter((key) => getKeyDay(key) >= from && getKeyDay(key) <= to);
    },
    getFullRange() {
      // After a change of time zone, the oldest key need not have the earliest local day.
      const days = [...new Set(sortedKeys.map(getKeyDay))].sort();
      return days.length === 0 ? null : { from: days[0], to: days[days.length - 1] };
    },
  };
}
