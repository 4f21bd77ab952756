import { billRoutes, type SavedBill } from '@orilla/contract/bills';
import { buildBillItem } from '@orilla/contract/planRules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { ScreenProps } from '../../navigation/types';
import { CATEGORY_ICONS } from '../bills/categoryIcons';
import { PLAN_COUNTRIES } from './planCountries';

export default function PlanBillScreen({
  navigation,
  route,
}: ScreenProps<'PlanBill'>): ReactElement {
  const { t } = useTranslation('plans');
  const { currency } = route.params;
  const query = useApiQuery(
    billRoutes.listSavedBills,
    {},
    {
      select: page =>
        page.items.filter(
          ({ biller }) => biller.country === PLAN_COUNTRIES[currency],
        ),
    },
  );

  function selectBill(bill: SavedBill): void {
    if (bill.biller.amountMode === 'fetched') {
      navigation.popTo('PlanEdit', {
        currency,
        item: buildBillItem(bill, null),
      });
    } else {
      navigation.navigate('PlanAmount', {
        currency,
        item: buildBillItem(bill, bill.lastAmount ?? '0'),
      });
    }
  }

  return (
    <Screen title={t('edit.add.bill')}>
      <QueryView
        query={query}
        isEmpty={bills => bills.length === 0}
        empty={
          <EmptyState
            icon="receipt-text-outline"
            title={t('bills.empty')}
            message={t('bills.hint')}
            action={{ label: t('bills.back'), onPress: navigation.goBack }}
          />
        }
      >
        {bills => (
          <>
            <ListGroup>
              {bills.map(bill => (
                <ListRow
                  key={bill.id}
                  icon={CATEGORY_ICONS[bill.biller.category]}
                  title={bill.nickname ?? bill.biller.name}
                  subtitle={bill.customerRef}
                  onPress={() => selectBill(bill)}
                />
              ))}
            </ListGroup>
            <Text variant="caption" color="muted">
              {t('bills.hint')}
            </Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
