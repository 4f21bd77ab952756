import { MAX_PLAN_ITEMS, type Plan } from '@orilla/contract/plans';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import WalletSelectSheet from '../../components/amountEntry/WalletSelectSheet';
import Button from '../../components/Button';
import DiscardGuard from '../../components/DiscardGuard';
import Notice from '../../components/Notice';
import PickerField from '../../components/PickerField';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import { usePlanForm } from '../../hooks/plans/usePlanForm';
import { useAmountFormat } from '../../hooks/useAmountFormat';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import type { PlanParams } from '../../navigation/flows/plans';
import AddItemButtons from './AddItemButtons';
import DeletePlanRow from './DeletePlanRow';
import DraftItemList from './DraftItemList';
import ScheduleFields from './ScheduleFields';

interface PlanEditorProps {
  /** Null for a new plan. */
  plan: Plan | null;
  params: PlanParams['PlanEdit'];
}

export default function PlanEditor({
  plan,
  params,
}: PlanEditorProps): ReactElement {
  const { t } = useTranslation(['plans', 'common']);
  const { navigate } = useNavigation();
  const { formatAmount } = useAmountFormat();
  const form = usePlanForm(plan, params);
  const [isWalletSheetOpen, setIsWalletSheetOpen] = useState(false);
  // Stays false while a deleted plan's confirmation sheet closes.
  const [isNewPlan] = useState(plan === null);
  const { currency } = params;
  const { draft } = form;
  const { items, fundingCurrency, costCap, schedule } = draft;
  const hasTooManyItems = items.length > MAX_PLAN_ITEMS;
  const isCapMissing = schedule !== null && costCap === null;

  function openCapScreen(): void {
    navigate('PlanCap', { currency, draft });
  }

  return (
    <Screen
      title={t(isNewPlan ? 'edit.newTitle' : 'edit.title')}
      footer={
        <>
          {hasTooManyItems && (
            <Notice
              tone="warning"
              message={t('edit.tooManyItems', { maximum: MAX_PLAN_ITEMS })}
            />
          )}
          {form.error && (
            <Notice tone="error" message={getErrorMessage(form.error)} />
          )}
          <Button
            label={t(isCapMissing ? 'edit.setCap' : 'edit.save')}
            disabled={items.length === 0 || hasTooManyItems}
            loading={form.isSaving}
            onPress={isCapMissing ? openCapScreen : form.submitForm}
          />
        </>
      }
    >
      <SectionHeader title={t('edit.payments')} />
      <DraftItemList
        currency={currency}
        items={items}
        onRemove={form.removeItem}
      />
      <AddItemButtons
        currency={currency}
        disabled={items.length >= MAX_PLAN_ITEMS}
      />
      <PickerField
        icon="wallet-outline"
        label={t('terms.funding')}
        valueLabel={t(`common:currencies.${fundingCurrency}`)}
        onPress={() => setIsWalletSheetOpen(true)}
      />
      <SectionHeader title={t('terms.schedule')} />
      <ScheduleFields schedule={schedule} onChange={form.setSchedule} />
      {schedule && (
        <PickerField
          icon="speedometer"
          label={t('terms.cap')}
          hint={t('cap.hint')}
          placeholder={t('cap.placeholder')}
          valueLabel={
            costCap === null
              ? undefined
              : formatAmount(costCap, fundingCurrency)
          }
          onPress={openCapScreen}
        />
      )}
      {!isNewPlan && <DeletePlanRow currency={currency} />}
      <WalletSelectSheet
        visible={isWalletSheetOpen}
        title={t('terms.funding')}
        value={fundingCurrency}
        onSelect={form.setFundingCurrency}
        onClose={() => setIsWalletSheetOpen(false)}
      />
      <DiscardGuard isDirty={form.isDirty} />
    </Screen>
  );
}
