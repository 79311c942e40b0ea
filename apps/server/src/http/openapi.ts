import { problemSchema } from '@ems/protocol';
import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../../package.json';
import { CONSOLE_COOKIE } from '../access/console-cookie';

const refusal = problemSchema.describe('A refusal');

/** Describes the routes registered after it, from their schemas and their access rules. */
export function describeRoutes(app: FastifyInstance): void {
  app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'EMS Patient Charting', version },
      components: {
        securitySchemes: {
          bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
          console: { type: 'apiKey', in: 'cookie', name: CONSOLE_COOKIE },
        },
      },
    },
    transform(route) {
      const { allow } = route.route.config ?? {};
      const ways = route.url.startsWith('/api/') ? ['bearer', 'console'] : ['bearer'];
      const schema = {
        ...route.schema,
        hide: allow === undefined,
        ...(Array.isArray(allow) && {
          description: `For: ${allow.join(', ')}.`,
          security: ways.map((way) => ({ [way]: [] })),
        }),
        response: { ...(route.schema?.response as object), default: refusal },
      };
      return jsonSchemaTransform({ ...route, schema });
    },
  });
}
