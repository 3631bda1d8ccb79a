import type { ReactNode } from 'react';

import { AppearanceContext } from '@/components/ui/appearance';
import EmptyState from '@/components/ui/EmptyState';

export default function StartFailureScreen(): ReactNode {
  return (
    <AppearanceContext value="dark">
      <EmptyState
        icon="alert-circle-outline"
        title="Eyering could not start"
        message="Close it and open it again. Your captures are safe."
      />
    </AppearanceContext>
  );
}
