import { observeDatabase, sqlContract } from '@ems/device/testing';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { databaseFolder, openConnectionCount, sqliteBuild } from '../testing/fake-sqlite';
import { databaseFile } from './database-file';

afterEach(() => {
  sqliteBuild.hasSqlCipher = true;
  rmSync(databaseFolder, { recursive: true, force: true });
});

test('the expo-sqlite adapter keeps the SQL contract, in files with no readable text', async () => {
  expect(await observeDatabase(databaseFile)).toEqual(sqlContract);
  expect(readdirSync(databaseFolder).sort()).toEqual(['charts.db', 'charts.db.aside-1']);
  expect(readFileSync(join(databaseFolder, 'charts.db.aside-1')).includes('Plaintextcanary')).toBe(
    false,
  );
});

test('a build without SQLCipher refuses to store charts', async () => {
  sqliteBuild.hasSqlCipher = false;
  await expect(databaseFile.open('ab'.repeat(32))).rejects.toThrow('cannot encrypt charts');
  expect(openConnectionCount()).toBe(0);
});

test('a key that is not 32 bytes of hex never reaches a statement', async () => {
  await expect(databaseFile.open(`'"; ATTACH`)).rejects.toThrow('key is malformed');
});
