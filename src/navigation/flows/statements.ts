import type { Currency } from '@orilla/contract/currency';
import MonthlyTotalsScreen from '../../screens/activity/MonthlyTotalsScreen';
import BalanceLetterScreen from '../../screens/statements/BalanceLetterScreen';
import StatementScreen from '../../screens/statements/StatementScreen';
import type { FlowScreens } from '../types';

export type StatementParams = {
  Statement: { currency: Currency } | undefined;
  BalanceLetter: undefined;
  MonthlyTotals: undefined;
};

export const statementScreens: FlowScreens<StatementParams> = {
  Statement: StatementScreen,
  BalanceLetter: BalanceLetterScreen,
  MonthlyTotals: MonthlyTotalsScreen,
};
