import { getItemKey } from '@orilla/contract/planRules';
import type { PlanCurrency } from '@orilla/contract/plans';
import type { ReactElement } from 'react';
import ListGroup from '../../components/ListGroup';
import PlanItemRow, { type PartialPlanLine } from './PlanItemRow';

interface PlanLineListProps {
  currency: PlanCurrency;
  lines: PartialPlanLine[];
}

export default function PlanLineList({
  currency,
  lines,
}: PlanLineListProps): ReactElement {
  return (
    <ListGroup>
      {lines.map(line => (
        <PlanItemRow
          key={getItemKey(line.item)}
          currency={currency}
          line={line}
        />
      ))}
    </ListGroup>
  );
}
