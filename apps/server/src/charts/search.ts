import { DAY_MS } from '@ems/chart';
import type { ChartPage, ChartRow, ChartSearch } from '@ems/protocol';
import { sql } from 'kysely';
import { Refusal } from '../http/refusal';
import type { Db } from '../storage/tables';
import { wordsOf } from './search-words';

export const CHART_PAGE_SIZE = 50;

/** With more matches than this, walking the charts newest first fills a page sooner. */
export const RARE_WORD_MATCHES = 1_000;

const LAST_CHARACTER = '\u{10FFFF}';

export async function searchCharts(
  db: Db,
  agencyId: string,
  { text = '', from, to, after }: ChartSearch,
): Promise<ChartPage> {
  const prefixes = [...new Set(wordsOf(text))];
  if (prefixes.length === 0 && text.trim() !== '') return { charts: [] };
  const candidates = await chartsWithRarestPrefix(db, agencyId, prefixes);
  if (candidates?.length === 0) return { charts: [] };

  // Adding zero keeps the planner off the index by time, where it would pass every chart.
  const startedMs = candidates ? sql<number>`"startedMs" + 0` : sql<number>`"startedMs"`;
  let query = db
    .selectFrom('charts')
    .select(['startedMs', 'chartId', 'summary'])
    .where('agencyId', '=', agencyId);
  if (candidates) query = query.where('chartId', 'in', candidates);
  // A prefix holds only letters and digits, so nothing in it is a wildcard.
  for (const prefix of prefixes) query = query.where('words', 'like', `% ${prefix}%`);
  // The local date decides. The instants, a day wider, let the index skip the rest.
  if (from)
    query = query.where('callDate', '>=', from).where(startedMs, '>', Date.parse(from) - DAY_MS);
  if (to)
    query = query.where('callDate', '<=', to).where(startedMs, '<', Date.parse(to) + 2 * DAY_MS);
  if (after) {
    const last = parseCursor(after);
    query = query.where(
      sql<boolean>`(${startedMs}, "chartId") < (${last.startedMs}, ${last.chartId})`,
    );
  }

  const rows = await query
    .orderBy(startedMs, 'desc')
    .orderBy('chartId', 'desc')
    .limit(CHART_PAGE_SIZE + 1)
    .execute();
  const last = rows.length > CHART_PAGE_SIZE ? rows[CHART_PAGE_SIZE - 1] : undefined;
  return {
    charts: rows.slice(0, CHART_PAGE_SIZE).map(({ summary }) => JSON.parse(summary) as ChartRow),
    next: last && `${last.startedMs}_${last.chartId}`,
  };
}

/** Undefined when every prefix is common. */
async function chartsWithRarestPrefix(
  db: Db,
  agencyId: string,
  prefixes: string[],
): Promise<string[] | undefined> {
  let rarest: { chartId: string }[] | undefined;
  for (const prefix of prefixes) {
    const limit = rarest?.length ?? RARE_WORD_MATCHES;
    const matches = await db
      .selectFrom('chartWords')
      .select('chartId')
      .where('agencyId', '=', agencyId)
      .where('word', '>=', prefix)
      .where('word', '<', prefix + LAST_CHARACTER)
      .limit(limit)
      .execute();
    if (matches.length < limit) rarest = matches;
  }
  return rarest?.map(({ chartId }) => chartId);
}

function parseCursor(cursor: string): { startedMs: number; chartId: string } {
  const [, startedMs, chartId] = /^(-?\d{1,15})_([0-9a-f-]{36})$/.exec(cursor) ?? [];
  if (!chartId) throw new Refusal('malformed', 'after: Not the `next` of an earlier page');
  return { startedMs: Number(startedMs), chartId };
}
