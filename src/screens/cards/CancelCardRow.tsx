import { cardRoutes } from '@orilla/contract/cards';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../components/ConfirmSheet';
import ListRow from '../../components/ListRow';
import { useApiMutation } from '../../hooks/useApiMutation';
import { showErrorToast } from '../../utils/showErrorToast';
import { showToast } from '../../utils/showToast';

interface CancelCardRowProps {
  cardId: string;
  disabled: boolean;
}

export default function CancelCardRow({
  cardId,
  disabled,
}: CancelCardRowProps): ReactElement {
  const { t } = useTranslation('cards');
  const [sheetState, setSheetState] = useState<'closed' | 'open' | 'confirmed'>(
    'closed',
  );
  const cancellation = useApiMutation(cardRoutes.cancelCard, {
    invalidates: [cardRoutes.listCards.path],
    onSuccess: () => showToast({ title: t('cancel.done') }),
    onError: error => showErrorToast(error, t('cancel.failed')),
  });

  // Cancelling unmounts this row, so the request waits until the sheet has closed.
  function handleHidden(): void {
    if (sheetState === 'confirmed') {
      cancellation.mutate({ params: { id: cardId } });
    }
  }

  return (
    <>
      <ListRow
        variant="danger"
        icon="credit-card-off-outline"
        title={t('cancel.action')}
        disabled={disabled || cancellation.isPending}
        onPress={() => setSheetState('open')}
      />
      <ConfirmSheet
        visible={sheetState === 'open'}
        title={t('cancel.title')}
        message={t('cancel.message')}
        confirmLabel={t('cancel.confirm')}
        cancelLabel={t('cancel.keep')}
        destructive
        onConfirm={() => setSheetState('confirmed')}
        onClose={() => setSheetState('closed')}
        onHidden={handleHidden}
      />
    </>
  );
}
