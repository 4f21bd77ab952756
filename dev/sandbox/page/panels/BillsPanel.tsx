import { useState, type ReactElement } from 'react';
import { NATIONAL_BILLERS } from '../../../samples/billers/billerNames';
import {
  BILL_SCENARIOS,
  generateCustomerRef,
  type BillScenario,
} from '../../bills/scenarios';
import CopyButton from '../components/CopyButton';
import Panel from '../components/Panel';

const [[EXAMPLE_BILLER_NAME]] = NATIONAL_BILLERS.AR;

function generateRows(): { label: string; customerRef: string }[] {
  return Object.entries(BILL_SCENARIOS).map(([scenario, { label }]) => ({
    label,
    customerRef: generateCustomerRef(scenario as BillScenario),
  }));
}

export default function BillsPanel(): ReactElement {
  const [rows, setRows] = useState(generateRows);

  return (
    <Panel title="Bills and top-ups" icon="receipt-text-outline">
      <p className="muted">
        Every biller is an invented sample. Choose one, such as{' '}
        {EXAMPLE_BILLER_NAME}, and paste a reference. Its last four digits
        decide what happens; any other reference owes one invoice a month.
      </p>
      <ul className="rows">
        {rows.map(({ label, customerRef }) => (
          <li key={label} className="row">
            <span className="grow">{label}</span>
            <CopyButton text={customerRef} variant="code" />
          </li>
        ))}
      </ul>
      <button type="button" onClick={() => setRows(generateRows())}>
        New references
      </button>
      <p className="muted">
        Schools take an amount that you enter. A top-up is refused if the number
        ends in {BILL_SCENARIOS.refusal.suffix}, and times out if it ends in{' '}
        {BILL_SCENARIOS.timeout.suffix}.
      </p>
    </Panel>
  );
}
