import type { ReactElement } from 'react';
import { SAMPLE_AGENT } from '../../../samples/sampleStaff';
import OpenConsoleButton from './OpenConsoleButton';

interface PendingCheckNoticeProps {
  checkId: string;
  consoleUrl: string;
}

export default function PendingCheckNotice({
  checkId,
  consoleUrl,
}: PendingCheckNoticeProps): ReactElement {
  return (
    <div className="notice warning row">
      <p className="grow">
        This holder’s identity check waits for an agent. Here, that’s you.
      </p>
      <OpenConsoleButton
        staffEmail={SAMPLE_AGENT.email}
        url={`${consoleUrl}#/identity/${checkId}/show`}
      >
        Review it
      </OpenConsoleButton>
    </div>
  );
}
