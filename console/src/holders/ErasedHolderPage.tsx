import { Alert, Button } from '@mui/material';
import { buildPath } from '@orilla/contract/route';
import { holderRoutes, type Holder } from '@orilla/contract/staff/holders';
import type { ReactElement } from 'react';
import { useGetIdentity } from 'react-admin';
import { ERASED_HOLDER_NAME } from '../components/HolderLink';
import Page from '../components/Page';
import { formatDateTime } from '../format';
import HolderTabPanel from './HolderTabPanel';

interface ErasedHolderPageProps {
  holder: Holder;
  erasedAt: string;
}

export default function ErasedHolderPage({
  holder: { id, sealedUntil },
  erasedAt,
}: ErasedHolderPageProps): ReactElement {
  const isAdmin = useGetIdentity().identity?.role === 'admin';

  return (
    <Page
      title={ERASED_HOLDER_NAME}
      subtitle={`Holder id ${id}`}
      backLink={{ to: '/holders', label: 'Holders' }}
      actions={
        isAdmin &&
        sealedUntil && (
          <Button
            variant="outlined"
            href={buildPath(holderRoutes.downloadSealedRecord, { id })}
            download
          >
            Download the sealed record
          </Button>
        )
      }
    >
      <Alert severity="info">
        Personal data was erased on {formatDateTime(erasedAt)}.{' '}
        {sealedUntil
          ? `The identity record is sealed until ${formatDateTime(sealedUntil)}. Only an admin can download it, and each download is logged.`
          : 'No identity record is kept.'}
      </Alert>
      <HolderTabPanel profileId={id} />
    </Page>
  );
}
