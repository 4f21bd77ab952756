import type { PlanCurrency, PlanItem, PlanLine } from '@orilla/contract/plans';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import RoundIcon from '../../components/RoundIcon';
import { useAmountFormat } from '../../hooks/useAmountFormat';
import { getItemIcon } from './itemIcons';

/** An item, with what a run pays for it once that is known. */
export type PartialPlanLine = Partial<PlanLine> & { item: PlanItem };

interface PlanItemRowProps {
  currency: PlanCurrency;
  line: PartialPlanLine;
  onPress?(): void;
}

export default function PlanItemRow({
  currency,
  line,
  onPress,
}: PlanItemRowProps): ReactElement {
  const { t } = useTranslation('plans');
  const { formatAmount } = useAmountFormat();
  const { item, amount = item.amount, omissionReason } = line;
  const needsAttention =
    omissionReason === 'removed' || omissionReason === 'not_payable';

  function getSubtitle(): string {
    if (omissionReason) {
      return t(`omissions.${omissionReason}`);
    }
    if (amount === null) {
      return t('items.openInvoices');
    }
    const amountText = formatAmount(amount, currency);
    if (item.kind === 'topup') {
      return `${amountText} · ${item.carrier}`;
    }
    return item.amount === null
      ? t('items.owedNow', { amount: amountText })
      : amountText;
  }

  return (
    <ListRow
      left={
        <RoundIcon
          icon={getItemIcon(item)}
          tone={needsAttention ? 'warning' : 'neutral'}
        />
      }
      title={item.name}
      subtitle={getSubtitle()}
      onPress={onPress}
    />
  );
}
