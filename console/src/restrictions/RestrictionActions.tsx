import {
  restrictionRoutes,
  type MaintenanceChange,
  type Restriction,
} from '@orilla/contract/staff/restrictions';
import type { ReactElement } from 'react';
import { sendRequest } from '../api/sendRequest';
import ActionButton from '../components/ActionButton';
import RowActions from '../components/RowActions';
import ExpectedEndInput from './ExpectedEndInput';
import MessageInputs from './MessageInputs';
import UnfreezeButton from './UnfreezeButton';

interface RestrictionActionsProps {
  restriction: Restriction;
}

export default function RestrictionActions({
  restriction,
}: RestrictionActionsProps): ReactElement {
  const {
    id,
    profileId,
    currency,
    status,
    message,
    expectedEndAt,
    isScheduled,
  } = restriction;
  const params = { id };

  if (profileId && status === 'frozen') {
    return <UnfreezeButton profileId={profileId} currency={currency} />;
  }
  return (
    <RowActions>
      <ActionButton<MaintenanceChange>
        label="Edit"
        title={`Edit ${currency} maintenance`}
        confirmLabel="Save"
        successMessage="Maintenance updated"
        defaultValues={{ message, expectedEndAt }}
        onSubmit={body =>
          sendRequest(restrictionRoutes.updateMaintenance, { params, body })
        }
      >
        <MessageInputs />
        <ExpectedEndInput />
      </ActionButton>
      <ActionButton
        label="End"
        title={`End ${currency} maintenance?`}
        description={
          isScheduled
            ? 'It hasn’t started, so holders will never see it.'
            : 'Money can move again, and queued deposits are credited.'
        }
        confirmLabel="End maintenance"
        successMessage="Maintenance ended"
        onSubmit={() =>
          sendRequest(restrictionRoutes.endMaintenance, { params })
        }
      />
    </RowActions>
  );
}
