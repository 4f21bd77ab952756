import { staffKycRoutes } from '@orilla/contract/staff/kyc';
import type { ReactElement } from 'react';
import { useParams } from 'react-router-dom';
import { useRouteQuery } from '../api/useRouteQuery';
import RecordQueryView from '../components/RecordQueryView';
import CheckReview from './CheckReview';

export default function CheckPage(): ReactElement {
  const { id = '' } = useParams();
  const checkQuery = useRouteQuery(staffKycRoutes.getCheck, { params: { id } });

  return (
    <RecordQueryView query={checkQuery}>
      {/* The key keeps one check's selection from carrying over to the next. */}
      {check => <CheckReview key={check.id} check={check} />}
    </RecordQueryView>
  );
}
