import { randomBytes, randomInt } from 'node:crypto';
import { Decimal } from '@orilla/contract/amount';
import { CURRENCIES } from '@orilla/contract/currency';
import { createSession } from '../../../server/src/auth/createSession';
import type { ServerContext } from '../../../server/src/context';
import { assertValidPrecision } from '../../../server/src/ledger/amounts';
import { createProfile } from '../../../server/src/profiles/createProfile';
import { DEFAULT_RAILS, deliverDeposit } from '../balances/railMovements';
import { insertActiveIban } from '../ibans/insertActiveIban';
import { SANDBOX_PIN, type Account, type AccountRequest } from './contract';

export async function createAccount(
  context: ServerContext,
  { kycStatus = 'none', hasIban, balances = {}, ...details }: AccountRequest,
): Promise<Account> {
  const deposits = CURRENCIES.map(currency => ({
    currency,
    amount: balances[currency] ?? '0',
  })).filter(({ amount }) => new Decimal(amount).gt('0'));
  for (const { currency, amount } of deposits) {
    assertValidPrecision(amount, currency);
  }

  const { id, email, phone } = await createProfile(context, {
    email: `holder-${randomBytes(5).toString('hex')}@example.com`,
    phone: `+346${randomInt(10_000_000, 100_000_000)}`,
    fullName: 'Ana Ejemplo',
    birthDate: '1990-05-17',
    residenceCountry: 'ES',
    homeCountry: 'AR',
    locale: 'en',
    pin: SANDBOX_PIN,
    ...details,
  });
  await context.database
    .updateTable('profiles')
    .set({ kycStatus })
    .where('id', '=', id)
    .execute();
  if (hasIban) {
    await insertActiveIban(context, id);
  }
  for (const { currency, amount } of deposits) {
    await deliverDeposit(context, {
      rail: DEFAULT_RAILS[currency],
      key: `${id}:${currency}`,
      profileId: id,
      currency,
      amount,
      counterparty: 'Sandbox Bank',
    });
  }
  const { token, refreshToken } = await createSession(context, {
    email,
    isPinProved: true,
  });
  return { profileId: id, email, phone, token, refreshToken, pin: SANDBOX_PIN };
}
