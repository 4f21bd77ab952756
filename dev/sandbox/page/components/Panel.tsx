import type { ReactElement, ReactNode } from 'react';
import Icon, { type IconName } from './Icon';

interface PanelProps {
  title: string;
  icon: IconName;
  initiallyOpen?: boolean;
  children: ReactNode;
}

export default function Panel({
  title,
  icon,
  initiallyOpen,
  children,
}: PanelProps): ReactElement {
  return (
    <details className="panel" open={initiallyOpen} aria-label={title}>
      <summary>
        <Icon name={icon} />
        <h2 className="grow">{title}</h2>
        <Icon name="chevron-down" />
      </summary>
      <div className="stack">{children}</div>
    </details>
  );
}
