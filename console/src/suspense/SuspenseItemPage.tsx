import { Alert, Typography } from '@mui/material';
import { suspenseRoutes } from '@orilla/contract/staff/suspense';
import type { ReactElement } from 'react';
import { useParams } from 'react-router-dom';
import { useRouteQuery } from '../api/useRouteQuery';
import AwaitingApprovalAlert from '../approvals/AwaitingApprovalAlert';
import Amount from '../components/Amount';
import ColumnGrid from '../components/ColumnGrid';
import Detail from '../components/Detail';
import HolderLink from '../components/HolderLink';
import Page from '../components/Page';
import RecordQueryView from '../components/RecordQueryView';
import Section from '../components/Section';
import Timestamp from '../components/Timestamp';
import { formatRailName } from '../reconciliation/formatRailName';
import { REASONS } from './reasons';
import ResolutionButtons from './ResolutionButtons';
import SuspenseStatusBadge from './SuspenseStatusBadge';

export default function SuspenseItemPage(): ReactElement {
  const { id = '' } = useParams();
  const query = useRouteQuery(suspenseRoutes.getItem, { params: { id } });

  return (
    <RecordQueryView query={query}>
      {item => (
        <Page
          title={`Unmatched payment ${item.reference}`}
          backLink={{ to: '/suspense', label: 'Unmatched money' }}
        >
          <Section
            title={REASONS[item.reason].label}
            actions={<SuspenseStatusBadge item={item} />}
          >
            <Typography variant="h4" component="p">
              <Amount
                amount={item.amount}
                currency={item.currency}
                precision="full"
                showSign
              />
            </Typography>
            <ColumnGrid minColumnWidth={300}>
              <Detail label="Counterparty">{item.counterparty}</Detail>
              <Detail label="Sender’s account">{item.senderAccount}</Detail>
              <Detail label="Description">{item.description}</Detail>
              <Detail label="Rail">{formatRailName(item.rail)}</Detail>
              <Detail label="External reference">{item.externalRef}</Detail>
              <Detail label="Reported">
                <Timestamp value={item.createdAt} />
              </Detail>
              <Detail label="Resolved">
                {item.resolvedAt && <Timestamp value={item.resolvedAt} />}
              </Detail>
              <Detail label="Assigned to">
                {item.profileId && (
                  <HolderLink
                    profileId={item.profileId}
                    name={item.holderName}
                  />
                )}
              </Detail>
            </ColumnGrid>
          </Section>
          {item.status === 'held' && (
            <Section title="What to do">
              {item.hasFailedReturn && (
                <Alert severity="warning">
                  An earlier return to the sender failed.
                </Alert>
              )}
              <Typography color="textSecondary">
                {REASONS[item.reason].advice}
              </Typography>
              {item.isAwaitingApproval ? (
                <AwaitingApprovalAlert />
              ) : (
                <ResolutionButtons item={item} />
              )}
            </Section>
          )}
        </Page>
      )}
    </RecordQueryView>
  );
}
