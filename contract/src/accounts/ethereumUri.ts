import { amountSchema, Decimal, toAmountString } from '../amount';
import { DECIMAL_PLACES, type Stablecoin } from '../currency';
import { rejectAccount, type ParsedAccount } from './account';
import { findErc20Token, parseEvmAddress } from './evm';

const MAINNET_CHAIN_ID = 1;
// ethereum:[pay-]target[@chainId][/functionName][?query]
const URI_PATTERN =
  /^ethereum:(?:pay-)?([^@/?]+)(?:@(\w+))?(?:\/([^?]*))?(?:\?(.*))?$/i;
const NUMBER_PATTERN = /^\d{1,30}(?:\.\d{1,30})?(?:e\+?\d{1,2})?$/i;

/** Parses an EIP-681 URI that names an address or a transfer of a supported token. */
export function parseEthereumUri(uri: string): ParsedAccount {
  const [, target, chainId = MAINNET_CHAIN_ID, functionName, query = ''] =
    URI_PATTERN.exec(uri) ?? [];
  const parameters = parseQuery(query);
  if (target === undefined || parameters === null) {
    return rejectAccount('invalid_payment_request');
  }
  // Some wallets write the chain id in hexadecimal.
  if (Number(chainId) !== MAINNET_CHAIN_ID) {
    return rejectAccount('unsupported_chain');
  }
  const isEtherRequested = /[1-9]/.test(parameters.get('value') ?? '');
  if (isEtherRequested) {
    return rejectAccount('unsupported_token');
  }
  if (!functionName) {
    return parseEvmAddress(target);
  }
  return functionName === 'transfer'
    ? parseTokenTransfer(target, parameters)
    : rejectAccount('invalid_payment_request');
}

function parseTokenTransfer(
  contract: string,
  parameters: Map<string, string>,
): ParsedAccount {
  const payee = parseEvmAddress(parameters.get('address') ?? '');
  if (payee.status === 'invalid') {
    return payee;
  }
  const currency = findErc20Token(contract);
  if (!currency) {
    return rejectAccount('unsupported_token');
  }
  const minorUnits = parameters.get('uint256');
  if (!minorUnits || minorUnits === '0') {
    return { ...payee, currency };
  }
  const amount = convertMinorUnits(minorUnits, currency);
  return amount === null
    ? rejectAccount('invalid_payment_request')
    : { ...payee, currency, amount };
}

function convertMinorUnits(text: string, currency: Stablecoin): string | null {
  if (!NUMBER_PATTERN.test(text)) {
    return null;
  }
  const value = new Decimal(text).times(`1e-${DECIMAL_PLACES[currency]}`);
  const amount = toAmountString(value, currency);
  return value.eq(amount) && amountSchema.safeParse(amount).success
    ? amount
    : null;
}

/** Returns null if a key repeats, since wallets disagree on which value applies. */
function parseQuery(query: string): Map<string, string> | null {
  const parameters = new Map<string, string>();
  for (const pair of query.split('&').filter(Boolean)) {
    const [key = '', value = ''] = pair.split('=');
    if (parameters.has(key)) {
      return null;
    }
    parameters.set(key, value);
  }
  return parameters;
}
