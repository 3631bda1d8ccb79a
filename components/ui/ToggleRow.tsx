import type { ReactNode } from 'react';

import RowContent, { type RowContentProps } from './RowContent';
import Toggle from './Toggle';
import Touchable from './Touchable';

type ToggleRowProps = Omit<RowContentProps, 'children'> & { isOn: boolean; onChange: (isOn: boolean) => void };

export default function ToggleRow({ isOn, onChange, ...contentProps }: ToggleRowProps): ReactNode {
  return (
    <Touchable role="switch" aria-label={contentProps.title} aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <RowContent {...contentProps}>
        <Toggle isOn={isOn} />
      </RowContent>
    </Touchable>
  );
}
