import { HOUR_MS, MINUTE_MS } from '@ems/chart';
import { CONSOLE_IDLE_MINUTES } from '@ems/protocol';
import type { CookieSerializeOptions } from '@fastify/cookie';
import type { FastifyRequest } from 'fastify';
import { isoTime } from '../clock';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import type { Caller } from './caller';
import { findSession, updateSession } from './sessions';
import type { Claims } from './tokens';

export const CONSOLE_COOKIE = 'ems_console';
export const CONSOLE_IDLE_MS = CONSOLE_IDLE_MINUTES * MINUTE_MS;
export const CONSOLE_SESSION_MS = 12 * HOUR_MS;

export function cookieOptions(request: FastifyRequest): CookieSerializeOptions {
  // The origin tells of HTTPS that ends at a proxy.
  const secure = request.protocol === 'https' || request.headers.origin?.startsWith('https:');
  return { path: '/api', httpOnly: true, sameSite: 'strict', secure };
}

export function cookieClaims(
  { tokens }: Services,
  request: FastifyRequest,
): Promise<Claims | undefined> {
  return tokens.read('console', request.cookies[CONSOLE_COOKIE] ?? '');
}

export async function callerFromCookie(
  services: Services,
  request: FastifyRequest,
): Promise<Caller> {
  const { db, now } = services;
  const session = await findSession(db, await cookieClaims(services, request));
  if (session instanceof Refusal) throw session;
  if (request.method !== 'GET') requireSameOrigin(request);
  const idleMs = now() - Date.parse(session.lastUsedAt);
  if (idleMs > CONSOLE_IDLE_MS || now() - Date.parse(session.startedAt) > CONSOLE_SESSION_MS) {
    throw new Refusal('sessionExpired');
  }
  if (idleMs >= MINUTE_MS) await updateSession(db, session, { lastUsedAt: isoTime(now()) });
  return session;
}

/** SameSite alone would trust other ports and subdomains. Only browsers send these headers. */
export function requireSameOrigin({ headers, host }: FastifyRequest): void {
  const { origin, 'sec-fetch-site': site } = headers;
  const isSame = site
    ? site === 'same-origin'
    : !origin || origin.replace(/^https?:\/\//, '') === host;
  if (!isSame) throw new Refusal('forbidden', 'the request came from another site');
}
