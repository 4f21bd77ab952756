import {
  createLineSchema,
  idSchema,
  type Page,
  type PageQuery,
} from '@orilla/contract/common';
import type { HolderMatch } from '@orilla/contract/staff/holders';
import { sql, type SqlBool } from 'kysely';
import { NIL as NIL_UUID } from 'uuid';
import { z } from 'zod';
import {
  buildPage,
  decodeCursor,
  mapPage,
  selectPageById,
} from '../database/pagination';
import type { Database } from '../database/tables';
import { toProfile } from '../profiles/getProfile';
import { findHoldersByIdentifier } from './findHoldersByIdentifier';
import { getInitial, parseSearchText } from './searchTerms';

const MAX_CHARACTER = '\u{10ffff}';
const sortKeySchema = z.tuple([createLineSchema(254), idSchema]);

/** Returns the index range for the two longest of `prefixes` that no one term can both match. */
function chooseRange(prefixes: string[]): {
  prefix?: string;
  pairedInitial: string;
} {
  const [longest, ...others] = prefixes.toSorted(
    (left, right) => right.length - left.length,
  );
  const second = others.find(other => !longest?.startsWith(other));
  if (!longest || !second) {
    return { prefix: longest, pairedInitial: '' };
  }
  return longest < second
    ? { prefix: second, pairedInitial: getInitial(longest) }
    : { prefix: longest, pairedInitial: getInitial(second) };
}

/** Scans one range in index order, and stops at a full page. */
async function searchByTerms(
  database: Database,
  prefixes: string[],
  { cursor, limit }: PageQuery,
): Promise<Page<HolderMatch>> {
  const { prefix, pairedInitial } = chooseRange(prefixes);
  if (!prefix) {
    return { items: [], nextCursor: null };
  }
  const [afterTerm, afterId] = cursor
    ? decodeCursor(cursor, sortKeySchema)
    : [prefix, NIL_UUID];
  // The planner expects 1,000 rows of `string_to_table`, and would compile the query.
  const isFirstMatchOfHolder = sql<SqlBool>`term = (
    select min(own_term) from unnest(string_to_array(all_terms, ' ')) as own_term
    where own_term >= ${prefix}
  )`;
  const matches = database
    .selectFrom('holderSearchTerms')
    .select(['term', 'profileId'])
    .where('pairedInitial', '=', pairedInitial)
    .where(sql<SqlBool>`(term, profile_id) > (${afterTerm}, ${afterId})`)
    .where('term', '>=', prefix)
    .where('term', '<', prefix + MAX_CHARACTER)
    .where(({ and }) =>
      and(
        prefixes.map(
          other => sql<SqlBool>`strpos(all_terms, ${` ${other}`}) > 0`,
        ),
      ),
    )
    .where(isFirstMatchOfHolder)
    .orderBy('term')
    .orderBy('profileId')
    .limit(limit + 1);
  const rows = await database
    .selectFrom(matches.as('matches'))
    .innerJoin('profiles', 'profiles.id', 'matches.profileId')
    .selectAll()
    .orderBy('term')
    .orderBy('profileId')
    .execute();
  const page = buildPage(rows, limit, row => [row.term, row.id]);
  return mapPage(page, toProfile);
}

export async function searchHolders(
  database: Database,
  { q: text, ...pageQuery }: PageQuery & { q?: string },
): Promise<Page<HolderMatch>> {
  if (!text) {
    const page = await selectPageById(
      database.selectFrom('profiles').selectAll().where('erasedAt', 'is', null),
      'id',
      pageQuery,
    );
    return mapPage(page, toProfile);
  }
  const page = await searchByTerms(database, parseSearchText(text), pageQuery);
  if (page.items.length > 0) {
    return page;
  }
  return {
    items: await findHoldersByIdentifier(database, text, pageQuery.limit),
    nextCursor: null,
  };
}
