import type { Notice } from '@/lib/notices/notifier';
import type { ClipResolution } from '@/lib/services/cameraSession';

import type { ThermalStatus } from './thermalStatus';

function describeReduction(status: ThermalStatus, clipResolution: ClipResolution): string {
  const limits: string[] = [];
  if (clipResolution === '4K') limits.push('1080p');
  if (status.isPrerollReduced) limits.push(`${status.prerollSeconds} s before the press`);
  if (limits.length === 0) return 'Your phone is getting hot. Shade it if you can.';
  return `Your phone is getting hot. Using ${limits.join(' and ')} until it cools.`;
}

/** Returns the toast for a change from `previous` to `current`, or `null` when the change needs none. */
export function describeThermalChange(
  previous: ThermalStatus,
  current: ThermalStatus,
  clipResolution: ClipResolution,
): Notice | null {
  if (current.thermalState === previous.thermalState) return null;
  // The Camera screen shows a banner for as long as the state is critical.
  if (current.thermalState === 'critical') return null;
  if (previous.isQualityReduced && !current.isQualityReduced) {
    return { tone: 'success', message: 'Your phone has cooled.' };
  }
  if (previous.thermalState === 'critical') {
    return { tone: 'info', message: 'Your phone is cooling. You can shoot again.' };
  }
  if (current.thermalState === 'serious') {
    return { tone: 'thermal', message: describeReduction(current, clipResolution) };
  }
  return null;
}
