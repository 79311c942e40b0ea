import type { Role } from '@ems/protocol';
import type { FastifyRequest } from 'fastify';
import type { Api } from '../http/api';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import type { Caller } from './caller';
import { callerFromCookie } from './console-cookie';
import { findSession } from './sessions';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. A route that does not say is closed to everyone. */
    allow?: 'anyone' | Role[];
  }
  interface FastifyRequest {
    caller: Caller;
  }
}

/** Checks each request before its body is read. */
export function guardRoutes(api: Api, services: Services): void {
  api.decorateRequest('caller');
  api.addHook('onRequest', async (request) => {
    const { allow = [] } = request.routeOptions.config;
    if (allow === 'anyone') return;
    request.caller = await identify(services, request);
    if (!allow.includes(request.caller.role)) throw new Refusal('forbidden');
  });
}

async function identify(services: Services, request: FastifyRequest): Promise<Caller> {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token && request.routeOptions.url?.startsWith('/api/'))
    return callerFromCookie(services, request);
  const session = await findSession(services.db, await services.tokens.read('access', token ?? ''));
  if (session instanceof Refusal) throw session;
  return session;
}
