import { findIdentifier, readIdentifier } from './values';
import {
  findElements,
  findText,
  getText,
  requireElement,
  type XmlElement,
} from './xml';

export interface PaymentStatus {
  /** An ISO external status code, such as `ACSC` or `RJCT`. */
  code?: string;
  reasonCodes: string[];
  bankReference?: string;
}

export interface TransactionStatus extends PaymentStatus {
  endToEndId?: string;
}

export interface StatusReport {
  messageType: 'pain.002';
  originalMessageId: string;
  batchStatus: PaymentStatus;
  transactionStatuses: TransactionStatus[];
}

function readReasonCodes(element: XmlElement): string[] {
  return findElements(element, 'StsRsnInf/Rsn/Cd').map(getText);
}

export function readTransactionStatus(element: XmlElement): TransactionStatus {
  return {
    endToEndId: findIdentifier(element, 'OrgnlEndToEndId', 'OrgnlInstrId'),
    code: findText(element, 'TxSts'),
    reasonCodes: readReasonCodes(element),
    bankReference: findIdentifier(element, 'AcctSvcrRef'),
  };
}

/** Our batches have one `PmtInf`, so its status and the group's both apply to the whole batch. */
export function readStatusReport(
  report: XmlElement,
  transactionStatuses: TransactionStatus[],
): StatusReport {
  const group = requireElement(report, 'OrgnlGrpInfAndSts');
  return {
    messageType: 'pain.002',
    originalMessageId: readIdentifier(requireElement(group, 'OrgnlMsgId')),
    batchStatus: {
      code: findText(
        report,
        'OrgnlPmtInfAndSts/PmtInfSts',
        'OrgnlGrpInfAndSts/GrpSts',
      ),
      reasonCodes: [
        group,
        ...findElements(report, 'OrgnlPmtInfAndSts'),
      ].flatMap(readReasonCodes),
    },
    transactionStatuses,
  };
}
