import type { Beneficiary, PayeeCheck } from '@orilla/contract/beneficiaries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { usePayeeCheck } from '../../hooks/beneficiaries/usePayeeCheck';
import type { Tone } from '../../theme';

const TONES: Record<PayeeCheck['result'], Tone> = {
  match: 'success',
  close_match: 'warning',
  no_match: 'warning',
  account_not_found: 'error',
  unavailable: 'info',
};

interface PayeeCheckNoticeProps {
  beneficiary: Beneficiary;
}

/** Shows whether the bank's account holder has the beneficiary's name. */
export default function PayeeCheckNotice({
  beneficiary,
}: PayeeCheckNoticeProps): ReactElement | null {
  const { t } = useTranslation('beneficiaries');
  const { data: check, isEnabled, isPending } = usePayeeCheck(beneficiary);

  if (!isEnabled) {
    return null;
  }
  if (isPending) {
    return (
      <Notice
        tone="neutral"
        icon="account-search-outline"
        message={t('payeeCheck.checking')}
      />
    );
  }

  const result = check?.result ?? 'unavailable';
  const holderLine =
    check?.holderName &&
    t('payeeCheck.holder', {
      holder: [check.holderName, check.bankName].filter(Boolean).join(' · '),
    });
  const adviceLine =
    (result !== 'match' || !holderLine) && t(`payeeCheck.${result}.message`);
  return (
    <Notice
      tone={TONES[result]}
      title={t(`payeeCheck.${result}.title`)}
      message={[holderLine, adviceLine].filter(Boolean).join('\n')}
    />
  );
}
