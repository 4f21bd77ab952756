import {
  groupAccountRef,
  NETWORK_NAMES,
} from '@orilla/contract/accounts/format';
import type { Currency, Network } from '@orilla/contract/currency';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import QrCard from '../../components/QrCard';
import Text from '../../components/Text';
import { useCopyToClipboard } from '../../hooks/useCopyToClipboard';
import { layout, spacing } from '../../theme';

interface CryptoDepositDetailsProps {
  currency: Currency;
  network: Network;
  address: string;
}

export default function CryptoDepositDetails({
  currency,
  network,
  address,
}: CryptoDepositDetailsProps): ReactElement {
  const { t } = useTranslation('deposit');
  const copyToClipboard = useCopyToClipboard();

  return (
    <>
      <Notice
        tone="warning"
        message={t('notes.crypto', {
          currency,
          network,
          networkName: NETWORK_NAMES[network],
        })}
      />
      <QrCard value={address} label={t('qrCode', { currency })}>
        <Card style={styles.addressRow}>
          <Text variant="bodyMedium" style={styles.address}>
            {groupAccountRef({ kind: 'crypto', accountRef: address })}
          </Text>
          <IconButton
            icon="content-copy"
            variant="info"
            label={t('copyAddress')}
            onPress={() => copyToClipboard(address)}
          />
        </Card>
      </QrCard>
    </>
  );
}

const styles = StyleSheet.create({
  addressRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: layout.rowGap,
  },
  address: { flex: 1 },
});
