import {
  formatPriceMove,
  treasuryCurrencySchema,
  type PriceChange,
} from '@orilla/contract/staff/treasury';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import ChoiceFilter from '../components/ChoiceFilter';
import PagedTable from '../components/PagedTable';
import Timestamp from '../components/Timestamp';
import { formatPrice } from './formatPrice';

const Column = DataTable.Col<PriceChange>;

export default function PriceHistoryTable(): ReactElement {
  return (
    <PagedTable
      filterInputs={
        <ChoiceFilter
          source="currency"
          values={treasuryCurrencySchema.options}
        />
      }
      emptyMessage="Staff haven’t set a price yet."
    >
      <Column
        label="Time"
        render={change => <Timestamp value={change.createdAt} />}
      />
      <Column label="Currency" render={change => change.currency} />
      <Column
        label="Per euro"
        align="right"
        render={change => formatPrice(change.unitsPerEuro)}
      />
      <Column
        label="Change"
        align="right"
        render={({ previousUnitsPerEuro, unitsPerEuro }) =>
          previousUnitsPerEuro &&
          formatPriceMove(previousUnitsPerEuro, unitsPerEuro)
        }
      />
      <Column label="Set by" render={change => change.staffName} />
      <Column label="Approved by" render={change => change.approverName} />
    </PagedTable>
  );
}
