import { Typography } from '@mui/material';
import { stuckPaymentRoutes } from '@orilla/contract/staff/stuckPayments';
import type { ReactElement } from 'react';
import { useParams } from 'react-router-dom';
import { useRouteQuery } from '../api/useRouteQuery';
import Amount from '../components/Amount';
import ColumnGrid from '../components/ColumnGrid';
import Detail from '../components/Detail';
import HolderLink from '../components/HolderLink';
import Page from '../components/Page';
import RecordQueryView from '../components/RecordQueryView';
import RecordLink from '../components/RecordLink';
import Section from '../components/Section';
import Timestamp from '../components/Timestamp';
import { formatRailName } from '../reconciliation/formatRailName';
import { formatTransactionType } from '../transactions/formatTransactionType';
import FlagBadge from './FlagBadge';
import PaymentHistory from './PaymentHistory';
import SettlementSection from './SettlementSection';

const POLL_INTERVAL_MS = 3000;

export default function StuckPaymentPage(): ReactElement {
  const { id = '' } = useParams();
  const query = useRouteQuery(
    stuckPaymentRoutes.getPayment,
    { params: { id } },
    { refetchInterval: POLL_INTERVAL_MS },
  );

  return (
    <RecordQueryView query={query}>
      {payment => (
        <Page
          title={`Payment ${payment.reference}`}
          backLink={{ to: '/stuck-payments', label: 'Stuck payments' }}
        >
          <Section
            title={formatTransactionType(payment.type)}
            actions={<FlagBadge payment={payment} />}
          >
            <Typography variant="h4" component="p">
              <Amount amount={payment.amount} currency={payment.currency} />
            </Typography>
            <ColumnGrid>
              <Detail label="Holder">
                <HolderLink
                  profileId={payment.profileId}
                  name={payment.holderName}
                />
              </Detail>
              <Detail label="Payee">{payment.counterparty}</Detail>
              <Detail label="Rail">{formatRailName(payment.rail)}</Detail>
              <Detail label="Receipt">
                <RecordLink
                  resource="transactions"
                  id={id}
                  label={payment.reference}
                />
              </Detail>
              <Detail label="Created">
                <Timestamp value={payment.createdAt} />
              </Detail>
              <Detail label="Expected by">
                <Timestamp value={payment.expectedAt} />
              </Detail>
              <Detail label="Attempts">{payment.attemptCount}</Detail>
              <Detail label="Id at the rail">{id}</Detail>
            </ColumnGrid>
          </Section>
          {payment.flag && <SettlementSection payment={payment} />}
          <PaymentHistory events={payment.events} />
        </Page>
      )}
    </RecordQueryView>
  );
}
