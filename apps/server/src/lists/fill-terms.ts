import { codesUsed, termOf, withTerms, type Chart, type Term } from '@ems/chart';
import { readUsers } from '../access/accounts';
import type { Db } from '../storage/tables';
import { toItem } from './item-rows';
import { readUnits } from './read-lists';

/** Looks up each code that came without a term. A code that the agency lacks stays a bare code. */
export async function fillTerms(db: Db, agencyId: string, chart: Chart): Promise<Chart> {
  const missing = codesUsed(chart).filter(({ source, code }) => !termOf(chart.terms, source, code));
  if (missing.length === 0) return chart;

  const known = new Map<string, Term>();
  const codes = [...new Set(missing.map(({ code }) => code))];
  const rows = await db
    .selectFrom('listItems')
    .selectAll()
    .where('agencyId', '=', agencyId)
    .where('code', 'in', codes)
    .execute();
  for (const row of rows) known.set(`${row.listName}:${row.code}`, toItem(row));
  for (const { id, displayName, certLevel } of await readUsers(db, agencyId)) {
    known.set(`crew:${id}`, { label: displayName, certLevel: certLevel ?? undefined });
  }
  for (const { id, callSign } of await readUnits(db, agencyId))
    known.set(`unit:${id}`, { label: callSign });

  return withTerms(chart, (source, code) => {
    const isId = source === 'crew' || source === 'unit';
    return known.get(`${source}:${isId ? code.toLowerCase() : code}`);
  });
}
