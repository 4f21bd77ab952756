import { Alert } from '@mui/material';
import type { ReactElement } from 'react';
import { useParams } from 'react-router-dom';
import Page from '../components/Page';
import RecordQueryView from '../components/RecordQueryView';
import Section from '../components/Section';
import { formatDateTime } from '../format';
import FreezeButton from '../restrictions/FreezeButton';
import UnfreezeButton from '../restrictions/UnfreezeButton';
import CorrectDetailsButton from './CorrectDetailsButton';
import DeletionAlert from './DeletionAlert';
import ErasedHolderPage from './ErasedHolderPage';
import HolderTabPanel from './HolderTabPanel';
import KycBadge from './KycBadge';
import ProfileDetails from './ProfileDetails';
import { useHolder } from './useHolder';
import WalletTable from './WalletTable';

export default function HolderPage(): ReactElement {
  const { id = '' } = useParams();

  return (
    <RecordQueryView query={useHolder(id)}>
      {holder =>
        holder.erasedAt ? (
          <ErasedHolderPage holder={holder} erasedAt={holder.erasedAt} />
        ) : (
          <Page
            title={holder.fullName}
            backLink={{ to: '/holders', label: 'Holders' }}
            actions={
              <>
                <CorrectDetailsButton profile={holder} />
                {holder.wallets.every(wallet => wallet.status === 'frozen') ? (
                  <UnfreezeButton profileId={holder.id} />
                ) : (
                  <FreezeButton profileId={holder.id} />
                )}
              </>
            }
          >
            {holder.lockedAt && (
              <Alert severity="error">
                Locked since {formatDateTime(holder.lockedAt)}. No money can
                leave this account.
              </Alert>
            )}
            <DeletionAlert holder={holder} />
            <Section
              title="Profile"
              actions={<KycBadge status={holder.kycStatus} />}
            >
              <ProfileDetails profile={holder} />
            </Section>
            <WalletTable wallets={holder.wallets} showActions />
            <HolderTabPanel profileId={holder.id} />
          </Page>
        )
      }
    </RecordQueryView>
  );
}
