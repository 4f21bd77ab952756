import { Alert, Typography } from '@mui/material';
import {
  holderRoutes,
  type HolderReceipt,
} from '@orilla/contract/staff/holders';
import type { ReactElement, ReactNode } from 'react';
import { useParams } from 'react-router-dom';
import { useRouteQuery } from '../api/useRouteQuery';
import Amount from '../components/Amount';
import ColumnGrid from '../components/ColumnGrid';
import Detail from '../components/Detail';
import { ERASED_HOLDER_NAME } from '../components/HolderLink';
import Page from '../components/Page';
import RecordQueryView from '../components/RecordQueryView';
import Section from '../components/Section';
import { formatEnumValue } from '../format';
import { formatTransactionType } from './formatTransactionType';
import { RECEIPT_SECTIONS } from './receiptSections';
import TransactionStatusBadge from './TransactionStatusBadge';

function renderSections(receipt: HolderReceipt): ReactNode {
  return Object.entries(RECEIPT_SECTIONS).map(([title, getDetails]) => {
    const details = getDetails(receipt);
    return (
      details && (
        <Section key={title} title={title}>
          <ColumnGrid>
            {Object.entries(details).map(([label, value]) => (
              <Detail key={label} label={label}>
                {value}
              </Detail>
            ))}
          </ColumnGrid>
        </Section>
      )
    );
  });
}

export default function ReceiptPage(): ReactElement {
  const { id = '' } = useParams();
  const query = useRouteQuery(holderRoutes.getReceipt, { params: { id } });

  return (
    <RecordQueryView query={query}>
      {receipt => (
        <Page
          title={`Transaction ${receipt.reference}`}
          backLink={{
            to: `/holders/${receipt.profileId}/show`,
            label: receipt.holderName || ERASED_HOLDER_NAME,
          }}
        >
          <Section
            title={formatTransactionType(receipt.type)}
            actions={<TransactionStatusBadge transaction={receipt} />}
          >
            <Typography variant="h4" component="p">
              <Amount
                amount={receipt.amount}
                currency={receipt.currency}
                precision="full"
                showSign
              />
            </Typography>
            {receipt.failureReason && (
              <Alert severity="error">
                {formatEnumValue(receipt.failureReason)}
              </Alert>
            )}
            <ColumnGrid minColumnWidth={300}>
              <Detail label="Counterparty">{receipt.counterparty}</Detail>
              <Detail label="External reference">{receipt.externalRef}</Detail>
              <Detail label="Transaction id">{receipt.id}</Detail>
            </ColumnGrid>
          </Section>
          {renderSections(receipt)}
        </Page>
      )}
    </RecordQueryView>
  );
}
