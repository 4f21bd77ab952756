import { getCountryName } from '@orilla/contract/countryNames';
import { formatPhone } from '@orilla/contract/phone';
import type { HolderMatch } from '@orilla/contract/staff/holders';
import type { ReactElement } from 'react';
import { DataTable, TextInput } from 'react-admin';
import HolderLink from '../components/HolderLink';
import PagedTable from '../components/PagedTable';
import Page from '../components/Page';
import RecordLink from '../components/RecordLink';
import KycBadge from './KycBadge';

const Column = DataTable.Col<HolderMatch>;

export default function HolderSearchPage(): ReactElement {
  return (
    <Page
      title="Holders"
      subtitle="Search by name, e-mail, phone, id or transaction reference."
    >
      <PagedTable
        filterInputs={
          <TextInput
            source="q"
            type="search"
            label="Search holders"
            size="medium"
            autoComplete="off"
            helperText={false}
            autoFocus
          />
        }
        emptyMessage="No holder matches. Try the start of a name, or the last digits of a phone."
      >
        <Column
          label="Name"
          render={({ id, fullName, transactionId }) => (
            <>
              <HolderLink profileId={id} name={fullName} />
              {transactionId && (
                <div>
                  <RecordLink
                    resource="transactions"
                    id={transactionId}
                    label="Open the matching transaction"
                  />
                </div>
              )}
            </>
          )}
        />
        <Column label="E-mail" render={holder => holder.email} />
        <Column
          label="Phone"
          render={holder => formatPhone(holder.phone)}
          sx={{ whiteSpace: 'nowrap' }}
        />
        <Column
          label="Lives in"
          render={holder => getCountryName(holder.residenceCountry, 'en')}
        />
        <Column
          label="Identity"
          render={holder => <KycBadge status={holder.kycStatus} />}
        />
      </PagedTable>
    </Page>
  );
}
