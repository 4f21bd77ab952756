import { Decimal } from '@orilla/contract/amount';
import type { Currency } from '@orilla/contract/currency';
import type { Wallet } from '@orilla/contract/wallets';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { useIsOnline } from '../useIsOnline';
import { useWallets } from '../wallets/useWallets';

interface Outflow {
  from: Currency;
  /** The wallet that a conversion credits. */
  to?: Currency;
  /** Null until it is typed or quoted. */
  fromAmount: string | null;
}

export interface OutflowCheckOptions {
  /** A live event may lower the balance before the request's own reply arrives. */
  isSubmitting?: boolean;
}

export interface OutflowCheck {
  sourceWallet: Wallet | undefined;
  /** Why no amount can leave at present. */
  restriction: string | undefined;
  /** Why this amount cannot leave. */
  amountError: string | undefined;
  isAllowed: boolean;
}

/** Applies the checks that the server would refuse an outflow for, before it is submitted. */
export function useOutflowCheck(
  { from, to, fromAmount }: Outflow,
  { isSubmitting = false }: OutflowCheckOptions = {},
): OutflowCheck {
  const { t } = useTranslation('amountEntry');
  const isOnline = useIsOnline();
  const { data, error } = useWallets();
  const wallets = data?.items ?? [];
  const sourceWallet = wallets.find(wallet => wallet.currency === from);

  function getRestriction(): string | undefined {
    if (!isOnline) {
      return t('restrictions.offline');
    }
    if (error && !data) {
      return getErrorMessage(error);
    }
    for (const { currency, status } of wallets) {
      if (status !== 'active' && (currency === from || currency === to)) {
        return t(`restrictions.${status}`, { currency });
      }
    }
    return undefined;
  }

  const restriction = getRestriction();
  const isKnown = sourceWallet !== undefined && fromAmount !== null;
  const isInsufficient =
    isKnown &&
    !isSubmitting &&
    new Decimal(fromAmount).gt(sourceWallet.availableBalance);

  return {
    sourceWallet,
    restriction,
    amountError: isInsufficient ? t('insufficientBalance') : undefined,
    isAllowed: isKnown && !isInsufficient && restriction === undefined,
  };
}
