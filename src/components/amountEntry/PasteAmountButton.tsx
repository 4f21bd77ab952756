import { parseAmountInput } from '@orilla/contract/amountInput';
import { DECIMAL_PLACES, type Currency } from '@orilla/contract/currency';
import Clipboard from '@react-native-clipboard/clipboard';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAmountFormat } from '../../hooks/useAmountFormat';
import { showToast } from '../../utils/showToast';
import IconButton from '../IconButton';
import SelectSheet from '../SelectSheet';

interface PasteAmountButtonProps {
  currency: Currency;
  disabled: boolean;
  onPaste(amount: string): void;
}

/** Pastes an amount, and asks which is meant if the text has two readings. */
function PasteAmountButton({
  currency,
  disabled,
  onPaste,
}: PasteAmountButtonProps): ReactElement {
  const { t } = useTranslation('amountEntry');
  const { formatAmount } = useAmountFormat();
  const [candidates, setCandidates] = useState<string[]>([]);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function pasteAmount(): Promise<void> {
    const result = parseAmountInput(await Clipboard.getString(), currency);
    if (result.status === 'valid') {
      onPaste(result.amount);
    } else if (result.status === 'ambiguous') {
      setCandidates(result.candidates);
      setIsSheetVisible(true);
    } else {
      showToast({
        tone: 'warning',
        title: t('paste.refused'),
        message: t(`paste.errors.${result.error}`, {
          currency,
          places: DECIMAL_PLACES[currency],
        }),
      });
    }
  }

  return (
    <>
      <IconButton
        icon="content-paste"
        label={t('paste.label')}
        disabled={disabled}
        onPress={pasteAmount}
      />
      <SelectSheet
        visible={isSheetVisible}
        title={t('paste.question')}
        options={candidates.map(amount => ({
          value: amount,
          label: formatAmount(amount, currency),
        }))}
        value={null}
        onSelect={onPaste}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

export default memo(PasteAmountButton);
