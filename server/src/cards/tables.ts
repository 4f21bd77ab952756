import type { Card } from '@orilla/contract/cards';

export interface CardRow extends Omit<
  Card,
  'monthlySpent' | 'createdAt' | 'shippedAt'
> {
  createdAt: Date;
  shippedAt: Date | null;
}

declare module '../database/tables' {
  interface Tables {
    cards: CardRow;
  }
}
