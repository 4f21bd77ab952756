/** The last four digits of a customer reference choose what the biller does. */
export const BILL_SCENARIOS = {
  fixedAmount: { suffix: '4500', label: '4,500 ARS owed (45 PEN in Peru)' },
  severalInvoices: { suffix: '0003', label: 'Three invoices, two overdue' },
  nothingOwed: { suffix: '0000', label: 'Nothing owed' },
  unknownCustomer: { suffix: '0404', label: 'Unknown reference' },
  billerDown: { suffix: '0503', label: 'The biller is down' },
  amountChanged: { suffix: '0409', label: 'The amount changes' },
  refusal: { suffix: '0422', label: 'The payment is refused' },
  timeout: { suffix: '0504', label: 'Timeout, then paid' },
};

export type BillScenario = keyof typeof BILL_SCENARIOS;

export function hasScenario(
  reference: string,
  scenario: BillScenario,
): boolean {
  return reference.endsWith(BILL_SCENARIOS[scenario].suffix);
}

/** Returns ten digits. They are random, because each invoice can be paid only once. */
export function generateCustomerRef(scenario: BillScenario): string {
  const prefix = 100_000 + Math.floor(Math.random() * 900_000);
  return `${prefix}${BILL_SCENARIOS[scenario].suffix}`;
}
