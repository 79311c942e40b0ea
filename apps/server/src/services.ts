import type { Passwords } from './access/passwords';
import type { Tokens } from './access/tokens';
import type { Clock } from './clock';
import type { Db } from './storage/tables';

/** What the routes work with. */
export interface Services {
  db: Db;
  now: Clock;
  tokens: Tokens;
  passwords: Passwords;
}
