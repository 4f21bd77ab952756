import {
  arrivalRuleRoutes,
  type ArrivalRule,
} from '@orilla/contract/arrivalRules';
import { CURRENCIES, type Stablecoin } from '@orilla/contract/currency';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ChipGroup from '../../components/ChipGroup';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { useApiMutation } from '../../hooks/useApiMutation';
import { getErrorMessage } from '../../i18n/getErrorMessage';

const PERCENTS = ['25', '50', '75', '100'];

interface ArrivalRuleSheetProps {
  visible: boolean;
  currency: Stablecoin;
  rule: ArrivalRule | undefined;
  onClose(): void;
}

export default function ArrivalRuleSheet({
  visible,
  currency,
  rule,
  onClose,
}: ArrivalRuleSheetProps): ReactElement {
  const { t } = useTranslation('getPaid');
  const [edits, setEdits] = useState<Partial<ArrivalRule>>({});
  const { targetCurrency = currency, percent = 100 } = { ...rule, ...edits };
  const isConverting = targetCurrency !== currency;
  const mutationOptions = {
    invalidates: [arrivalRuleRoutes.listArrivalRules.path],
    onSuccess: onClose,
  };
  const update = useApiMutation(
    arrivalRuleRoutes.setArrivalRule,
    mutationOptions,
  );
  const deletion = useApiMutation(
    arrivalRuleRoutes.deleteArrivalRule,
    mutationOptions,
  );
  const { error, isPending } = isConverting ? update : deletion;

  function saveRule(): void {
    const params = { currency };
    if (isConverting) {
      update.mutate({ params, body: { targetCurrency, percent } });
    } else {
      deletion.mutate({ params });
    }
  }

  function resetState(): void {
    setEdits({});
    update.reset();
    deletion.reset();
  }

  return (
    <Sheet
      visible={visible}
      title={t('arrival.title', { currency })}
      onClose={onClose}
      onHidden={resetState}
      footer={
        <Button label={t('save')} loading={isPending} onPress={saveRule} />
      }
    >
      <ChipGroup
        label={t('arrival.target')}
        options={[
          { value: currency, label: t('arrival.noConversion') },
          ...CURRENCIES.filter(value => value !== currency).map(value => ({
            value,
            label: value,
          })),
        ]}
        value={targetCurrency}
        onChange={value => setEdits({ ...edits, targetCurrency: value })}
      />
      {isConverting && (
        <ChipGroup
          label={t('arrival.share')}
          options={PERCENTS.map(value => ({
            value,
            label: t('arrival.percent', { percent: value }),
          }))}
          value={String(percent)}
          onChange={value => setEdits({ ...edits, percent: Number(value) })}
        />
      )}
      <Text variant="caption" color="muted">
        {t('arrival.explanation', { currency })}
      </Text>
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
    </Sheet>
  );
}
