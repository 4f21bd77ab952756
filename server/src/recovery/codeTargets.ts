import type { CodeTarget } from '../auth/oneTimeCodes';
import { requireMobilePhone } from '../profiles/requireMobilePhone';

export function getEmailTarget(email: string): CodeTarget {
  return { purpose: 'recover_account', recipient: email };
}

/** The verified address is the scope, which limits the numbers that one requester can text. */
export function getPhoneTarget(email: string, phone: string): CodeTarget {
  return {
    purpose: 'recover_account',
    recipient: requireMobilePhone(phone),
    scope: email,
  };
}
