import { BILL_CURRENCIES } from '@orilla/contract/billers';
import { formatPhone } from '@orilla/contract/phone';
import { topupRoutes, type Carrier, type Topup } from '@orilla/contract/topups';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import SectionHeader from '../../components/SectionHeader';
import { useAmountFormat } from '../../hooks/useAmountFormat';
import { useApiQuery } from '../../hooks/useApiQuery';

interface RecentTopupListProps {
  /** Only numbers of these carriers are listed. */
  carriers: Carrier[];
  onSelect(topup: Topup): void;
}

export default function RecentTopupList({
  carriers,
  onSelect,
}: RecentTopupListProps): ReactElement | null {
  const { t } = useTranslation('topup');
  const { formatAmount } = useAmountFormat();
  const { data } = useApiQuery(topupRoutes.listRecentTopups, {});
  const topups = data?.items.filter(topup =>
    carriers.some(
      ({ country, name }) =>
        country === topup.country && name === topup.carrier,
    ),
  );

  if (!topups?.length) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('recent')} />
      <ListGroup>
        {topups.map(topup => (
          <ListRow
            key={topup.phone}
            icon="history"
            title={formatPhone(topup.phone)}
            subtitle={`${topup.carrier} · ${formatAmount(topup.amount, BILL_CURRENCIES[topup.country])}`}
            onPress={() => onSelect(topup)}
          />
        ))}
      </ListGroup>
    </>
  );
}
