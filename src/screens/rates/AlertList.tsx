import { rateAlertRoutes, type RateAlert } from '@orilla/contract/rateAlerts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import QueryView from '../../components/QueryView';
import SectionHeader from '../../components/SectionHeader';
import Skeleton from '../../components/Skeleton';
import Text from '../../components/Text';
import { useAmountFormat } from '../../hooks/useAmountFormat';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import { getErrorMessage } from '../../i18n/getErrorMessage';

export default function AlertList(): ReactElement {
  const { t } = useTranslation('rates');
  const { formatRateValue } = useAmountFormat();
  const query = useApiQuery(rateAlertRoutes.listAlerts, {});
  const deletion = useApiMutation(rateAlertRoutes.deleteAlert, {
    invalidates: [rateAlertRoutes.listAlerts.path],
  });

  function renderAlert(alert: RateAlert): ReactElement {
    const { id, base, counter, direction, targetRate } = alert;
    const target = `1 ${base} = ${formatRateValue(targetRate)}\u00a0${counter}`;
    return (
      <ListRow
        key={id}
        icon={direction === 'above' ? 'trending-up' : 'trending-down'}
        title={target}
        subtitle={t(`alerts.${direction}`)}
        right={
          <IconButton
            icon="trash-can-outline"
            label={t('alerts.remove', { target })}
            disabled={deletion.isPending}
            onPress={() => deletion.mutate({ params: { id } })}
          />
        }
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('alerts.title')} />
      {deletion.error && (
        <Notice tone="error" message={getErrorMessage(deletion.error)} />
      )}
      <QueryView
        variant="section"
        query={query}
        skeleton={<Skeleton height={68} />}
        isEmpty={({ items }) => items.length === 0}
        empty={<Text color="muted">{t('alerts.empty')}</Text>}
      >
        {({ items }) => <ListGroup>{items.map(renderAlert)}</ListGroup>}
      </QueryView>
    </>
  );
}
