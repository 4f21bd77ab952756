import { planRoutes, type PlanRun } from '@orilla/contract/plans';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button';
import DetailList from '../../components/DetailList';
import DetailRow from '../../components/DetailRow';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import StatusMedallion from '../../components/StatusMedallion';
import { STATUS_ICONS } from '../../components/transactions/transactionIcons';
import TransactionRow from '../../components/transactions/TransactionRow';
import { useAmountFormat } from '../../hooks/useAmountFormat';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { ScreenProps } from '../../navigation/types';
import { isVoided } from '../../utils/transactions';
import PlanHeadline from './PlanHeadline';
import PlanLineList from './PlanLineList';

function getRunStatus({
  transactions,
}: PlanRun): 'failed' | 'pending' | 'completed' {
  if (transactions.some(isVoided)) {
    return 'failed';
  }
  return transactions.some(({ status }) => status === 'pending')
    ? 'pending'
    : 'completed';
}

export default function PlanRunScreen({
  navigation,
  route,
}: ScreenProps<'PlanRun'>): ReactElement {
  const { t } = useTranslation(['plans', 'common']);
  const { formatAmount } = useAmountFormat();
  const { formatAbsoluteDateTime } = useDateFormat();
  const query = useApiQuery(planRoutes.getRun, {
    params: { id: route.params.transactionId },
  });
  const omittedLines =
    query.data?.lines.filter(line => line.omissionReason !== null) ?? [];

  return (
    <Screen
      title={t('title')}
      onRefresh={query.refetch}
      footer={<Button label={t('common:done')} onPress={navigation.goBack} />}
    >
      <QueryView query={query}>
        {run => (
          <>
            <StatusMedallion {...STATUS_ICONS[getRunStatus(run)]} />
            <PlanHeadline currency={run.currency} preview={run} />
            <DetailList>
              <DetailRow
                label={t('run.status')}
                value={t(`run.statuses.${getRunStatus(run)}`)}
              />
              <DetailRow
                label={t('run.date')}
                value={formatAbsoluteDateTime(run.createdAt)}
              />
              <DetailRow
                variant="total"
                label={t('run.cost')}
                value={formatAmount(run.cost, run.fundingCurrency, {
                  precision: 'full',
                })}
              />
            </DetailList>
            <View>
              <SectionHeader title={t('run.receipts')} />
              {run.transactions.map(transaction => (
                <TransactionRow
                  key={transaction.id}
                  transaction={transaction}
                  showDay={false}
                />
              ))}
            </View>
            {omittedLines.length > 0 && (
              <>
                <SectionHeader title={t('run.omitted')} />
                <PlanLineList currency={run.currency} lines={omittedLines} />
              </>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
