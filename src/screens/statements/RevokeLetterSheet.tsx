import { balanceLetterRoutes } from '@orilla/contract/balanceLetters';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../components/ConfirmSheet';
import { useApiMutation } from '../../hooks/useApiMutation';
import { getErrorMessage } from '../../i18n/getErrorMessage';

interface RevokeLetterSheetProps {
  /** Null hides the sheet. */
  letterId: string | null;
  onClose(): void;
}

export default function RevokeLetterSheet({
  letterId,
  onClose,
}: RevokeLetterSheetProps): ReactElement {
  const { t } = useTranslation('statements');
  const mutation = useApiMutation(balanceLetterRoutes.revokeLetter, {
    invalidates: [balanceLetterRoutes.listLetters.path],
  });

  function revokeLetter(): void {
    if (letterId) {
      mutation.mutate({ params: { id: letterId } }, { onSuccess: onClose });
    }
  }

  return (
    <ConfirmSheet
      visible={letterId !== null}
      title={t('letter.revoke.title')}
      message={t('letter.revoke.message')}
      confirmLabel={t('letter.revoke.confirm')}
      destructive
      loading={mutation.isPending}
      error={mutation.error ? getErrorMessage(mutation.error) : undefined}
      onConfirm={revokeLetter}
      onClose={onClose}
      onHidden={mutation.reset}
    />
  );
}
