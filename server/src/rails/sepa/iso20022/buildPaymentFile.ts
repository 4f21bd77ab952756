import { toAmountString } from '@orilla/contract/amount';
import { formatInTimeZone } from 'date-fns-tz';
import XmlBuilder from 'fast-xml-builder';
import type { Payout } from '../../payout/PayoutRail';
import type { CollectionAccount } from '../CollectionAccount';
import { toIsoIdentifier } from './identifiers';
import { sumAmounts } from './readStatement';
import { toSepaText } from './toSepaText';

const MAX_NAME_LENGTH = 70;
const MAX_REMITTANCE_LENGTH = 140;
const SETTLEMENT_TIME_ZONE = 'Europe/Berlin';

const builder = new XmlBuilder({ ignoreAttributes: false, format: true });

interface PaymentBatch {
  id: string;
  createdAt: Date;
  account: CollectionAccount;
  payouts: Payout[];
}

function toCreditTransfer({
  id,
  amount,
  reference,
  senderName,
  payee,
}: Payout): object {
  const identifier = toIsoIdentifier(id);
  return {
    PmtId: { InstrId: identifier, EndToEndId: identifier },
    Amt: { InstdAmt: { '@_Ccy': 'EUR', '#text': amount } },
    UltmtDbtr: { Nm: toSepaText(senderName, MAX_NAME_LENGTH) },
    Cdtr: { Nm: toSepaText(payee.name, MAX_NAME_LENGTH) },
    CdtrAcct: { Id: { IBAN: payee.accountRef } },
    RmtInf: {
      Ustrd: toSepaText(`${reference} ${senderName}`, MAX_REMITTANCE_LENGTH),
    },
  };
}

/** Builds a pain.001.001.09 message. The schema fixes the order of the elements. */
export function buildPaymentFile({
  id,
  createdAt,
  account,
  payouts,
}: PaymentBatch): Buffer {
  const identifier = toIsoIdentifier(id);
  const operator = { Nm: toSepaText(account.holderName, MAX_NAME_LENGTH) };
  const totals = {
    NbOfTxs: payouts.length,
    CtrlSum: toAmountString(sumAmounts(payouts), 'EUR'),
  };
  const xml = builder.build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    Document: {
      '@_xmlns': 'urn:iso:std:iso:20022:tech:xsd:pain.001.001.09',
      CstmrCdtTrfInitn: {
        GrpHdr: {
          MsgId: identifier,
          CreDtTm: createdAt.toISOString(),
          ...totals,
          InitgPty: operator,
        },
        PmtInf: {
          PmtInfId: identifier,
          PmtMtd: 'TRF',
          BtchBookg: 'false',
          ...totals,
          PmtTpInf: { SvcLvl: { Cd: 'SEPA' } },
          ReqdExctnDt: {
            Dt: formatInTimeZone(createdAt, SETTLEMENT_TIME_ZONE, 'yyyy-MM-dd'),
          },
          Dbtr: operator,
          DbtrAcct: { Id: { IBAN: account.iban } },
          DbtrAgt: { FinInstnId: { BICFI: account.bic } },
          ChrgBr: 'SLEV',
          CdtTrfTxInf: payouts.map(toCreditTransfer),
        },
      },
    },
  });
  return Buffer.from(xml);
}
