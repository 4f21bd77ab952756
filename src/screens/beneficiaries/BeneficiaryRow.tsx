import { maskAccount } from '@orilla/contract/accounts/format';
import {
  getDisplayName,
  type Beneficiary,
} from '@orilla/contract/beneficiaries';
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
  const { currency, bankName } = beneficiary;
  const lines = [bankName, maskAccount(beneficiary)].filter(Boolean);

  return (
    <ListGroup>
      <ListRow
        title={getDisplayName(beneficiary)}
        subtitle={`${currency} · ${lines.join('\n')}`}
        left={<CurrencyIcon currency={currency} />}
        onPress={onPress}
      />
    </ListGroup>
  );
}
