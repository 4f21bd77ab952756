import {
  RATE_RANGES,
  rateHistoryRoutes,
  type RateRange,
} from '@orilla/contract/rateHistory';
import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import PillSwitch from '../../components/PillSwitch';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import Skeleton from '../../components/Skeleton';
import StaleDataNotice from '../../components/StaleDataNotice';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/types';
import AlertList from './AlertList';
import NewAlertSheet from './NewAlertSheet';
import RateOverview from './RateOverview';

const REFETCH_INTERVAL_MS = 60_000;

export default function RateHistoryScreen({
  route,
}: ScreenProps<'RateHistory'>): ReactElement {
  const { t } = useTranslation('rates');
  const isOnline = useIsOnline();
  const [range, setRange] = useState<RateRange>('month');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const query = useApiQuery(
    rateHistoryRoutes.getRateHistory,
    { query: { ...route.params, range } },
    { placeholderData: keepPreviousData, refetchInterval: REFETCH_INTERVAL_MS },
  );

  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          icon="bell-plus-outline"
          label={t('newAlert.title')}
          disabled={!isOnline || !query.data}
          onPress={() => setIsSheetOpen(true)}
        />
      }
    >
      <StaleDataNotice query={query} />
      <QueryView query={query} skeleton={<Skeleton height={338} />}>
        {history => <RateOverview history={history} />}
      </QueryView>
      <PillSwitch<RateRange>
        label={t('range')}
        options={RATE_RANGES.map(value => ({
          value,
          label: t(`ranges.${value}`),
        }))}
        value={range}
        onChange={setRange}
      />
      <AlertList />
      {query.data && (
        <NewAlertSheet
          visible={isSheetOpen}
          history={query.data}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
