import { Button } from '@mui/material';
import { buildPath } from '@orilla/contract/route';
import {
  bankFileRoutes,
  type BankFile,
} from '@orilla/contract/staff/bankFiles';
import type { ReactElement } from 'react';
import { sendRequest } from '../api/sendRequest';
import ActionButton from '../components/ActionButton';

interface BankFileActionsProps {
  file: BankFile;
}

export default function BankFileActions({
  file: { id, name, isDownloadable, needsReview },
}: BankFileActionsProps): ReactElement {
  return (
    <>
      {isDownloadable && (
        <Button
          variant="outlined"
          href={buildPath(bankFileRoutes.downloadFile, { id })}
          download={name}
        >
          Download
        </Button>
      )}
      {needsReview && (
        <ActionButton
          variant="primary"
          label="Mark as reviewed"
          title="Has this been dealt with?"
          description="The file leaves the front page. No money moves."
          successMessage="Marked as reviewed"
          onSubmit={() =>
            sendRequest(bankFileRoutes.markReviewed, { params: { id } })
          }
        />
      )}
    </>
  );
}
