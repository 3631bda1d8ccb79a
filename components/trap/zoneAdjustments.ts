import type { IconName } from '@/components/ui/Icon';
import type { ZoneAdjustment } from '@/lib/trap/editZone';

/** The alternatives to dragging, offered as buttons and as accessibility actions. */
export const ZONE_ADJUSTMENTS: { label: string; icon: IconName; adjustment: ZoneAdjustment }[] = [
  { label: 'Move zone left', icon: 'arrow-back', adjustment: { right: -1 } },
  { label: 'Move zone up', icon: 'arrow-up', adjustment: { down: -1 } },
  { label: 'Move zone down', icon: 'arrow-down', adjustment: { down: 1 } },
  { label: 'Move zone right', icon: 'arrow-forward', adjustment: { right: 1 } },
  { label: 'Make zone smaller', icon: 'contract', adjustment: { growth: -1 } },
  { label: 'Make zone larger', icon: 'expand', adjustment: { growth: 1 } },
];
