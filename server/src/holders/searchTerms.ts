import { normalizePhone } from '@orilla/contract/phone';
import type { Profile } from '@orilla/contract/profile';
import { normalizeSearchText } from '@orilla/contract/text';
import type { Database } from '../database/tables';
import type { HolderSearchTermRow } from './tables';

type SearchableProfile = Pick<Profile, 'id' | 'fullName' | 'email' | 'phone'>;

const PHONE_PATTERN = /^[+(]*\d[\d ().-]{3,}$/;
const WORD_PATTERN = /[\p{L}\p{M}\p{N}]{1,40}/gu;
const EMAIL_PATTERN = /^\S*[@._+]\S*$/;

function splitWords(text: string): string[] {
  return normalizeSearchText(text).match(WORD_PATTERN) ?? [];
}

/** Reverses the digits, so that a number without its calling code is a prefix. */
function toPhoneTerm(phone: string): string {
  return [...phone.replace(/\D/g, '').replace(/^0+(?=.)/, '')]
    .reverse()
    .join('');
}

/** Returns the prefixes that a holder's terms must all match. */
export function parseSearchText(text: string): string[] {
  if (PHONE_PATTERN.test(text)) {
    // Only Argentina's national form is not a suffix of the international one.
    const isArgentineForm = /^\(?0\d+\D+15/.test(text);
    return [
      toPhoneTerm(
        normalizePhone(text, isArgentineForm ? 'AR' : undefined) ?? text,
      ),
    ];
  }
  return EMAIL_PATTERN.test(text) ? [text.toLowerCase()] : splitWords(text);
}

export function getInitial(term: string): string {
  return [...term][0] ?? '';
}

export function buildSearchTerms({
  id,
  fullName,
  email,
  phone,
}: SearchableProfile): HolderSearchTermRow[] {
  const terms = [
    ...new Set([...splitWords(fullName), email, toPhoneTerm(phone)]),
  ];
  const allTerms = ` ${terms.join(' ')}`;
  return terms.flatMap(term => {
    const initials = terms.filter(other => other < term).map(getInitial);
    return Array.from(new Set(['', ...initials]), pairedInitial => ({
      pairedInitial,
      term,
      profileId: id,
      allTerms,
    }));
  });
}

/** Call in the transaction that sets a holder's name, e-mail address or phone number. */
export async function updateSearchTerms(
  database: Database,
  profile: SearchableProfile,
): Promise<void> {
  await database
    .deleteFrom('holderSearchTerms')
    .where('profileId', '=', profile.id)
    .execute();
  await database
    .insertInto('holderSearchTerms')
    .values(buildSearchTerms(profile))
    .execute();
}
