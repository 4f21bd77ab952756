import type { ReactElement } from 'react';
import { SAMPLE_STAFF } from '../../../samples/sampleStaff';
import Panel from '../components/Panel';
import StaffRow from '../components/StaffRow';

interface ConsolePanelProps {
  consoleUrl: string;
}

export default function ConsolePanel({
  consoleUrl,
}: ConsolePanelProps): ReactElement {
  return (
    <Panel title="Operations console" icon="monitor-dashboard" initiallyOpen>
      <p className="muted">
        Review identities and answer tickets as sample staff, or{' '}
        <a href={`${consoleUrl}#/login`} target="_blank">
          sign in with both codes
        </a>
        .
      </p>
      <ul className="rows">
        {SAMPLE_STAFF.map(({ email }) => (
          <StaffRow key={email} email={email} consoleUrl={consoleUrl} />
        ))}
      </ul>
    </Panel>
  );
}
