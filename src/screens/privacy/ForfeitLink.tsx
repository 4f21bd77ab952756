import type { BalanceBlocker } from '@orilla/contract/deletion';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../components/ConfirmSheet';
import TextLink from '../../components/TextLink';
import { useForfeitRemainder } from '../../hooks/privacy/useForfeitRemainder';
import { useAmountFormat } from '../../hooks/useAmountFormat';

interface ForfeitLinkProps {
  blocker: BalanceBlocker;
}

export default function ForfeitLink({
  blocker,
}: ForfeitLinkProps): ReactElement {
  const { t } = useTranslation('privacy');
  const { formatAmount } = useAmountFormat();
  const forfeiture = useForfeitRemainder(blocker);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const amount = formatAmount(blocker.amount, blocker.currency, {
    precision: 'trimmed',
  });

  function handleConfirm(): void {
    setIsSheetOpen(false);
    forfeiture.mutate();
  }

  return (
    <>
      <TextLink
        label={t('remainder.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        destructive
        visible={isSheetOpen}
        title={t('remainder.title')}
        message={t('remainder.message', { amount })}
        confirmLabel={t('remainder.confirm', { amount })}
        onConfirm={handleConfirm}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
