import {
  findIban,
  findIdentifier,
  readCode,
  readDate,
  readMoney,
  requireMoney,
  type Money,
} from './values';
import {
  findElement,
  findElements,
  findText,
  getText,
  requireElement,
  type XmlElement,
} from './xml';

/** Bank transaction subfamilies: reversal due to a payment return, or to a cancellation request. */
const RETURN_SUBFAMILIES = ['RRTN', 'RPCR'];
const REMITTANCE_PATHS = [
  'RmtInf/Ustrd',
  'RmtInf/Strd/CdtrRefInf/Ref',
  'RmtInf/Strd/AddtlRmtInf',
];

interface Party {
  name?: string;
  iban?: string;
}

export interface EntryDetail {
  /** An entry's only detail may leave it out. */
  money?: Money;
  endToEndId?: string;
  debtor: Party;
  creditor: Party;
  remittance?: string;
  isReturn: boolean;
  returnCode?: string;
}

/** One booking on the account, which can hold several payments. */
export interface Entry extends Money {
  isBooked: boolean;
  bookingDate?: string;
  bankReference?: string;
  /** The identifier of the payment batch that the entry books as one amount. */
  batchReference?: string;
  /** The bank states that the entry holds several payments, which `details` need not list. */
  isBatch: boolean;
  isReturn: boolean;
  description?: string;
  details: EntryDetail[];
}

function hasReturnSubfamily(element: XmlElement): boolean {
  return RETURN_SUBFAMILIES.includes(
    findText(element, 'BkTxCd/Domn/Fmly/SubFmlyCd') ?? '',
  );
}

function readParty(detail: XmlElement, role: 'Dbtr' | 'Cdtr'): Party {
  return {
    name: findText(detail, `RltdPties/${role}/Pty/Nm`, `RltdPties/${role}/Nm`),
    iban: findIban(detail, `RltdPties/${role}Acct`),
  };
}

function readDetail(detail: XmlElement, entry: XmlElement): EntryDetail {
  const amount = findElement(detail, 'Amt', 'AmtDtls/TxAmt/Amt');
  const indicator =
    findElement(detail, 'CdtDbtInd') ?? requireElement(entry, 'CdtDbtInd');
  const remittanceLines = REMITTANCE_PATHS.flatMap(path =>
    findElements(detail, path),
  );
  return {
    money: amount && readMoney(amount, indicator),
    endToEndId: findIdentifier(detail, 'Refs/EndToEndId'),
    debtor: readParty(detail, 'Dbtr'),
    creditor: readParty(detail, 'Cdtr'),
    remittance: remittanceLines.map(getText).join(' ') || undefined,
    isReturn:
      hasReturnSubfamily(detail) || findElement(detail, 'RtrInf') !== undefined,
    returnCode: findText(detail, 'RtrInf/Rsn/Cd'),
  };
}

/** Reads an `Ntry` of version .02 or .08. */
export function readEntry(entry: XmlElement): Entry {
  const status = readCode(requireElement(entry, 'Sts/Cd', 'Sts'), [
    'BOOK',
    'PDNG',
    'INFO',
    'FUTR',
  ]);
  const bookingDate = findElement(entry, 'BookgDt');
  const isReversal = ['true', '1'].includes(findText(entry, 'RvslInd') ?? '');
  return {
    ...requireMoney(entry),
    isBooked: status === 'BOOK',
    bookingDate: bookingDate && readDate(bookingDate),
    // NtryRef is not used: some banks number it from 1 in each file.
    bankReference: findIdentifier(
      entry,
      'AcctSvcrRef',
      'NtryDtls/TxDtls/Refs/AcctSvcrRef',
    ),
    batchReference: findIdentifier(
      entry,
      'NtryDtls/Btch/PmtInfId',
      'NtryDtls/Btch/MsgId',
      'NtryDtls/TxDtls/Refs/PmtInfId',
    ),
    isBatch: Number(findText(entry, 'NtryDtls/Btch/NbOfTxs')) > 1,
    isReturn: isReversal || hasReturnSubfamily(entry),
    description: findText(entry, 'AddtlNtryInf'),
    details: findElements(entry, 'NtryDtls/TxDtls').map(detail =>
      readDetail(detail, entry),
    ),
  };
}
