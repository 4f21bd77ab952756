import { zodResolver } from '@hookform/resolvers/zod';
import {
  getPayableCurrencies,
  type ParsedAccount,
} from '@orilla/contract/accounts/account';
import { normalizeCuit } from '@orilla/contract/accounts/cuit';
import { parseAccount } from '@orilla/contract/accounts/parseAccount';
import {
  beneficiaryNameSchema,
  beneficiaryRoutes,
  type Beneficiary,
} from '@orilla/contract/beneficiaries';
import type { Currency } from '@orilla/contract/currency';
import { useMemo, useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';
import { useApiMutation } from '../useApiMutation';

const formSchema = z
  .object({
    accountText: z
      .string()
      .refine(text => parseAccount(text).status === 'valid'),
    name: beneficiaryNameSchema,
    taxId: z.string().trim(),
  })
  .refine(
    ({ accountText, taxId }) =>
      taxId === '' ||
      !acceptsTaxId(parseAccount(accountText)) ||
      normalizeCuit(taxId) !== null,
    { path: ['taxId'] },
  );

export type BeneficiaryFormValues = z.infer<typeof formSchema>;

interface BeneficiaryFormOptions {
  defaultCurrency?: Currency;
  /** `amount` is set if the account came in a payment request that names one. */
  onSaved(beneficiary: Beneficiary, amount?: string): void;
}

interface BeneficiaryForm {
  control: Control<BeneficiaryFormValues>;
  parsedAccount: ParsedAccount;
  currencies: Currency[];
  currency: Currency | undefined;
  hasTaxIdField: boolean;
  isDirty: boolean;
  isSaving: boolean;
  error: Error | null;
  setCurrency(currency: Currency): void;
  suggestName(name: string): void;
  submitForm(): void;
}

function acceptsTaxId(parsed: ParsedAccount): boolean {
  return parsed.status === 'valid' && parsed.account.kind === 'ar_cbu';
}

export function useBeneficiaryForm({
  defaultCurrency,
  onSaved,
}: BeneficiaryFormOptions): BeneficiaryForm {
  const { control, formState, getValues, handleSubmit, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { accountText: '', name: '', taxId: '' },
  });
  const mutation = useApiMutation(beneficiaryRoutes.createBeneficiary, {
    invalidates: ['/beneficiaries'],
  });
  const [preferredCurrency, setCurrency] = useState(defaultCurrency);
  const accountText = useWatch({ control, name: 'accountText' });
  const parsedAccount = useMemo(() => parseAccount(accountText), [accountText]);
  const hasTaxIdField = acceptsTaxId(parsedAccount);
  const currencies =
    parsedAccount.status === 'valid' ? getPayableCurrencies(parsedAccount) : [];
  const currency =
    currencies.find(candidate => candidate === preferredCurrency) ??
    currencies[0];

  function saveBeneficiary({ name, taxId }: BeneficiaryFormValues): void {
    if (parsedAccount.status !== 'valid' || !currency) {
      return;
    }
    const { kind, accountRef } = parsedAccount.account;
    const body = {
      name,
      kind,
      accountRef,
      currency,
      taxId: hasTaxIdField && taxId !== '' ? taxId : undefined,
    };
    mutation.mutate(
      { body },
      { onSuccess: beneficiary => onSaved(beneficiary, parsedAccount.amount) },
    );
  }

  return {
    control,
    parsedAccount,
    currencies,
    currency,
    hasTaxIdField,
    isDirty: formState.isDirty,
    isSaving: mutation.isPending,
    error: mutation.error,
    setCurrency,
    suggestName(name) {
      if (getValues('name') === '') {
        setValue('name', name, { shouldValidate: true });
      }
    },
    submitForm: handleSubmit(saveBeneficiary),
  };
}
