import { Decimal } from '@orilla/contract/amount';
import type { StatementTotals } from '@orilla/contract/staff/bankFiles';
import type { BankMessage } from '../iso20022/readBankMessage';
import { isDebit, type Statement } from '../iso20022/readStatement';

function computeStatementTotals({
  account,
  entries,
  closingBalance,
}: Statement): StatementTotals[] {
  const totalsByCurrency = new Map<string, StatementTotals>();

  function ensureTotals(currency: string): StatementTotals {
    const totals = totalsByCurrency.get(currency) ?? {
      account,
      currency,
      entryCount: 0,
      creditTotal: '0',
      debitTotal: '0',
      closingBalance: null,
    };
    totalsByCurrency.set(currency, totals);
    return totals;
  }

  for (const entry of entries.filter(({ isBooked }) => isBooked)) {
    const totals = ensureTotals(entry.currency);
    const side = isDebit(entry) ? 'debitTotal' : 'creditTotal';
    totals[side] = new Decimal(entry.amount).abs().plus(totals[side]).toFixed();
    totals.entryCount++;
  }
  if (closingBalance) {
    ensureTotals(closingBalance.currency).closingBalance =
      closingBalance.amount;
  }
  return [...totalsByCurrency.values()];
}

export function computeTotals(message: BankMessage): StatementTotals[] {
  return message.messageType === 'pain.002'
    ? []
    : message.statements.flatMap(computeStatementTotals);
}
