import type { Sql } from './store';

type SettingName =
  | 'deviceId'
  | 'serverAddress'
  | 'session'
  | 'timeSeen'
  | 'wasDatabaseSetAside'
  | `lastSyncAt.${string}`
  | `preference.${string}`;

export type Settings = ReadonlyMap<string, unknown>;

export async function readSettings(sql: Sql): Promise<Settings> {
  const rows = await sql.query<{ name: string; value: string }>('SELECT name, value FROM settings');
  return new Map(rows.map(({ name, value }) => [name, JSON.parse(value)]));
}

export function settingIn<T>(settings: Settings, name: SettingName): T | undefined {
  return settings.get(name) as T | undefined;
}

/** Undefined removes the setting. */
export async function writeSetting(sql: Sql, name: SettingName, value: unknown): Promise<void> {
  await (value === undefined
    ? sql.query('DELETE FROM settings WHERE name = ?', [name])
    : sql.query('REPLACE INTO settings (name, value) VALUES (?, ?)', [
        name,
        JSON.stringify(value),
      ]));
}
