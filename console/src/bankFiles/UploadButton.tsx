import {
  bankFileRoutes,
  MAX_BANK_FILE_BYTES,
  MAX_BANK_FILE_MEGABYTES,
} from '@orilla/contract/staff/bankFiles';
import type { ReactElement } from 'react';
import { FileInput, TextField } from 'react-admin';
import { useNavigate } from 'react-router-dom';
import { sendRequest } from '../api/sendRequest';
import RequestApprovalButton from '../approvals/RequestApprovalButton';

interface ChosenFile {
  rawFile: File;
}

function validateFile(value: ChosenFile | null): string | undefined {
  if (!value) {
    return 'Choose a file';
  }
  return value.rawFile.size > MAX_BANK_FILE_BYTES
    ? `The file is larger than ${MAX_BANK_FILE_MEGABYTES} MB`
    : undefined;
}

export default function UploadButton(): ReactElement {
  const navigate = useNavigate();

  async function uploadFile({ rawFile }: ChosenFile): Promise<void> {
    const { id } = await sendRequest(
      bankFileRoutes.uploadFile,
      { query: { name: rawFile.name } },
      {
        body: rawFile,
        headers: new Headers({ 'content-type': 'application/xml' }),
      },
    );
    navigate(`/bank-files/${id}/show`);
  }

  return (
    <RequestApprovalButton<{ file: ChosenFile }>
      variant="primary"
      label="Upload a file"
      title="Upload a bank file"
      description="A camt.053 statement, camt.054 notification or pain.002 status report, as the bank sent it. Payments that are already booked are not booked again."
      onSubmit={({ file }) => uploadFile(file)}
    >
      <FileInput
        source="file"
        label={false}
        placeholder={<p>Drop an XML file here, or click to choose one</p>}
        inputProps={{ 'aria-label': 'Bank file' }}
        validate={validateFile}
        sx={{
          '& .RaFileInput-dropZone': {
            border: '1px dashed',
            borderColor: 'text.secondary',
          },
        }}
      >
        <TextField source="rawFile.name" />
      </FileInput>
    </RequestApprovalButton>
  );
}
