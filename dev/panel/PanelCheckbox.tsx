import type { ReactNode } from 'react';

type PanelCheckboxProps = { label: string; isChecked: boolean; onChange: (isChecked: boolean) => void };

export default function PanelCheckbox({ label, isChecked, onChange }: PanelCheckboxProps): ReactNode {
  return (
    <label>
      {label}
      <input type="checkbox" checked={isChecked} onChange={(event) => onChange(event.target.checked)} />
    </label>
  );
}
