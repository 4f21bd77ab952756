import { readEntry, type Entry } from './readEntry';
import { readStatement, type Statement } from './readStatement';
import {
  readStatusReport,
  readTransactionStatus,
  type StatusReport,
  type TransactionStatus,
} from './readStatusReport';
import { findIdentifier } from './values';
import {
  createFileError,
  readXml,
  type ElementHandlers,
  type XmlElement,
} from './xml';

const MAX_STATEMENT_COUNT = 1000;

export interface AccountReport {
  messageType: 'camt.053' | 'camt.054';
  statements: Statement[];
}

export type BankMessage = AccountReport | StatusReport;

/** Version .02 numbers the pages of a message, where version .08 numbers those of each statement. */
function addPageNumber(report: XmlElement, statement: Statement): Statement {
  return {
    ...statement,
    pageNumber:
      statement.pageNumber ?? findIdentifier(report, 'GrpHdr/MsgPgntn/PgNb'),
  };
}

/**
 * Recognises a message by its elements and checks no schema, because real files lack their
 * namespace or exceed a field's length. Rejects with an `ApiError` that names the cause.
 */
export async function readBankMessage(content: Buffer): Promise<BankMessage> {
  // Children close before their parent, which then takes them out of these lists.
  const entries: Entry[] = [];
  const statements: Statement[] = [];
  const statuses: TransactionStatus[] = [];
  const messages: BankMessage[] = [];

  function addStatement(element: XmlElement): void {
    if (statements.length >= MAX_STATEMENT_COUNT) {
      throw createFileError(
        `The file has more than ${MAX_STATEMENT_COUNT} statements`,
      );
    }
    statements.push(readStatement(element, entries.splice(0)));
  }

  function readAccountReport(
    report: XmlElement,
    messageType: AccountReport['messageType'],
  ): AccountReport {
    return {
      messageType,
      statements: statements
        .splice(0)
        .map(statement => addPageNumber(report, statement)),
    };
  }

  const handlers: ElementHandlers = {
    Ntry: element => entries.push(readEntry(element)),
    Stmt: addStatement,
    Ntfctn: addStatement,
    BkToCstmrStmt: element =>
      messages.push(readAccountReport(element, 'camt.053')),
    BkToCstmrDbtCdtNtfctn: element =>
      messages.push(readAccountReport(element, 'camt.054')),
    TxInfAndSts: element => statuses.push(readTransactionStatus(element)),
    CstmrPmtStsRpt: element =>
      messages.push(readStatusReport(element, statuses.splice(0))),
  };
  await readXml(content, handlers);

  const [message] = messages;
  if (!message || messages.length > 1) {
    throw createFileError(
      'The file must hold exactly one camt.053, camt.054 or pain.002 message',
    );
  }
  if (entries.length + statements.length + statuses.length > 0) {
    throw createFileError(
      `The file has entries outside its ${message.messageType} message`,
    );
  }
  return message;
}
