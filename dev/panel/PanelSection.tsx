import type { ReactNode } from 'react';

type PanelSectionProps = { title: string; children: ReactNode };

export default function PanelSection({ title, children }: PanelSectionProps): ReactNode {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}
