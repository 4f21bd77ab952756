import { maskAccount } from '@orilla/contract/accounts/format';
import type { Beneficiary } from '@orilla/contract/beneficiaries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DetailList from '../../components/DetailList';
import DetailRow from '../../components/DetailRow';

interface BeneficiarySectionProps {
  beneficiary: Beneficiary;
}

export default function BeneficiarySection({
  beneficiary,
}: BeneficiarySectionProps): ReactElement {
  const { t } = useTranslation('receipt');

  return (
    <DetailList>
      <DetailRow label={t('rows.recipient')} value={beneficiary.name} />
      <DetailRow label={t('rows.account')} value={maskAccount(beneficiary)} />
      {!!beneficiary.bankName && (
        <DetailRow label={t('rows.bank')} value={beneficiary.bankName} />
      )}
    </DetailList>
  );
}
