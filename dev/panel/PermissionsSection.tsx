import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { SimulatedPhone } from '@/dev/simulatedPhone';
import { PERMISSION_NAMES } from '@/lib/services/permissions';

import PanelSection from './PanelSection';
import PanelSelect from './PanelSelect';

type PermissionsSectionProps = { phone: SimulatedPhone };

export default function PermissionsSection({ phone }: PermissionsSectionProps): ReactNode {
  const statuses = useStore(phone.permissions.store);
  return (
    <PanelSection title="System settings: permissions">
      {PERMISSION_NAMES.map((name) => (
        <PanelSelect
          key={name}
          label={name}
          options={['undetermined', 'granted', 'denied'] as const}
          value={statuses[name]}
          onChange={(status) => phone.changePermissions({ [name]: status })}
        />
      ))}
    </PanelSection>
  );
}
