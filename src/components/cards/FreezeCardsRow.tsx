import { cardRoutes } from '@orilla/contract/cards';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../hooks/useApiMutation';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import ConfirmSheet from '../ConfirmSheet';
import ListRow from '../ListRow';
import RoundIcon from '../RoundIcon';

/** Freezes every card without the PIN, and shows nothing about them. */
export default function FreezeCardsRow(): ReactElement {
  const { t } = useTranslation('cards');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const freeze = useApiMutation(cardRoutes.freezeAllCards, {
    invalidates: [cardRoutes.listCards.path],
    onSuccess: () => setIsSheetOpen(false),
  });

  return (
    <>
      {freeze.isSuccess ? (
        <ListRow
          left={<RoundIcon icon="check" tone="success" />}
          title={t('freezeAll.done')}
          subtitle={t('freezeAll.doneHint')}
        />
      ) : (
        <ListRow
          icon="snowflake"
          title={t('freezeAll.action')}
          subtitle={t('freezeAll.hint')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <ConfirmSheet
        visible={isSheetOpen}
        title={t('freezeAll.title')}
        message={t('freezeAll.message')}
        confirmLabel={t('freezeAll.confirm')}
        loading={freeze.isPending}
        error={freeze.error ? getErrorMessage(freeze.error) : undefined}
        onConfirm={() => freeze.mutate({})}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
