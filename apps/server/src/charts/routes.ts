import { chartPageSchema, chartSearchSchema, chartViewSchema, uploadSchema } from '@ems/protocol';
import { everyRole, readers } from '../access/caller';
import { recordEvent } from '../audit/record';
import { idParams, type Api } from '../http/api';
import type { Services } from '../services';
import { readAsUpload, readForConsole } from './read-chart';
import { searchCharts } from './search';

export function chartRoutes(api: Api, services: Services): void {
  api.get(
    '/charts/:id',
    {
      config: { allow: everyRole },
      schema: {
        summary: 'The newest revision; a provider reads only their own charts',
        params: idParams,
        response: { 200: uploadSchema },
      },
    },
    ({ caller, params }) => readAsUpload(services, caller, params.id),
  );

  api.get(
    '/api/charts/:id',
    {
      config: { allow: readers },
      schema: {
        summary: 'A chart with its labels and conflicting copies',
        params: idParams,
        response: { 200: chartViewSchema },
      },
    },
    ({ caller, params }) => readForConsole(services, caller, params.id),
  );

  api.post(
    '/api/charts/search',
    {
      config: { allow: readers },
      schema: {
        summary: 'Search charts',
        body: chartSearchSchema,
        response: { 200: chartPageSchema },
      },
    },
    async ({ caller, body }) => {
      const page = await searchCharts(services.db, caller.agencyId, body);
      // The words are not recorded, since they may name a patient.
      await recordEvent(services.db, services.now(), caller, { action: 'search' });
      return page;
    },
  );
}
