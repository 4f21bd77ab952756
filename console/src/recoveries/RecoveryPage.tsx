import { Box } from '@mui/material';
import { IDENTITY_PHOTO_KINDS } from '@orilla/contract/kyc';
import { formatPhone } from '@orilla/contract/phone';
import { staffRecoveryRoutes } from '@orilla/contract/staff/recoveries';
import { Fragment, type ReactElement } from 'react';
import { useParams } from 'react-router-dom';
import { useRouteQuery } from '../api/useRouteQuery';
import ColumnGrid from '../components/ColumnGrid';
import Detail from '../components/Detail';
import ImageViewer from '../components/ImageViewer';
import Page from '../components/Page';
import RecordQueryView from '../components/RecordQueryView';
import Section from '../components/Section';
import { formatDateTime } from '../format';
import CurrentProfileSection from './CurrentProfileSection';
import RecoveryActions from './RecoveryActions';
import RecoveryGuidance from './RecoveryGuidance';
import RecoveryStatusBadge from './RecoveryStatusBadge';

export default function RecoveryPage(): ReactElement {
  const { id = '' } = useParams();
  const query = useRouteQuery(staffRecoveryRoutes.getRecovery, {
    params: { id },
  });

  return (
    <RecordQueryView query={query}>
      {recovery => (
        <Page
          title={recovery.holderName ?? 'No account'}
          subtitle={`Recovery requested on ${formatDateTime(recovery.createdAt)}`}
          backLink={{ to: '/recoveries', label: 'Recoveries' }}
          actions={<RecoveryActions recovery={recovery} />}
        >
          <RecoveryGuidance recovery={recovery} />
          <Box
            display="grid"
            gap={2}
            gridTemplateColumns={{ sm: 'repeat(2, minmax(0, 1fr))' }}
          >
            {IDENTITY_PHOTO_KINDS.map(kind => (
              <Fragment key={kind}>
                <ImageViewer
                  label={`New ${kind}`}
                  path={recovery.photos[kind]}
                />
                {recovery.firstCheckPhotos && (
                  <ImageViewer
                    label={`First ${kind}`}
                    path={recovery.firstCheckPhotos[kind]}
                  />
                )}
              </Fragment>
            ))}
          </Box>
          <Section
            title="Request"
            actions={<RecoveryStatusBadge recovery={recovery} />}
          >
            <ColumnGrid>
              <Detail label="Account e-mail">{recovery.accountEmail}</Detail>
              <Detail label="New e-mail, verified">{recovery.email}</Detail>
              <Detail label="New phone, verified">
                {formatPhone(recovery.phone)}
              </Detail>
            </ColumnGrid>
          </Section>
          {recovery.profileId && (
            <CurrentProfileSection profileId={recovery.profileId} />
          )}
        </Page>
      )}
    </RecordQueryView>
  );
}
