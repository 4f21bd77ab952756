import { MAX_ACCOUNT_TEXT_LENGTH } from '../beneficiaries';
import { normalizePastedText } from '../text';
import { rejectAccount, type ParsedAccount } from './account';
import { CBU_LENGTH, parseAlias, parseCbu } from './cbu';
import { CCI_LENGTH, parseCci } from './cci';
import { isEpcQr, parseEpcQr } from './epcQr';
import { parseEthereumUri } from './ethereumUri';
import { parseEvmAddress } from './evm';
import { findAccountRefs } from './findAccountRefs';
import { getIbanLength, parseIban } from './iban';
import { parseTronAddress } from './tron';

const SEPARATOR_PATTERN = /[ .\u2010-\u2015-]/g;
// Without a delimiter, a label counts only before more characters than an alias has.
const LABEL_PATTERN = /^(?:iban|cbu|cvu|cci)(?:[: ]+|(?=[\w ]{18}))/i;
// These chains share Ethereum's address format, so only the surrounding text identifies them.
const OTHER_EVM_CHAIN_PATTERN =
  /\b(?:bep[ -]?20|bsc|bnb|smart ?chain|polygon|matic|arbitrum|arb1|optimism|oeth|avalanche|avax|base|celo)\b|(?:eip155:|@)(?!1\b)\d+\b/i;
const OTHER_CHAIN_URI_PATTERN = /^(?:bitcoin|lightning|litecoin|solana|ton):/i;
// An alias with fewer digits may begin like an IBAN, as "mc1985" does.
const MIN_IBAN_DIGIT_COUNT = 7;
// With more digits, the text is an account number with a mistyped character.
const MAX_ALIAS_DIGIT_COUNT = 15;

/** Identifies the one payable account in typed, pasted or scanned text. */
export function parseAccount(input: string): ParsedAccount {
  if (input.length > MAX_ACCOUNT_TEXT_LENGTH) {
    return rejectAccount('unrecognized');
  }
  const text = normalizePastedText(input);
  if (text === '') {
    return rejectAccount('empty');
  }
  if (isEpcQr(input)) {
    return parseEpcQr(input);
  }
  const ethereumUri = /\bethereum:\S+/i.exec(text)?.[0];
  if (ethereumUri) {
    return parseEthereumUri(ethereumUri);
  }
  if (isOtherChain(text)) {
    return rejectAccount('unsupported_chain');
  }
  const result = parseAccountRef(text.replace(LABEL_PATTERN, ''));
  return result.status === 'valid' ? result : (parseMessage(input) ?? result);
}

function isOtherChain(text: string): boolean {
  return (
    OTHER_CHAIN_URI_PATTERN.test(text) ||
    (/\b0x/i.test(text) && OTHER_EVM_CHAIN_PATTERN.test(text))
  );
}

function parseMessage(message: string): ParsedAccount | undefined {
  const [accountRef, ...otherRefs] = new Set(findAccountRefs(message));
  if (otherRefs.length > 0) {
    return rejectAccount('multiple_accounts');
  }
  return accountRef === undefined ? undefined : parseAccountRef(accountRef);
}

/** Selects the parser by shape, so that a mistyped account gets its own kind's problem. */
function parseAccountRef(text: string): ParsedAccount {
  const compact = text.replace(SEPARATOR_PATTERN, '');
  const digitCount = compact.replace(/\D/g, '').length;
  if (/^\d+$/.test(compact)) {
    return parseDigits(compact);
  }
  if (/^0x\w*$/i.test(compact)) {
    return parseEvmAddress(compact);
  }
  // The IBANs that begin with T have at most 26 characters.
  if (/^t\w{29,35}$/i.test(compact)) {
    return parseTronAddress(compact);
  }
  const hasDottedWord = /\.[a-z]{3}/.test(text);
  if (
    hasIbanShape(compact) &&
    digitCount >= MIN_IBAN_DIGIT_COUNT &&
    !hasDottedWord
  ) {
    return parseIban(compact);
  }
  return digitCount > MAX_ALIAS_DIGIT_COUNT
    ? rejectAccount('unrecognized')
    : parseAlias(text);
}

function hasIbanShape(text: string): boolean {
  return (
    /^[a-z]{2}\d{2}\w*$/i.test(text) &&
    getIbanLength(text.slice(0, 2)) !== undefined
  );
}

function parseDigits(digits: string): ParsedAccount {
  switch (digits.length) {
    case CBU_LENGTH:
      return parseCbu(digits);
    case CCI_LENGTH:
      return parseCci(digits);
    default:
      return rejectAccount('digit_count');
  }
}
