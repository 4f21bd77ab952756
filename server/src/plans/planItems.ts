import { toAmountString } from '@orilla/contract/amount';
import { BILL_CURRENCIES } from '@orilla/contract/billers';
import type { Currency } from '@orilla/contract/currency';
import { ApiError } from '@orilla/contract/errors';
import {
  buildBillItem,
  buildTopupItem,
  buildTransferItem,
  getItemKey,
} from '@orilla/contract/planRules';
import type { PlanItem, PlanItemRequest } from '@orilla/contract/plans';
import {
  getBeneficiary,
  selectBeneficiaries,
} from '../beneficiaries/getBeneficiary';
import { getSavedBill, listSavedBills } from '../bills/savedBills';
import type { Database } from '../database/tables';
import { assertValidPrecision } from '../ledger/amounts';
import { assertWithinBounds } from '../servicePayments/assertWithinBounds';
import { resolveTopup } from '../topups/startTopup';
import type { PlanKey } from './planRecords';
import type { PlanRow } from './tables';

function assertSameCurrency(
  payeeCurrency: Currency,
  planCurrency: Currency,
): void {
  if (payeeCurrency !== planCurrency) {
    throw new ApiError(
      'currency_mismatch',
      `A payee receives ${payeeCurrency}, not ${planCurrency}`,
    );
  }
}

function normalizeAmount(amount: string, currency: Currency): string {
  assertValidPrecision(amount, currency);
  return toAmountString(amount, currency);
}

async function resolveItem(
  database: Database,
  { profileId, currency }: PlanKey,
  request: PlanItemRequest,
): Promise<PlanItem> {
  switch (request.kind) {
    case 'transfer': {
      const beneficiary = await getBeneficiary(
        database,
        profileId,
        request.beneficiaryId,
      );
      assertSameCurrency(beneficiary.currency, currency);
      return buildTransferItem(
        beneficiary,
        normalizeAmount(request.amount, currency),
      );
    }
    case 'bill': {
      const savedBill = await getSavedBill(
        database,
        profileId,
        request.savedBillId,
      );
      const { biller } = savedBill;
      const amount =
        request.amount && normalizeAmount(request.amount, currency);
      assertSameCurrency(BILL_CURRENCIES[biller.country], currency);
      if ((biller.amountMode === 'fetched') !== (amount === null)) {
        throw new ApiError(
          'invalid_request',
          '"amount" must be null if, and only if, the "amountMode" of the biller is "fetched"',
        );
      }
      if (amount !== null) {
        assertWithinBounds(amount, biller);
      }
      return buildBillItem(savedBill, amount);
    }
    case 'topup': {
      const { phone, carrier } = await resolveTopup(
        database,
        profileId,
        request,
      );
      assertSameCurrency(BILL_CURRENCIES[carrier.country], currency);
      return buildTopupItem(
        phone,
        carrier,
        normalizeAmount(request.amount, currency),
      );
    }
  }
}

/** Validates and normalises the items of a plan that is being saved. */
export async function resolveItems(
  database: Database,
  key: PlanKey,
  requests: PlanItemRequest[],
): Promise<PlanItem[]> {
  const items: PlanItem[] = [];
  for (const request of requests) {
    items.push(await resolveItem(database, key, request));
  }
  if (new Set(items.map(getItemKey)).size < items.length) {
    throw new ApiError('invalid_request', '"items" has the same payee twice');
  }
  return items;
}

/** Returns the stored items with the payees' present names, and marks those whose payee is removed. */
export async function listCurrentItems(
  database: Database,
  { profileId, items }: PlanRow,
): Promise<PlanItem[]> {
  const beneficiaryIds = items
    .filter(item => item.kind === 'transfer')
    .map(getItemKey);
  const beneficiaries = await selectBeneficiaries(database, profileId)
    .where(({ eb, fn, val }) => eb('id', '=', fn.any(val(beneficiaryIds))))
    .execute();
  const savedBills = await listSavedBills(database, profileId);

  return items.map(item => {
    switch (item.kind) {
      case 'transfer': {
        const beneficiary = beneficiaries.find(
          ({ id }) => id === item.beneficiaryId,
        );
        return beneficiary
          ? buildTransferItem(beneficiary, item.amount)
          : { ...item, isRemoved: true };
      }
      case 'bill': {
        const savedBill = savedBills.find(({ id }) => id === item.savedBillId);
        return savedBill
          ? buildBillItem(savedBill, item.amount)
          : { ...item, isRemoved: true };
      }
      case 'topup':
        return item;
    }
  });
}
