import { randomUUID } from 'node:crypto';
import { hash, verify, type Options } from '@node-rs/argon2';

export interface Passwords {
  hash(password: string): Promise<string>;
  /** Takes as long with no stored hash as with one, so that timing does not reveal an account. */
  matches(stored: string | null | undefined, password: string): Promise<boolean>;
}

/** Argon2id at OWASP's recommended 19 MiB and two passes. */
const realCost: Options = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

export function argon2Passwords(cost: Options = realCost): Passwords {
  const decoy = hash(randomUUID(), cost);
  // Keyboards differ in how they compose an accented letter.
  return {
    hash: (password) => hash(password.normalize(), cost),
    matches: async (stored, password) => verify(stored ?? (await decoy), password.normalize()),
  };
}
