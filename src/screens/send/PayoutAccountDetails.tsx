import {
  getAccountLabel,
  groupAccountRef,
  NETWORK_NAMES,
} from '@orilla/contract/accounts/format';
import type { Beneficiary } from '@orilla/contract/beneficiaries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DetailList from '../../components/DetailList';
import DetailRow from '../../components/DetailRow';

interface PayoutAccountDetailsProps {
  beneficiary: Beneficiary;
}

export default function PayoutAccountDetails({
  beneficiary,
}: PayoutAccountDetailsProps): ReactElement {
  const { t } = useTranslation('send');
  const { bankName, network } = beneficiary;

  return (
    <DetailList>
      {bankName !== null && (
        <DetailRow label={t('review.bank')} value={bankName} />
      )}
      {network && (
        <DetailRow label={t('review.network')} value={NETWORK_NAMES[network]} />
      )}
      <DetailRow
        label={network ? t('review.address') : getAccountLabel(beneficiary)}
        value={groupAccountRef(beneficiary)}
      />
    </DetailList>
  );
}
