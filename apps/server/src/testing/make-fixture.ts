// Stores a database of today's schema, which tests then open with every later version.
// Run it with tsx when a migration is added. Never replace the fixture of a released version.
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { argon2Passwords } from '../access/passwords';
import { buildApp } from '../app';
import { demoSeed, seedAgency } from '../demo/seed';
import { webBuildsIn } from '../pages/web-apps';
import { SCHEMA_VERSION } from '../storage/migrate';
import { openDatabase } from '../storage/open-database';
import { demoChart, demoUsers, uploadAfter, uploadOf } from '.';
import { Client, signInAs } from './client';
import { injectFetch } from './inject-fetch';

async function makeFixture(): Promise<void> {
  const folder = join(__dirname, `../storage/fixtures/schema-${SCHEMA_VERSION}`);
  const data = join(folder, 'data');
  rmSync(folder, { recursive: true, force: true });
  const db = await openDatabase({ data });
  const passwords = argon2Passwords();
  await seedAgency(db, passwords, demoSeed);
  const app = buildApp({ db, passwords, now: Date.now, webBuilds: webBuildsIn(data) });
  const stranger = new Client((...request) => injectFetch(app, ...request));
  const medic = await signInAs(stranger, demoUsers.medic, 'aaaaaaaa-0000-4000-8000-000000000001');
  const admin = await signInAs(stranger, demoUsers.admin);

  const chart = demoChart();
  await medic.upload(uploadOf(chart));
  await admin.upload(
    uploadAfter({ serverRev: 1 }, 2, { ...chart, narrative: 'Changed on the web' }),
  );
  await medic.upload(
    uploadAfter({ serverRev: 1 }, 2, { ...chart, narrative: 'Changed on a tablet' }),
  );
  const { body: view } = await admin.get(`/api/charts/${chart.id}`);
  writeFileSync(join(folder, 'chart-view.json'), JSON.stringify(view));
  await db.destroy();
}

void makeFixture();
