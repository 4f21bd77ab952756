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
import { nicknameFieldSchema } from '../../utils/nicknameFieldSchema';
import { useApiMutation } from '../useApiMutation';

const formSchema = z
  .object({
    accountText: z
      .string()
      .refine(text => parseAccount(text).status === 'valid'),
    name: beneficiaryNameSchema,
    nickname: nicknameFieldSchema,
    taxId: z.string().trim(),
  })
  .refine(
    ({ accountText, taxId }) =>
      taxId === '' ||
      !acceptsTaxId(parseAccount(accountText)) ||
      normalizeCuit(taxId) !== null,
    { path: ['taxId'] },
  );

type BeneficiaryFormValues = z.output<typeof formSchema>;
export type BeneficiaryFormControl = Control<
  z.input<typeof formSchema>,
  unknown,
  BeneficiaryFormValues
>;

interface BeneficiaryFormOptions {
  defaultCurrency?: Currency;
  /** `amount` is set if the account came in a payment request that names one. */
  onSaved(beneficiary: Beneficiary, amount?: string): void;
}

interface BeneficiaryForm {
  control: BeneficiaryFormControl;
  parsedAccount: ParsedAccount;
  currencies: Currency[];
  currency: Currency | undefined;
  isAddress: boolean;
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
    defaultValues: { accountText: '', name: '', nickname: '', taxId: '' },
  });
  const mutation = useApiMutation(beneficiaryRoutes.createBeneficiary, {
    invalidates: ['/beneficiaries'],
  });
  const [preferredCurrency, setCurrency] = useState(defaultCurrency);
  const accountText = useWatch({ control, name: 'accountText' });
  const parsedAccount = useMemo(() => parseAccount(accountText), [accountText]);
  const isAddress =
    parsedAccount.status === 'valid' && parsedAccount.account.kind === 'crypto';
  const hasTaxIdField = acceptsTaxId(parsedAccount);
  const currencies =
    parsedAccount.status === 'valid' ? getPayableCurrencies(parsedAccount) : [];
  const currency =
    currencies.find(candidate => candidate === preferredCurrency) ??
    currencies[0];

  function saveBeneficiary({
    name,
    nickname,
    taxId,
  }: BeneficiaryFormValues): void {
    if (parsedAccount.status !== 'valid' || !currency) {
      return;
    }
    const { kind, accountRef } = parsedAccount.account;
    const body = {
      name,
      nickname: isAddress || nickname === null ? undefined : nickname,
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
    isAddress,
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
