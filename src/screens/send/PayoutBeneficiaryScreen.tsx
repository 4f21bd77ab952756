import type { Beneficiary } from '@orilla/contract/beneficiaries';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import RoundIcon from '../../components/RoundIcon';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import type { RootNavigation, ScreenProps } from '../../navigation/types';
import BeneficiaryPicker from '../beneficiaries/BeneficiaryPicker';

/** The first step of both Send and Withdraw. */
export default function PayoutBeneficiaryScreen({
  route,
}: ScreenProps<'Send'> | ScreenProps<'Withdraw'>): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { t } = useTranslation(['send', 'getPaid']);
  const { currency: sourceCurrency, beneficiary, amount } = route.params ?? {};
  const kind = route.name === 'Send' ? 'send' : 'withdrawal';
  // A send converts, so its source wallet does not limit the choice.
  const currency = kind === 'withdrawal' ? sourceCurrency : undefined;

  const openAmount = useLatestCallback((selected: Beneficiary) =>
    navigation.navigate('PayoutAmount', {
      kind,
      beneficiary: selected,
      sourceCurrency,
      amount,
    }),
  );

  // Another screen, such as AddBeneficiary, has chosen the beneficiary.
  useEffect(() => {
    if (beneficiary) {
      navigation.setParams({ beneficiary: undefined, amount: undefined });
      openAmount(beneficiary);
    }
  }, [navigation, beneficiary, openAmount]);

  return (
    <BeneficiaryPicker
      title={t(`title.${kind}`)}
      currency={currency}
      onSelect={openAmount}
      onAdd={() =>
        navigation.navigate('AddBeneficiary', {
          currency,
          returnTo: route.name,
        })
      }
    >
      {kind === 'send' && (
        <ListGroup>
          <ListRow
            left={<RoundIcon icon="at" tone="info" />}
            title={t('getPaid:transfer.title')}
            subtitle={t('getPaid:transfer.summary')}
            onPress={() =>
              navigation.navigate('FindRecipient', { currency: sourceCurrency })
            }
          />
        </ListGroup>
      )}
    </BeneficiaryPicker>
  );
}
