import type { NewTicket } from '@orilla/contract/tickets';
import type { ReactElement } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import SelectField from '../../components/SelectField';
import { useTransactionOptions } from '../../hooks/support/useTransactionOptions';
import { useWallets } from '../../hooks/wallets/useWallets';

const NO_LINK = 'none';

interface TicketLinkFieldsProps {
  control: Control<NewTicket>;
  prefilledTransactionId: string | undefined;
}

export default function TicketLinkFields({
  control,
  prefilledTransactionId,
}: TicketLinkFieldsProps): ReactElement[] {
  const { t } = useTranslation(['support', 'wallets']);
  const transactionOptions = useTransactionOptions(prefilledTransactionId);
  const walletOptions = (useWallets().data?.items ?? []).map(wallet => ({
    value: wallet.id,
    label: t(`wallets:titles.${wallet.currency}`),
  }));
  const links = [
    { name: 'linkedTransactionId', options: transactionOptions },
    { name: 'linkedWalletId', options: walletOptions },
  ] as const;

  return links.map(({ name, options }) => (
    <Controller
      key={name}
      control={control}
      name={name}
      render={({ field }) => (
        <SelectField
          label={t(`form.${name}`)}
          options={[{ value: NO_LINK, label: t('form.noLink') }, ...options]}
          value={field.value ?? NO_LINK}
          onChange={id => field.onChange(id === NO_LINK ? null : id)}
        />
      )}
    />
  ));
}
