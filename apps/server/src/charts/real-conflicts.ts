import { isDeepStrictEqual } from 'node:util';
import type { Upload } from '@ems/protocol';
import type { HeldCopyRow, RevisionRow, VersionRow } from '../storage/tables';

/**
 * The held copies that a reviewer needs to see. A stale upload is also how a tablet learns that
 * its own earlier write arrived, and the server cannot tell that from a conflict until the tablet
 * sends again. So every copy is kept, and one is left out only when the record has caught up.
 */
export function realConflicts(copies: HeldCopyRow[], revisions: RevisionRow[]): HeldCopyRow[] {
  const open = copies.filter(
    (copy) => !isInRecord(copy, revisions) && !isOvertaken(copy, revisions),
  );
  // Each "Retry now" files the same content again.
  return open.filter(
    (copy, index) => !open.slice(0, index).some((earlier) => hasSameContent(earlier, copy)),
  );
}

/** Revisions before the one that the copy met do not count: someone has changed those since. */
function isInRecord(copy: HeldCopyRow, revisions: RevisionRow[]): boolean {
  return revisions.some(
    (revision) => revision.serverRev >= copy.againstServerRev && hasSameContent(revision, copy),
  );
}

/** The same tablet stored a later version, and nobody else's revision stood in this copy's way. */
function isOvertaken(copy: HeldCopyRow, revisions: RevisionRow[]): boolean {
  if (copy.deviceId === null) return false;
  for (const revision of revisions) {
    const isOwn = revision.deviceId === copy.deviceId;
    if (!isOwn && revision.serverRev >= copy.againstServerRev) return false;
    if (isOwn && revision.rev > copy.rev) return true;
  }
  return false;
}

function hasSameContent(a: VersionRow, b: VersionRow): boolean {
  return isDeepStrictEqual(contentOf(a), contentOf(b));
}

function contentOf({ body }: VersionRow): unknown {
  const { chart, history } = JSON.parse(body) as Upload;
  return { chart, history };
}
