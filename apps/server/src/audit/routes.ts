import {
  auditBatchReplySchema,
  auditBatchSchema,
  auditPageSchema,
  auditSearchSchema,
} from '@ems/protocol';
import { admins, charters } from '../access/caller';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { recordTabletEvents } from './record';
import { searchAudit } from './search';

export function auditRoutes(api: Api, { db, now }: Services): void {
  api.post(
    '/audit',
    {
      config: { allow: charters },
      schema: {
        summary: "Store a tablet's audit events",
        body: auditBatchSchema,
        response: { 200: auditBatchReplySchema },
      },
    },
    async ({ caller, body: { events } }) => {
      await recordTabletEvents(db, now(), caller, events);
      return { storedIds: events.map((event) => event.id) };
    },
  );

  api.post(
    '/api/audit/search',
    {
      config: { allow: admins },
      schema: {
        summary: 'Search the audit trail',
        body: auditSearchSchema,
        response: { 200: auditPageSchema },
      },
    },
    ({ caller, body }) => searchAudit(db, caller.agencyId, body),
  );
}
