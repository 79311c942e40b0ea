import type { Agency, Credentials, User } from '@ems/protocol';
import { DEMO_PASSWORD, demoAgency, demoUsers } from '../demo/demo-agency';
import type { AgencySeed } from '../demo/seed';

const idOf = (serial: number): string => `07e40000-0000-4000-8000-000000000${serial}`;

/** A second tenant. It uses the demo's e-mails and password, as two real agencies might. */
export const otherAgency: Agency = {
  ...demoAgency,
  id: idOf(999),
  code: 'OTHER',
  name: 'Otherton Rescue',
};

const agencyId = otherAgency.id;

export const otherUsers = {
  medic: { ...demoUsers.medic, agencyId, id: idOf(101), displayName: 'Olive Elsewhere' },
  reviewer: { ...demoUsers.reviewer, agencyId, id: idOf(103), displayName: 'Omar Elsewhere' },
  admin: { ...demoUsers.admin, agencyId, id: idOf(104), displayName: 'Oona Elsewhere' },
} satisfies Record<string, User>;

export const otherUnits = { medic1: { id: idOf(201), callSign: 'Medic 1' } };

export const otherSeed: AgencySeed = {
  agency: otherAgency,
  accounts: Object.values(otherUsers),
  roster: [],
  units: Object.values(otherUnits),
};

export function credentialsOf(user: User): Credentials {
  const { code } = user.agencyId === otherAgency.id ? otherAgency : demoAgency;
  return { agencyCode: code, email: user.email, password: DEMO_PASSWORD };
}
