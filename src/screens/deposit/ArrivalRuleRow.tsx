import { arrivalRuleRoutes } from '@orilla/contract/arrivalRules';
import type { Stablecoin } from '@orilla/contract/currency';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DetailRow from '../../components/DetailRow';
import { useApiQuery } from '../../hooks/useApiQuery';
import ArrivalRuleSheet from './ArrivalRuleSheet';

interface ArrivalRuleRowProps {
  currency: Stablecoin;
}

export default function ArrivalRuleRow({
  currency,
}: ArrivalRuleRowProps): ReactElement {
  const { t } = useTranslation(['getPaid', 'common']);
  const query = useApiQuery(arrivalRuleRoutes.listArrivalRules, {});
  const [isEditing, setIsEditing] = useState(false);
  const label = t('arrival.label');

  if (!query.data) {
    return query.isFetching ? (
      <DetailRow label={label} value="…" />
    ) : (
      <DetailRow
        label={label}
        value={t('common:retry')}
        onPress={() => query.refetch()}
      />
    );
  }

  const rule = query.data.items.find(item => item.currency === currency);
  const summary = rule
    ? t(
        rule.percent === 100 ? 'arrival.convertAll' : 'arrival.convertPart',
        rule,
      )
    : t('arrival.keep', { currency });

  return (
    <>
      <DetailRow
        label={label}
        value={summary}
        onPress={() => setIsEditing(true)}
      />
      <ArrivalRuleSheet
        visible={isEditing}
        currency={currency}
        rule={rule}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
