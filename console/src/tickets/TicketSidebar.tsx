import { Alert, Stack } from '@mui/material';
import type { TicketFields } from '@orilla/contract/tickets';
import type { ReactElement } from 'react';
import Detail from '../components/Detail';
import HolderLink from '../components/HolderLink';
import QueryView from '../components/QueryView';
import Section from '../components/Section';
import KycBadge from '../holders/KycBadge';
import ProfileDetails from '../holders/ProfileDetails';
import { useHolder } from '../holders/useHolder';
import LinkedTransaction from './LinkedTransaction';
import WalletBalances from './WalletBalances';

interface TicketSidebarProps {
  ticket: TicketFields;
}

export default function TicketSidebar({
  ticket,
}: TicketSidebarProps): ReactElement {
  const holderQuery = useHolder(ticket.profileId);

  return (
    <Stack spacing={2}>
      {ticket.linkedTransactionId && (
        <LinkedTransaction id={ticket.linkedTransactionId} />
      )}
      <QueryView query={holderQuery}>
        {holder => (
          <>
            {holder.lockedAt && (
              <Alert severity="error">This account is locked.</Alert>
            )}
            <WalletBalances
              wallets={holder.wallets}
              linkedWalletId={ticket.linkedWalletId}
            />
            <Section
              title="Holder"
              actions={<KycBadge status={holder.kycStatus} />}
            >
              <Detail label="Name">
                <HolderLink profileId={holder.id} name={holder.fullName} />
              </Detail>
              <Detail label="Device">{ticket.deviceModel}</Detail>
              <ProfileDetails profile={holder} />
            </Section>
          </>
        )}
      </QueryView>
    </Stack>
  );
}
