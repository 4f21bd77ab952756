import { Decimal } from '@orilla/contract/amount';
import { parseAmountInput } from '@orilla/contract/amountInput';
import { CARD_PROGRAMS } from '@orilla/contract/cardPrograms';
import type { Card } from '@orilla/contract/cards';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Sheet from '../../components/Sheet';
import TextField from '../../components/TextField';
import { useUpdateCard } from '../../hooks/cards/useUpdateCard';
import { useAmountFormat } from '../../hooks/useAmountFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../i18n/getErrorMessage';

interface MonthlyLimitRowProps {
  card: Card;
}

export default function MonthlyLimitRow({
  card,
}: MonthlyLimitRowProps): ReactElement {
  const { t } = useTranslation('cards');
  const { formatAmount } = useAmountFormat();
  const isOnline = useIsOnline();
  const update = useUpdateCard(card);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [input, setInput] = useState<{ text: string; error?: string }>({
    text: '',
  });
  const { currency } = CARD_PROGRAMS[card.program];

  function showError(error: string): void {
    setInput({ ...input, error });
    setIsSheetOpen(true);
  }

  function saveLimit(monthlyLimit: string | null): void {
    // The PIN sheet cannot open until this one has closed.
    setIsSheetOpen(false);
    update.mutate(
      { monthlyLimit },
      {
        onSuccess: savedCard => savedCard && setInput({ text: '' }),
        onError: error => showError(getErrorMessage(error)),
      },
    );
  }

  function submitInput(): void {
    const parsed = parseAmountInput(input.text, currency);
    if (parsed.status === 'invalid') {
      showError(t(`limits.errors.${parsed.error}`, { currency }));
    } else if (parsed.status === 'ambiguous') {
      showError(t('limits.errors.ambiguous'));
    } else if (new Decimal(parsed.amount).eq('0')) {
      showError(t('limits.errors.zero'));
    } else {
      saveLimit(parsed.amount);
    }
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="speedometer"
          title={t('limits.monthly')}
          subtitle={
            card.monthlyLimit
              ? formatAmount(card.monthlyLimit, currency)
              : t('limits.none')
          }
          disabled={!isOnline || update.isPending}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      <Sheet
        visible={isSheetOpen}
        title={t('limits.monthly')}
        onClose={() => setIsSheetOpen(false)}
        footer={
          <>
            <Button label={t('limits.save')} onPress={submitInput} />
            {card.monthlyLimit !== null && (
              <Button
                variant="text"
                label={t('limits.remove')}
                onPress={() => saveLimit(null)}
              />
            )}
          </>
        }
      >
        <TextField
          label={t('limits.amount', { currency })}
          hint={t('limits.amountHint')}
          error={input.error}
          value={input.text}
          onChangeText={text => setInput({ text })}
          onSubmitEditing={submitInput}
          keyboardType="decimal-pad"
          autoFocus
        />
      </Sheet>
    </>
  );
}
