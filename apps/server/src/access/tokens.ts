import { randomBytes, subtle } from 'node:crypto';
import { MINUTE_MS } from '@ems/chart';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { Clock } from '../clock';
import type { Db } from '../storage/tables';

export const ACCESS_TOKEN_MS = 15 * MINUTE_MS;

/** The token's audience, so that one kind cannot stand in for another. */
export type TokenKind = 'access' | 'refresh' | 'console';

/** A token only names a session. Whether the session still stands is read from the database. */
export type Claims = {
  sub: string;
  agency_id: string;
  sid: string;
  /** Which of the session's refresh tokens this is. */
  gen?: number;
};

export interface Tokens {
  sign(kind: TokenKind, claims: Claims): Promise<string>;
  /** Undefined for a token that is forged, expired or of another kind. */
  read(kind: TokenKind, token: string): Promise<Claims | undefined>;
}

export async function loadTokens(db: Db, now: Clock): Promise<Tokens> {
  const secret = Buffer.from(await loadSecret(db), 'hex');
  const key = await subtle.importKey('raw', secret, { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]);
  return {
    sign(kind, claims) {
      const token = new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).setAudience(kind);
      if (kind === 'access') token.setExpirationTime(new Date(now() + ACCESS_TOKEN_MS));
      return token.sign(key);
    },
    async read(kind, token) {
      try {
        const checks = { algorithms: ['HS256'], audience: kind, currentDate: new Date(now()) };
        return (await jwtVerify<Claims>(token, key, checks)).payload;
      } catch (error) {
        if (error instanceof errors.JOSEError) return undefined;
        throw error;
      }
    },
  };
}

/** Kept in the database, so that sessions outlast a restart. */
async function loadSecret(db: Db): Promise<string> {
  const name = 'tokens';
  await db
    .insertInto('secrets')
    .values({ name, value: randomBytes(32).toString('hex') })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const stored = db.selectFrom('secrets').select('value').where('name', '=', name);
  return (await stored.executeTakeFirstOrThrow()).value;
}
