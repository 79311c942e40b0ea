import type { Role } from '@ems/protocol';

/** Who is behind a request. Every query takes its agency from here. */
export interface Caller {
  agencyId: string;
  userId: string;
  role: Role;
  sessionId: string;
  /** Null for the console, and for a program that named no tablet at sign-in. */
  deviceId: string | null;
}

export const charters: Role[] = ['provider', 'admin'];
export const readers: Role[] = ['reviewer', 'admin'];
export const admins: Role[] = ['admin'];
export const everyRole: Role[] = ['provider', 'reviewer', 'admin'];
