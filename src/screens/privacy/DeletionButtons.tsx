import type { Deletion } from '@orilla/contract/deletion';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import Notice from '../../components/Notice';
import { useDeletionActions } from '../../hooks/privacy/useDeletionActions';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { getDeletionStage } from './getDeletionStage';

interface DeletionButtonsProps {
  deletion: Deletion;
}

export default function DeletionButtons({
  deletion,
}: DeletionButtonsProps): ReactElement {
  const { t } = useTranslation('privacy');
  const isOnline = useIsOnline();
  const { pendingAction, error, runAction } = useDeletionActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const stage = getDeletionStage(deletion);

  function handleConfirm(): void {
    setIsSheetOpen(false);
    runAction('confirm');
  }

  return (
    <>
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      {(stage === 'unrequested' || stage === 'ready') && (
        <Button
          variant="danger"
          label={t(`deletion.stages.${stage}.action`)}
          loading={pendingAction === 'request' || pendingAction === 'confirm'}
          disabled={!isOnline}
          onPress={() =>
            runAction('request', { onSuccess: () => setIsSheetOpen(true) })
          }
        />
      )}
      {stage !== 'unrequested' && (
        <Button
          variant={stage === 'scheduled' ? 'primary' : 'secondary'}
          label={t('deletion.withdraw')}
          loading={pendingAction === 'withdraw'}
          disabled={!isOnline}
          onPress={() => runAction('withdraw')}
        />
      )}
      <ConfirmSheet
        destructive
        visible={isSheetOpen}
        title={t('deletion.confirm.title')}
        message={t('deletion.confirm.message', { count: deletion.graceDays })}
        confirmLabel={t('deletion.confirm.action')}
        onConfirm={handleConfirm}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
