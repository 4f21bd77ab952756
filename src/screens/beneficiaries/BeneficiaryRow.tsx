import { maskAccount } from '@orilla/contract/accounts/format';
import type { Beneficiary } from '@orilla/contract/beneficiaries';
import type { ReactElement } from 'react';
import CurrencyIcon from '../../components/CurrencyIcon';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';

interface BeneficiaryRowProps {
  beneficiary: Beneficiary;
  onPress(): void;
}

export default function BeneficiaryRow({
  beneficiary,
  onPress,
}: BeneficiaryRowProps): ReactElement {
  const { name, currency, bankName } = beneficiary;
  const description = bankName ? `${currency} · ${bankName}` : currency;

  return (
    <ListGroup>
      <ListRow
        title={name}
        subtitle={`${description}\n${maskAccount(beneficiary)}`}
        left={<CurrencyIcon currency={currency} />}
        onPress={onPress}
      />
    </ListGroup>
  );
}
