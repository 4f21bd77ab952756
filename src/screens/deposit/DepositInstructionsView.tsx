import { getNetworkLabel } from '@orilla/contract/depositFields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import PillSwitch from '../../components/PillSwitch';
import QueryView from '../../components/QueryView';
import Skeleton from '../../components/Skeleton';
import type { DepositInstructionsState } from '../../hooks/deposit/useDepositInstructions';
import { spacing } from '../../theme';
import BankDepositDetails from './BankDepositDetails';
import CryptoDepositDetails from './CryptoDepositDetails';

interface DepositInstructionsViewProps {
  deposit: DepositInstructionsState;
}

export default function DepositInstructionsView({
  deposit: { currency, networks, network, selectNetwork, query },
}: DepositInstructionsViewProps): ReactElement {
  const { t } = useTranslation('deposit');

  return (
    <View style={styles.container}>
      {network && networks.length > 1 && (
        <PillSwitch
          label={t('fields.network')}
          options={networks.map(value => ({
            value,
            label: getNetworkLabel(value),
          }))}
          value={network}
          onChange={selectNetwork}
        />
      )}
      <QueryView
        query={query}
        skeleton={<Skeleton height={network ? 340 : 240} />}
      >
        {instructions =>
          instructions.kind === 'crypto' ? (
            <CryptoDepositDetails
              currency={currency}
              network={instructions.network}
              address={instructions.address}
            />
          ) : (
            <BankDepositDetails instructions={instructions} />
          )
        }
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
});
