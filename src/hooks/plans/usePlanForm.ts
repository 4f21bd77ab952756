import type { Currency } from '@orilla/contract/currency';
import { getItemKey, requiresConfirmation } from '@orilla/contract/planRules';
import {
  planRoutes,
  type Plan,
  type PlanItem,
  type PlanSchedule,
} from '@orilla/contract/plans';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../contexts/ApiContext';
import type { PlanParams } from '../../navigation/flows/plans';
import type { ScreenProps } from '../../navigation/types';
import type { PlanDraft } from '../../types/PlanDraft';
import { findLargestBalance } from '../../utils/defaultWallets';
import { useConfirmation } from '../useConfirmation';
import { useWallets } from '../wallets/useWallets';
import { usePlanMutation } from './usePlanMutation';

interface PlanForm {
  draft: PlanDraft;
  isDirty: boolean;
  isSaving: boolean;
  error: Error | null;
  removeItem(item: PlanItem): void;
  setFundingCurrency(currency: Currency): void;
  setSchedule(schedule: PlanSchedule | null): void;
  submitForm(): void;
}

/** Appends `item`, or replaces the item that has the same payee. */
function mergeItem(items: PlanItem[], item: PlanItem): PlanItem[] {
  const itemsByKey = new Map(
    [...items, item].map(entry => [getItemKey(entry), entry]),
  );
  return [...itemsByKey.values()];
}

/** Edits a draft of `plan`, so that any number of changes takes at most one confirmation. */
export function usePlanForm(
  plan: Plan | null,
  { currency, item, costCap }: PlanParams['PlanEdit'],
): PlanForm {
  const { t } = useTranslation('plans');
  const navigation = useNavigation<ScreenProps<'PlanEdit'>['navigation']>();
  const api = useApi();
  const runConfirmed = useConfirmation();
  const wallets = useWallets().data?.items ?? [];
  const [initialDraft] = useState<PlanDraft>({
    items: plan?.items ?? [],
    fundingCurrency:
      plan?.fundingCurrency ?? findLargestBalance(wallets) ?? currency,
    costCap: plan?.costCap ?? null,
    schedule: plan?.schedule ?? null,
  });
  const [storedDraft, setDraft] = useState(initialDraft);
  // A refetch of `plan` can reveal a removed payee after the draft has started.
  const removedKeys =
    plan?.items.filter(({ isRemoved }) => isRemoved).map(getItemKey) ?? [];
  const draft = {
    ...storedDraft,
    items: storedDraft.items.filter(
      entry => !removedKeys.includes(getItemKey(entry)),
    ),
  };

  const saving = usePlanMutation(() => {
    const params = { currency };
    return requiresConfirmation(plan ?? undefined, draft)
      ? runConfirmed(
          confirmation =>
            api.request(planRoutes.savePlan, {
              params,
              body: { ...draft, confirmation },
            }),
          { title: t('edit.confirm') },
        )
      : api.request(planRoutes.savePlan, { params, body: draft });
  });

  useEffect(() => {
    if (item || costCap) {
      setDraft(current => ({
        ...current,
        items: item ? mergeItem(current.items, item) : current.items,
        costCap: costCap ?? current.costCap,
      }));
      navigation.replaceParams({ currency });
    }
  }, [navigation, currency, item, costCap]);

  return {
    draft,
    isDirty: storedDraft !== initialDraft,
    isSaving: saving.isPending,
    error: saving.error,
    removeItem(removedItem) {
      setDraft({
        ...draft,
        items: draft.items.filter(entry => entry !== removedItem),
      });
    },
    setFundingCurrency(fundingCurrency) {
      // The cap is an amount of the previous wallet's currency.
      if (fundingCurrency !== draft.fundingCurrency) {
        setDraft({ ...draft, fundingCurrency, costCap: null });
      }
    },
    setSchedule(schedule) {
      setDraft({ ...draft, schedule, costCap: schedule && draft.costCap });
    },
    submitForm() {
      saving.mutate(undefined, {
        onSuccess: savedPlan =>
          savedPlan && navigation.popTo('Plan', { currency }),
      });
    },
  };
}
