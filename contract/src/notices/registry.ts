import type { NoticeDefinition } from './defineNotice';
import { arrivalRuleNotices } from './kinds/arrivalRules';
import { cardPaymentNotices } from './kinds/cardPayments';
import { cardNotices } from './kinds/cards';
import { identityNotices } from './kinds/identity';
import { moneyNotices } from './kinds/money';
import { paymentRequestNotices } from './kinds/paymentRequests';
import { planNotices } from './kinds/plans';
import { privacyNotices } from './kinds/privacy';
import { rateNotices } from './kinds/rates';
import { restrictionNotices } from './kinds/restrictions';
import { securityNotices } from './kinds/security';
import { supportNotices } from './kinds/support';

const NOTICE_DEFINITIONS = {
  ...arrivalRuleNotices,
  ...cardNotices,
  ...cardPaymentNotices,
  ...identityNotices,
  ...moneyNotices,
  ...paymentRequestNotices,
  ...planNotices,
  ...privacyNotices,
  ...rateNotices,
  ...restrictionNotices,
  ...supportNotices,
  ...securityNotices,
};

type Definitions = typeof NOTICE_DEFINITIONS;
type ParamsOf<Definition> =
  Definition extends NoticeDefinition<infer Params> ? Params : never;

type NoticeKind = keyof Definitions;

export const NOTICE_KINDS = Object.keys(NOTICE_DEFINITIONS) as NoticeKind[];

/** A kind together with its params. */
export type NoticeContent = {
  [Kind in NoticeKind]: { kind: Kind } & ParamsOf<Definitions[Kind]>;
}[NoticeKind];

/** Stands for a kind that a server sends to an app that is older than the kind. */
const UNKNOWN_NOTICE: NoticeDefinition<object> = {
  tone: 'info',
  channels: [],
  text: {
    en: () => ({ title: 'New notice', body: 'Update Orilla to read it.' }),
    es: () => ({ title: 'Nuevo aviso', body: 'Actualiza Orilla para leerlo.' }),
  },
};

/** The result takes the stored params of a notice of `kind`, which `NoticeContent` has checked. */
export function getNoticeDefinition(kind: string): NoticeDefinition<object> {
  const definition = NOTICE_DEFINITIONS[kind as NoticeKind] ?? UNKNOWN_NOTICE;
  return definition as NoticeDefinition<object>;
}
