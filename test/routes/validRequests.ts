import type { RequestDefinition } from './defineRequest';
import { ACCOUNT_REQUESTS } from './requests/account';
import { ACTIVITY_REQUESTS } from './requests/activity';
import { BILL_REQUESTS } from './requests/bills';
import { CARD_REQUESTS } from './requests/cards';
import { DEPOSIT_REQUESTS } from './requests/deposits';
import { IDENTITY_REQUESTS } from './requests/identity';
import { OPERATIONS_REQUESTS } from './requests/operations';
import { PAYMENT_REQUESTS } from './requests/payments';
import { PLAN_REQUESTS } from './requests/plans';
import { RATE_REQUESTS } from './requests/rates';
import { RECOVERY_REQUESTS } from './requests/recovery';
import { RESTRICTION_REQUESTS } from './requests/restrictions';
import { SECURITY_REQUESTS } from './requests/security';
import { SERVER_REQUESTS } from './requests/server';
import { SIGN_IN_REQUESTS } from './requests/signIn';
import { STAFF_REQUESTS } from './requests/staff';
import { SUPPORT_REQUESTS } from './requests/support';

/** One request that succeeds for each route, page and partner event. */
export const VALID_REQUESTS: RequestDefinition[] = [
  ...ACCOUNT_REQUESTS,
  ...ACTIVITY_REQUESTS,
  ...BILL_REQUESTS,
  ...CARD_REQUESTS,
  ...DEPOSIT_REQUESTS,
  ...IDENTITY_REQUESTS,
  ...OPERATIONS_REQUESTS,
  ...PAYMENT_REQUESTS,
  ...PLAN_REQUESTS,
  ...RATE_REQUESTS,
  ...RECOVERY_REQUESTS,
  ...RESTRICTION_REQUESTS,
  ...SECURITY_REQUESTS,
  ...SERVER_REQUESTS,
  ...SIGN_IN_REQUESTS,
  ...STAFF_REQUESTS,
  ...SUPPORT_REQUESTS,
];
