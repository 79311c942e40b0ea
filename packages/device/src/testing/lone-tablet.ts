import { fields } from '@ems/chart';
import type { Agency, Credentials, User } from '@ems/protocol';
import type { OpenChart } from '../commands';
import { localAuthService } from './local-auth-service';
import { TestTablet, type TestTabletOptions } from './test-tablet';
import { virtualClock } from './virtual-clock';

const password = 'synthetic-password';

export const localAgency: Agency = {
  id: 'a0000000-0000-4000-8000-000000000001',
  code: 'LOCAL',
  name: 'Testville EMS',
  requiredFields: [],
  listsVersion: 1,
  retentionDays: 30,
};

function userOf(serial: number, name: string, role: User['role'] = 'provider'): User {
  const id = `b0000000-0000-4000-8000-00000000000${serial}`;
  const email = `${name.toLowerCase()}@example.org`;
  return { id, agencyId: localAgency.id, email, displayName: `${name} Testwell`, role };
}

export const localUsers = {
  dana: userOf(1, 'Dana'),
  eli: userOf(2, 'Eli'),
  reviewer: userOf(3, 'Rae', 'reviewer'),
};

export function localCredentials({ email }: User): Credentials {
  return { agencyCode: localAgency.code, email, password };
}

/** A tablet, not yet started, that can sign in through the stand-in but never reaches a server. */
export function loneTablet(options: Partial<TestTabletOptions> = {}) {
  const clock = virtualClock();
  const auth = localAuthService(
    Object.values(localUsers).map((user) => ({ user, agency: localAgency, password })),
  );
  const fetch = () => Promise.reject(new TypeError('Network request failed'));
  return { clock, auth, tablet: new TestTablet({ clock, fetch, authService: auth, ...options }) };
}

/** The same with Dana signed in. */
export async function startAlone(options: Partial<TestTabletOptions> = {}) {
  const lone = loneTablet(options);
  await lone.tablet.start();
  await lone.tablet.signIn(localCredentials(localUsers.dana));
  return lone;
}

export function typeNarrative(chart: OpenChart, text: string): void {
  chart.edit({ type: 'answer', field: fields.narrative, answer: text });
}
