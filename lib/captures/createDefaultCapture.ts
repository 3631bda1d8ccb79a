import { formatLocalTimestamp } from '@/lib/format/timestamp';
import { NO_LOCATION } from '@/lib/location/requestLocation';

import type { Capture } from './capture';
import { getKeyEpochMs, hasTrapTag, type CaptureKey } from './captureKey';

/** A record that holds only what `key` states. */
export function createDefaultCapture(key: CaptureKey, id: string): Capture {
  return {
    id,
    createdAt: formatLocalTimestamp(getKeyEpochMs(key)),
    kind: key.endsWith('.jpg') ? 'photo' : 'clip',
    source: hasTrapTag(key) ? 'trap' : 'manual',
    mediaPath: key,
    originalPath: null,
    correctionState: 'off',
    width: 0,
    height: 0,
    durationMs: null,
    prerollSeconds: 0,
    pressOffsetMs: null,
    burstId: null,
    trapSessionId: null,
    detectionUsed: false,
    focusMode: null,
    iso: null,
    shutterS: null,
    lens: null,
    zoom: null,
    thermalReduced: false,
    savedToLibrary: false,
    note: '',
    ...NO_LOCATION,
    updatedAt: formatLocalTimestamp(Date.now()),
  };
}
