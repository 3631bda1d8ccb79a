function readRecords(values, keyPrefix) {
  const keys = [...values.keys()].filter((key) => key.startsWith(keyPrefix));
  return keys.map((key) => ({ key, data: JSON.parse(values.get(key)).data }));
}

/** Oldest first. */
export function getStoredCaptures({ keyValueStore }) {
  const records = readRecords(keyValueStore.values, 'capture:');
  return records.sort((first, second) => (first.key < second.key ? -1 : 1)).map(({ data }) => data);
}

/** In the order of their first write. */
export function getStoredSessions({ keyValueStore }) {
  return readRecords(keyValueStore.values, 'trapSession:').map(({ data }) => data);
}
