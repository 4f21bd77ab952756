import { Box, Stack } from '@mui/material';
import type { Wallet } from '@orilla/contract/wallets';
import type { ReactElement } from 'react';
import Amount from '../components/Amount';
import Section from '../components/Section';
import StatusBadge from '../components/StatusBadge';

interface WalletBalancesProps {
  wallets: Wallet[];
  linkedWalletId: string | null;
}

export default function WalletBalances({
  wallets,
  linkedWalletId,
}: WalletBalancesProps): ReactElement {
  return (
    <Section title="Wallets">
      <Stack role="list" spacing={1} typography="body2">
        {wallets.map(({ id, currency, status, balance }) => (
          <Stack
            key={id}
            role="listitem"
            direction="row"
            gap={1}
            alignItems="center"
            flexWrap="wrap"
          >
            <strong>{currency}</strong>
            {id === linkedWalletId && (
              <StatusBadge status="linked" tone="info" />
            )}
            {status !== 'active' && <StatusBadge status={status} />}
            <Box ml="auto">
              <Amount amount={balance} currency={currency} />
            </Box>
          </Stack>
        ))}
      </Stack>
    </Section>
  );
}
