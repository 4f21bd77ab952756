import type { Recipient } from '@orilla/contract/usernames';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import RoundIcon from '../../components/RoundIcon';

interface RecipientRowProps {
  recipient: Recipient;
  onPress?(): void;
}

export default function RecipientRow({
  recipient: { shortName, username, isVerified },
  onPress,
}: RecipientRowProps): ReactElement {
  const { t } = useTranslation('getPaid');

  return (
    <ListRow
      left={
        isVerified ? (
          <RoundIcon icon="account-check-outline" tone="success" />
        ) : (
          <RoundIcon icon="account-outline" tone="neutral" />
        )
      }
      title={shortName}
      subtitle={`@${username} · ${t(isVerified ? 'transfer.verified' : 'transfer.unverified')}`}
      onPress={onPress}
    />
  );
}
