import { cardRoutes, type Card } from '@orilla/contract/cards';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../components/ConfirmSheet';
import ListRow from '../../components/ListRow';
import { useApi } from '../../contexts/ApiContext';
import { useCardMutation } from '../../hooks/cards/useCardMutation';
import { getErrorMessage } from '../../i18n/getErrorMessage';

interface ReportCardRowProps {
  card: Card;
  disabled: boolean;
}

/** Freezes the card first, so that it is safe even if the holder abandons the replacement. */
export default function ReportCardRow({
  card,
  disabled,
}: ReportCardRowProps): ReactElement {
  const { t } = useTranslation('cards');
  const { navigate } = useNavigation();
  const api = useApi();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const report = useCardMutation(async () =>
    card.status === 'shipped'
      ? card
      : api.request(cardRoutes.freezeCard, { params: { id: card.id } }),
  );

  function handleHidden(): void {
    if (report.isSuccess) {
      navigate('ReplaceCard', { card });
    }
    report.reset();
  }

  return (
    <>
      <ListRow
        icon="credit-card-refresh-outline"
        title={t('report.action')}
        subtitle={t('report.hint')}
        disabled={disabled}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        visible={isSheetOpen}
        title={t('report.title')}
        message={t('report.message')}
        confirmLabel={t('report.confirm')}
        loading={report.isPending}
        error={report.error ? getErrorMessage(report.error) : undefined}
        onConfirm={() =>
          report.mutate(undefined, { onSuccess: () => setIsSheetOpen(false) })
        }
        onClose={() => setIsSheetOpen(false)}
        onHidden={handleHidden}
      />
    </>
  );
}
