import type { OffsetAt } from '@ems/chart';

// Everything that differs between iOS, Android, the web and a test is passed in through these.

export interface Clock {
  /** Wall time in epoch milliseconds. Anyone can set it. */
  now(): number;
  /** Milliseconds from an arbitrary start. Never goes back, but may stand still during sleep. */
  monotonic(): number;
  offsetAt: OffsetAt;
  /** Returns a function that cancels the timer. */
  setTimer(callback: () => void, delayMs: number): () => void;
}

export interface Random {
  bytes(count: number): Promise<Uint8Array>;
  uuid(): string;
}

export interface Secrets {
  /** Null only when there is definitely no such entry. Rejects when the store cannot be read. */
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

export interface HttpRequest {
  method: 'GET' | 'POST';
  headers: Record<string, string>;
  body?: string;
  redirect: 'error';
  signal: AbortSignal;
}

export interface HttpResponse {
  status: number;
  headers: { get(name: string): string | null };
  text(): Promise<string>;
}

/** The part of `fetch` that the tablet uses. */
export type Fetch = (url: string, request: HttpRequest) => Promise<HttpResponse>;

export type SqlValue = string | number | null;

/** One keyed connection. The caller runs one statement at a time and brings its own transactions. */
export interface SqlConnection {
  /** Runs one statement and returns its rows, if it has any. */
  query<Row = Record<string, SqlValue>>(sql: string, values?: readonly SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** The encrypted database file. */
export interface DatabaseFile {
  exists(): Promise<boolean>;
  /**
   * Opens or creates the file with a 32-byte key in hex, durable and with foreign keys on. Rejects
   * for a wrong key, and where the build cannot encrypt.
   */
  open(keyHex: string): Promise<SqlConnection>;
  /** Moves a file whose key is lost out of the way, without deleting it. */
  setAside(): Promise<void>;
}

export interface Platform {
  clock: Clock;
  random: Random;
  secrets: Secrets;
  fetch: Fetch;
  database: DatabaseFile;
  /** The server's address when the build fixes it. Otherwise the crew is asked once. */
  serverAddress?: string;
}
