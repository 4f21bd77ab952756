import type { Wallet } from '@orilla/contract/wallets';
import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../hooks/useDateFormat';
import Button from '../Button';
import DetailList from '../DetailList';
import DetailRow from '../DetailRow';
import Notice from '../Notice';
import Sheet from '../Sheet';
import Text from '../Text';
import WalletStatusBadge from './WalletStatusBadge';

interface WalletStatusSheetProps {
  wallet: Wallet;
  visible: boolean;
  onClose(): void;
}

export default function WalletStatusSheet({
  wallet,
  visible,
  onClose,
}: WalletStatusSheetProps): ReactElement {
  const { t } = useTranslation(['wallets', 'support']);
  const navigation = useNavigation();
  const isSupportRequested = useRef(false);
  const { formatDateTime } = useDateFormat();
  const { status, statusMessage, statusStartedAt, maintenanceEndsAt } = wallet;

  function handleContactPress(): void {
    isSupportRequested.current = true;
    onClose();
  }

  // The next screen opens only after the modal has closed.
  function handleHidden(): void {
    if (isSupportRequested.current) {
      isSupportRequested.current = false;
      navigation.navigate('NewTicket', {
        topic: 'wallet',
        walletId: wallet.id,
      });
    }
  }

  return (
    <Sheet
      visible={visible}
      title={t(`titles.${wallet.currency}`)}
      onClose={onClose}
      onHidden={handleHidden}
      footer={
        <Button label={t('support:contact')} onPress={handleContactPress} />
      }
    >
      <WalletStatusBadge status={status} />
      {!!statusMessage && <Text>{statusMessage}</Text>}
      <Text color="muted">{t(`statusExplanation.${status}`)}</Text>
      <Notice
        tone="success"
        icon="shield-check"
        title={t('statusSheet.fundsSafe')}
      />
      {!!statusStartedAt && (
        <DetailList>
          <DetailRow
            label={t('statusSheet.started')}
            value={formatDateTime(statusStartedAt)}
          />
          {status === 'maintenance' && (
            <DetailRow
              label={t('statusSheet.expectedEnd')}
              value={
                maintenanceEndsAt
                  ? formatDateTime(maintenanceEndsAt)
                  : t('statusSheet.endUnknown')
              }
            />
          )}
        </DetailList>
      )}
    </Sheet>
  );
}
