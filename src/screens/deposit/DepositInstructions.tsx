import type { Currency } from '@orilla/contract/currency';
import type { ReactElement } from 'react';
import { useDepositInstructions } from '../../hooks/deposit/useDepositInstructions';
import DepositInstructionsView from './DepositInstructionsView';

interface DepositInstructionsProps {
  currency: Currency;
}

/** Loads and shows the account or address that credits a wallet. */
export default function DepositInstructions({
  currency,
}: DepositInstructionsProps): ReactElement {
  const deposit = useDepositInstructions(currency);
  return <DepositInstructionsView deposit={deposit} />;
}
