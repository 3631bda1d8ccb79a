import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import Group from '@/components/ui/Group';
import { useRuntime } from '@/hooks/useRuntime';
import { useSettings } from '@/hooks/useSettings';
import { PERMISSION_NAMES } from '@/lib/services/permissions';
import { PRECISION_OFF } from '@/lib/settings/settings';

import PermissionRow from './PermissionRow';

/** Offers each permission that was skipped or denied and that the current settings would use. */
export default function MissingAccessGroup(): ReactNode {
  const statuses = useStore(useRuntime().permissions.store);
  const usesLocation = useSettings((settings) => settings.precisionM !== PRECISION_OFF);
  const missingNames = PERMISSION_NAMES.filter(
    (name) => statuses[name] !== 'granted' && (name !== 'location' || usesLocation),
  );
  if (missingNames.length === 0) return null;

  return (
    <Group title="Not allowed yet">
      {missingNames.map((name) => (
        <PermissionRow key={name} name={name} />
      ))}
    </Group>
  );
}
