import XmlBuilder from 'fast-xml-builder';

// The files that a bank sends: camt.053.001.08, camt.054.001.08 and pain.002.001.10.

const DEFAULT_DATE = '2027-01-04';
const builder = new XmlBuilder({ ignoreAttributes: false, format: true });

interface PaymentInput {
  /** Negative for a debit. */
  amount?: string;
  endToEndId?: string;
  debtorName?: string;
  debtorIban?: string;
  creditorIban?: string;
  remittance?: string;
  returnCode?: string;
}

/** Without `payments`, the entry holds one payment with the entry's own fields. */
export interface EntryInput extends PaymentInput {
  amount: string;
  bankReference?: string;
  status?: 'BOOK' | 'PDNG';
  batchReference?: string;
  payments?: PaymentInput[];
}

export interface StatementInput {
  id: string;
  iban: string;
  date?: string;
  openingBalance?: string;
  closingBalance?: string;
  entries: EntryInput[];
}

interface StatusInput {
  code?: string;
  reasonCode?: string;
}

export interface StatusReportInput extends StatusInput {
  originalMessageId: string;
  payments?: (StatusInput & { endToEndId: string })[];
}

function buildDocument(version: string, body: object): Buffer {
  return Buffer.from(
    builder.build({
      '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
      Document: {
        '@_xmlns': `urn:iso:std:iso:20022:tech:xsd:${version}`,
        ...body,
      },
    }),
  );
}

function toHeader(id: string): object {
  return { MsgId: id, CreDtTm: `${DEFAULT_DATE}T18:00:00Z` };
}

function toMoney(amount: string): object {
  return {
    Amt: { '@_Ccy': 'EUR', '#text': amount.replace('-', '') },
    CdtDbtInd: amount.startsWith('-') ? 'DBIT' : 'CRDT',
  };
}

function toAccount(iban: string | undefined): object | undefined {
  return iban ? { Id: { IBAN: iban } } : undefined;
}

function toDetail(payment: PaymentInput): object {
  const { amount, endToEndId, debtorName, remittance, returnCode } = payment;
  return {
    Refs: { EndToEndId: endToEndId ?? 'NOTPROVIDED' },
    ...(amount && toMoney(amount)),
    RltdPties: {
      Dbtr: debtorName && { Pty: { Nm: debtorName } },
      DbtrAcct: toAccount(payment.debtorIban),
      CdtrAcct: toAccount(payment.creditorIban),
    },
    RmtInf: remittance && { Ustrd: remittance },
    RtrInf: returnCode && { Rsn: { Cd: returnCode } },
  };
}

function toEntry(entry: EntryInput, date: string): object {
  const { amount, bankReference, batchReference, payments = [entry] } = entry;
  return {
    ...toMoney(amount),
    Sts: { Cd: entry.status ?? 'BOOK' },
    BookgDt: { Dt: date },
    AcctSvcrRef: bankReference,
    BkTxCd: '',
    NtryDtls: {
      Btch: batchReference && { PmtInfId: batchReference },
      TxDtls: payments.map(toDetail),
    },
  };
}

function toReport(statement: StatementInput): object {
  const { id, iban, date = DEFAULT_DATE, entries } = statement;
  const balances = {
    OPBD: statement.openingBalance,
    CLBD: statement.closingBalance,
  };
  return {
    Id: id,
    Acct: toAccount(iban),
    Bal: Object.entries(balances).flatMap(([code, amount]) =>
      amount
        ? {
            Tp: { CdOrPrtry: { Cd: code } },
            ...toMoney(amount),
            Dt: { Dt: date },
          }
        : [],
    ),
    Ntry: entries.map(entry => toEntry(entry, date)),
  };
}

export function buildStatement(statement: StatementInput): Buffer {
  return buildDocument('camt.053.001.08', {
    BkToCstmrStmt: {
      GrpHdr: toHeader(statement.id),
      Stmt: toReport(statement),
    },
  });
}

export function buildNotification(notification: StatementInput): Buffer {
  return buildDocument('camt.054.001.08', {
    BkToCstmrDbtCdtNtfctn: {
      GrpHdr: toHeader(notification.id),
      Ntfctn: toReport(notification),
    },
  });
}

function toReason({ reasonCode }: StatusInput): object | undefined {
  return reasonCode ? { Rsn: { Cd: reasonCode } } : undefined;
}

export function buildStatusReport(report: StatusReportInput): Buffer {
  const { originalMessageId, code, payments } = report;
  return buildDocument('pain.002.001.10', {
    CstmrPmtStsRpt: {
      GrpHdr: toHeader('STATUS'),
      OrgnlGrpInfAndSts: {
        OrgnlMsgId: originalMessageId,
        OrgnlMsgNmId: 'pain.001.001.09',
        GrpSts: code,
        StsRsnInf: toReason(report),
      },
      OrgnlPmtInfAndSts: payments && {
        OrgnlPmtInfId: originalMessageId,
        TxInfAndSts: payments.map(payment => ({
          OrgnlEndToEndId: payment.endToEndId,
          TxSts: payment.code,
          StsRsnInf: toReason(payment),
        })),
      },
    },
  });
}
