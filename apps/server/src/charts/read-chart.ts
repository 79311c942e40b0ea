import type { Terms } from '@ems/chart';
import {
  chartOfUpload,
  splitForUpload,
  uploadSchema,
  type ChartVersion,
  type ChartView,
  type Upload,
} from '@ems/protocol';
import { findUser } from '../access/accounts';
import { readers, type Caller } from '../access/caller';
import { recordEvent } from '../audit/record';
import { Refusal } from '../http/refusal';
import { fillTerms } from '../lists/fill-terms';
import type { Services } from '../services';
import { isOfChart } from '../storage/chart-key';
import type { ChartKey, Db, HeldCopyRow, RevisionRow, VersionRow } from '../storage/tables';
import { findHead } from './current-chart';
import { realConflicts } from './real-conflicts';

/** The newest revision as it was sent, but naming itself as the base, ready to be sent back changed. */
export async function readAsUpload(
  services: Services,
  caller: Caller,
  chartId: string,
): Promise<Upload> {
  const { body, serverRev, hash } = await openChart(services, caller, chartId);
  const sent = JSON.parse(body) as Upload;
  return { ...sent, history: sent.history ?? {}, serverRev, baseHash: hash };
}

export async function readForConsole(
  services: Services,
  caller: Caller,
  chartId: string,
): Promise<ChartView> {
  const { db } = services;
  const current = await openChart(services, caller, chartId);
  const copies = await readRealConflicts(db, current);
  return {
    ...(await toVersion(db, current)),
    serverRev: current.serverRev,
    heldCopies: await Promise.all(copies.map((copy) => toVersion(db, copy))),
  };
}

/** The only way to a chart's content, so that no reading goes unchecked or unrecorded. */
async function openChart(
  { db, now }: Services,
  caller: Caller,
  chartId: string,
): Promise<RevisionRow> {
  const key = { agencyId: caller.agencyId, chartId };
  const head = await findHead(db, key);
  if (!head) throw new Refusal('notFound');
  if (head.authorId !== caller.userId && !readers.includes(caller.role))
    throw new Refusal('otherAuthor');
  await recordEvent(db, now(), caller, { action: 'view', chartId });
  return db
    .selectFrom('revisions')
    .selectAll()
    .where(isOfChart(key))
    .where('serverRev', '=', head.serverRev)
    .executeTakeFirstOrThrow();
}

export function readRevisions(db: Db, key: ChartKey): Promise<RevisionRow[]> {
  return db
    .selectFrom('revisions')
    .selectAll()
    .where(isOfChart(key))
    .orderBy('serverRev')
    .execute();
}

export function readHeldCopies(db: Db, key: ChartKey): Promise<HeldCopyRow[]> {
  return db
    .selectFrom('heldCopies')
    .selectAll()
    .where(isOfChart(key))
    .orderBy('receivedAt')
    .orderBy('rev')
    .execute();
}

export async function readRealConflicts(db: Db, key: ChartKey): Promise<HeldCopyRow[]> {
  const copies = await readHeldCopies(db, key);
  return copies.length === 0 ? [] : realConflicts(copies, await readRevisions(db, key));
}

async function toVersion(
  db: Db,
  { agencyId, body, filledTerms, receivedAt, uploaderId }: VersionRow,
): Promise<ChartVersion> {
  const sent = chartOfUpload(uploadSchema.parse(JSON.parse(body)));
  const terms = filledTerms === null ? sent.terms : (JSON.parse(filledTerms) as Terms);
  const chart = await fillTerms(db, agencyId, { ...sent, terms });
  const uploader = await findUser(db, agencyId, uploaderId);
  return { ...splitForUpload(chart), receivedAt, uploadedBy: uploader?.displayName ?? '' };
}
