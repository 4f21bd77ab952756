import { Decimal } from '@orilla/contract/amount';
import {
  FLOW_CATEGORIES,
  monthlyTotalsRoutes,
  type MonthlyTotals,
} from '@orilla/contract/monthlyTotals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getTimeZone } from 'react-native-localize';
import EmptyState from '../../components/EmptyState';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import Skeleton from '../../components/Skeleton';
import StaleDataNotice from '../../components/StaleDataNotice';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useProfile } from '../../hooks/useProfile';
import MonthlyOverview from './MonthlyOverview';

function isEveryTotalZero({ months }: MonthlyTotals): boolean {
  return months.every(totals =>
    FLOW_CATEGORIES.every(category => new Decimal(totals[category]).eq('0')),
  );
}

export default function MonthlyTotalsScreen(): ReactElement {
  const { t } = useTranslation('activity');
  const currency = useProfile().data?.displayCurrency ?? 'EUR';
  const query = useApiQuery(monthlyTotalsRoutes.getMonthlyTotals, {
    query: { currency, timeZone: getTimeZone() },
  });

  return (
    <Screen title={t('monthly.title')} onRefresh={query.refetch}>
      <StaleDataNotice query={query} />
      <QueryView
        query={query}
        skeleton={<Skeleton height={280} />}
        isEmpty={isEveryTotalZero}
        empty={
          <EmptyState
            icon="chart-bar"
            title={t('empty.title')}
            message={t('monthly.empty')}
          />
        }
      >
        {totals => <MonthlyOverview totals={totals} />}
      </QueryView>
    </Screen>
  );
}
