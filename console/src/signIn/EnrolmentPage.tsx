import { Box, Button, Typography } from '@mui/material';
import { staffAuthRoutes } from '@orilla/contract/staff/auth';
import type { ReactElement } from 'react';
import { Link, useParams } from 'react-router-dom';
import { useRouteQuery } from '../api/useRouteQuery';
import Detail from '../components/Detail';
import QueryView from '../components/QueryView';
import SignInCard from './SignInCard';

export default function EnrolmentPage(): ReactElement {
  const { token = '' } = useParams();
  const enrolment = useRouteQuery(staffAuthRoutes.getEnrolment, {
    body: { token },
  });

  return (
    <SignInCard title="Set up your authenticator">
      <QueryView query={enrolment}>
        {({ email, secret, qrCodeDataUrl }) => (
          <>
            <Typography color="textSecondary">
              Scan this with an authenticator app, then sign in as {email}. This
              link stops working at your first sign-in.
            </Typography>
            <Box
              component="img"
              src={qrCodeDataUrl}
              alt="QR code for your authenticator app"
              maxWidth="100%"
              mx="auto"
              borderRadius={1}
            />
            <Detail label="Or enter this key">
              <code>{secret}</code>
            </Detail>
          </>
        )}
      </QueryView>
      <Button component={Link} to="/login" replace variant="contained">
        Continue to sign in
      </Button>
    </SignInCard>
  );
}
