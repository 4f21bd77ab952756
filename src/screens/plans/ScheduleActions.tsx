import type { Plan } from '@orilla/contract/plans';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../components/ConfirmSheet';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import { useScheduleAction } from '../../hooks/plans/useScheduleAction';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../i18n/getErrorMessage';

interface ScheduleActionsProps {
  plan: Plan;
}

export default function ScheduleActions({
  plan: { currency, nextRunAt },
}: ScheduleActionsProps): ReactElement {
  const { t } = useTranslation('plans');
  const { formatDateTime } = useDateFormat();
  const isOnline = useIsOnline();
  const { mutate, isPending, error } = useScheduleAction(currency);
  const [isSkipSheetOpen, setIsSkipSheetOpen] = useState(false);
  const isDisabled = !isOnline || isPending;

  return (
    <>
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      {nextRunAt === null ? (
        <ListGroup>
          <ListRow
            variant="action"
            icon="play-outline"
            title={t('actions.resume')}
            disabled={isDisabled}
            onPress={() => mutate({ type: 'resume' })}
          />
        </ListGroup>
      ) : (
        <>
          <ListGroup>
            <ListRow
              variant="action"
              icon="skip-next-outline"
              title={t('actions.skip')}
              disabled={isDisabled}
              onPress={() => setIsSkipSheetOpen(true)}
            />
            <ListRow
              variant="action"
              icon="pause"
              title={t('actions.pause')}
              disabled={isDisabled}
              onPress={() => mutate({ type: 'pause' })}
            />
          </ListGroup>
          <ConfirmSheet
            visible={isSkipSheetOpen}
            title={t('skip.title')}
            message={t('skip.message', { time: formatDateTime(nextRunAt) })}
            confirmLabel={t('skip.confirm')}
            onConfirm={() => {
              setIsSkipSheetOpen(false);
              mutate({ type: 'skip', nextRunAt });
            }}
            onClose={() => setIsSkipSheetOpen(false)}
          />
        </>
      )}
    </>
  );
}
