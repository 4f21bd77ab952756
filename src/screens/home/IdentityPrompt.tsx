import type { ReactElement } from 'react';
import IdentityRow from '../../components/identity/IdentityRow';
import ListGroup from '../../components/ListGroup';
import { useProfile } from '../../hooks/useProfile';

export default function IdentityPrompt(): ReactElement | null {
  const status = useProfile().data?.kycStatus;

  if (!status || status === 'approved') {
    return null;
  }
  return (
    <ListGroup>
      <IdentityRow status={status} />
    </ListGroup>
  );
}
