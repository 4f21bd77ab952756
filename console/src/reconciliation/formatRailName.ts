import type { RailName } from '@orilla/contract/staff/reconciliation';

const RAIL_LABELS: Record<RailName, string> = {
  SEPA: 'SEPA',
  AR: 'Argentina',
  PE: 'Peru',
  bills: 'Bills and top-ups',
  cards: 'Cards',
  TRC20: 'TRON (TRC-20)',
  ERC20: 'Ethereum (ERC-20)',
};

export function formatRailName(rail: string): string {
  return RAIL_LABELS[rail as RailName] ?? rail;
}
