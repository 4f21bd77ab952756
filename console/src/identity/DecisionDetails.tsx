import type { StaffKycCheck } from '@orilla/contract/staff/kyc';
import type { ReactElement } from 'react';
import ColumnGrid from '../components/ColumnGrid';
import Detail from '../components/Detail';
import StatusBadge from '../components/StatusBadge';
import Timestamp from '../components/Timestamp';
import { REJECT_REASON_LABELS } from './rejectReasonLabels';

interface DecisionDetailsProps {
  check: StaffKycCheck;
}

export default function DecisionDetails({
  check: { status, rejectReason, reviewerName, reviewedAt },
}: DecisionDetailsProps): ReactElement {
  return (
    <ColumnGrid>
      <Detail label="Result">
        <StatusBadge status={status} />
      </Detail>
      <Detail label="Reason">
        {rejectReason && REJECT_REASON_LABELS[rejectReason]}
      </Detail>
      <Detail label="Decided by">{reviewerName}</Detail>
      <Detail label="Decided on">
        <Timestamp value={reviewedAt} />
      </Detail>
    </ColumnGrid>
  );
}
