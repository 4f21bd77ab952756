import { Stack, Typography } from '@mui/material';
import { groupAccountRef } from '@orilla/contract/accounts/format';
import { staffKycRoutes } from '@orilla/contract/staff/kyc';
import type { ReactElement } from 'react';
import { useRouteQuery } from '../api/useRouteQuery';
import ColumnGrid from '../components/ColumnGrid';
import Detail from '../components/Detail';
import QueryView from '../components/QueryView';
import Section from '../components/Section';
import StatusBadge from '../components/StatusBadge';
import { formatDateTime } from '../format';
import CheckTable from './CheckTable';

interface HolderIdentityTabProps {
  profileId: string;
}

export default function HolderIdentityTab({
  profileId,
}: HolderIdentityTabProps): ReactElement {
  const ibanQuery = useRouteQuery(staffKycRoutes.getHolderIban, {
    params: { id: profileId },
  });

  return (
    <Stack spacing={2}>
      <CheckTable resource="identity" filter={{ profileId }} />
      <Section title="IBAN">
        <QueryView query={ibanQuery}>
          {({ iban: account }) =>
            account ? (
              <ColumnGrid>
                <Detail label="Status">
                  <StatusBadge status={account.status} />
                </Detail>
                <Detail label="Number">
                  {account.iban &&
                    groupAccountRef({ kind: 'iban', accountRef: account.iban })}
                </Detail>
                <Detail label="BIC">{account.bic}</Detail>
                <Detail label="Requested">
                  {formatDateTime(account.createdAt)}
                </Detail>
              </ColumnGrid>
            ) : (
              <Typography color="textSecondary">Not requested.</Typography>
            )
          }
        </QueryView>
      </Section>
    </Stack>
  );
}
