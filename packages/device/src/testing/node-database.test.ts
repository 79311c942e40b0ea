import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { nodeDatabaseFile } from './node-database';
import { observeDatabase, sqlContract } from './sql-contract';

test('the Node adapter keeps the SQL contract', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'ems-contract-'));
  try {
    expect(await observeDatabase(nodeDatabaseFile(join(folder, 'charts.db')))).toEqual(sqlContract);
  } finally {
    rmSync(folder, { recursive: true });
  }
});
