import { Alert, Box, Button, Stack } from '@mui/material';
import { getCountryName } from '@orilla/contract/countryNames';
import {
  staffKycRoutes,
  type KycDecision,
  type StaffKycCheck,
} from '@orilla/contract/staff/kyc';
import type { ReactElement } from 'react';
import { useGetIdentity } from 'react-admin';
import { sendRequest } from '../api/sendRequest';
import { useAction } from '../api/useAction';
import ErrorAlert from '../components/ErrorAlert';
import HolderLink from '../components/HolderLink';
import ImageViewer from '../components/ImageViewer';
import Page from '../components/Page';
import QueryView from '../components/QueryView';
import Section from '../components/Section';
import { formatDateTime } from '../format';
import ProfileDetails from '../holders/ProfileDetails';
import { useHolder } from '../holders/useHolder';
import DecisionDetails from './DecisionDetails';
import DecisionForm from './DecisionForm';
import { useOpenNextCheck } from './useOpenNextCheck';

interface CheckReviewProps {
  check: StaffKycCheck;
}

export default function CheckReview({ check }: CheckReviewProps): ReactElement {
  const { identity: staffMember } = useGetIdentity();
  const holderQuery = useHolder(check.profileId);
  const nextCheck = useOpenNextCheck();
  const decision = useAction(async (body: KycDecision) => {
    await sendRequest(staffKycRoutes.decideCheck, {
      params: { id: check.id },
      body,
    });
    nextCheck.mutate();
  }, `Decision on ${check.holderName} saved`);
  const isPending = check.status === 'pending';
  const isClaimedByColleague =
    isPending && check.reviewerId && check.reviewerId !== staffMember?.id;

  return (
    <Page
      title={check.holderName}
      subtitle={`Sent from ${getCountryName(check.locationCountry, 'en')} on ${formatDateTime(check.createdAt)}`}
      backLink={{ to: '/identity', label: 'Identity' }}
      actions={
        !isPending && (
          <Button
            variant="outlined"
            loading={nextCheck.isPending}
            onClick={() => nextCheck.mutate()}
          >
            Review next
          </Button>
        )
      }
    >
      <ErrorAlert error={nextCheck.error ?? decision.error} />
      {isClaimedByColleague && (
        <Alert severity="info">
          {check.reviewerName} is reviewing this check.
        </Alert>
      )}
      <Box
        display="grid"
        gap={2}
        alignItems="start"
        gridTemplateColumns={{ lg: 'minmax(0, 1fr) 320px' }}
      >
        <Stack spacing={2}>
          <Box
            display="grid"
            gap={2}
            gridTemplateColumns={{ sm: 'minmax(0, 13fr) minmax(0, 7fr)' }}
          >
            <ImageViewer label="Passport" path={check.passportImagePath} />
            <ImageViewer label="Selfie" path={check.selfiePath} />
          </Box>
          <Section
            title="Profile"
            actions={
              <HolderLink profileId={check.profileId} name={check.holderName} />
            }
          >
            <QueryView query={holderQuery}>
              {holder => <ProfileDetails profile={holder} />}
            </QueryView>
          </Section>
        </Stack>
        <Section title="Decision">
          {isPending ? (
            <DecisionForm
              isSubmitting={decision.isPending || decision.isSuccess}
              onSubmit={decision.mutate}
            />
          ) : (
            <DecisionDetails check={check} />
          )}
        </Section>
      </Box>
    </Page>
  );
}
