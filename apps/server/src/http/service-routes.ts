import { z } from 'zod';
import type { Api } from './api';

const health = { status: 'ok', service: 'ems-chart' } as const;
const healthSchema = z.object({
  status: z.literal(health.status),
  service: z.literal(health.service),
});

export function serviceRoutes(api: Api): void {
  const config = { allow: 'anyone' } as const;
  api.get(
    '/health',
    { config, schema: { summary: 'Liveness', response: { 200: healthSchema } } },
    async () => health,
  );
  api.get('/openapi.json', { config, schema: { summary: 'This description' } }, async () =>
    api.swagger(),
  );
}
