import { sql, type ColumnDataType, type CreateTableBuilder, type Kysely } from 'kysely';

// A released migration never changes, so this file shares nothing with the code around it.

/** A type that ends in `?` allows null. */
type Columns = Record<string, ColumnDataType | 'text?'>;

interface Table {
  key: string[];
  /** Large columns come last, since SQLite reads a row from its start. */
  columns: Columns;
}

const agency: Columns = { agencyId: 'text' };
const owned: Columns = { ...agency, id: 'text' };
const chart: Columns = { ...agency, chartId: 'text' };
const ownedKey = ['agencyId', 'id'];
const chartKey = ['agencyId', 'chartId'];

const version: Columns = {
  rev: 'integer',
  hash: 'text',
  uploaderId: 'text',
  deviceId: 'text?',
  receivedAt: 'text',
  deviceAt: 'text?',
  filledTerms: 'text?',
  body: 'text',
};

const group: Table = {
  key: [...chartKey, 'position'],
  columns: { ...chart, position: 'integer', serverRev: 'integer', answers: 'text' },
};

const tables: Record<string, Table> = {
  secrets: { key: ['name'], columns: { name: 'text', value: 'text' } },
  agencies: {
    key: ['id'],
    columns: {
      id: 'text',
      code: 'text',
      name: 'text',
      requiredFields: 'text',
      listsVersion: 'integer',
      retentionDays: 'integer',
    },
  },
  users: {
    key: ownedKey,
    columns: {
      ...owned,
      email: 'text',
      displayName: 'text',
      role: 'text',
      certLevel: 'text?',
      passwordHash: 'text?',
      active: 'integer',
    },
  },
  units: { key: ownedKey, columns: { ...owned, callSign: 'text', active: 'integer' } },
  listItems: {
    key: ownedKey,
    columns: {
      ...owned,
      listName: 'text',
      code: 'text',
      position: 'integer',
      version: 'integer',
      details: 'text',
    },
  },
  tablets: {
    key: ownedKey,
    columns: { ...owned, active: 'integer', lastSeenAt: 'text', lastUserId: 'text' },
  },
  sessions: {
    key: ownedKey,
    columns: {
      ...owned,
      userId: 'text',
      deviceId: 'text?',
      usedGeneration: 'integer',
      startedAt: 'text',
      lastUsedAt: 'text',
      endedAt: 'text?',
    },
  },
  revisions: {
    key: [...chartKey, 'serverRev'],
    columns: { ...chart, serverRev: 'integer', historyCount: 'integer', ...version },
  },
  heldCopies: {
    key: [...chartKey, 'hash'],
    columns: { ...chart, againstServerRev: 'integer', ...version },
  },
  charts: {
    key: chartKey,
    columns: {
      ...chart,
      serverRev: 'integer',
      hash: 'text',
      authorId: 'text',
      startedMs: 'bigint',
      callDate: 'text',
      words: 'text',
      summary: 'text',
      answers: 'text',
    },
  },
  chartWords: { key: ['agencyId', 'word', 'chartId'], columns: { ...chart, word: 'text' } },
  patients: group,
  histories: group,
  vitalSets: group,
  interventions: group,
  medications: group,
  signatures: group,
  marks: group,
  audit: {
    key: ownedKey,
    columns: {
      ...owned,
      action: 'text',
      userId: 'text?',
      chartId: 'text?',
      deviceId: 'text?',
      subject: 'text?',
      serverAt: 'text',
      deviceAt: 'text?',
      eventId: 'text?',
      reporterId: 'text?',
    },
  },
};

const indexes = [
  { table: 'agencies', columns: ['code'], unique: true },
  { table: 'users', columns: ['agencyId', 'email'], unique: true },
  { table: 'listItems', columns: ['agencyId', 'code', 'listName'], unique: true },
  { table: 'sessions', columns: ['agencyId', 'userId', 'deviceId'] },
  { table: 'charts', columns: ['agencyId', 'startedMs', 'chartId', 'callDate', 'words'] },
  { table: 'audit', columns: ['agencyId', 'eventId'], unique: true },
  ...['action', 'userId', 'chartId', 'deviceId'].map((column) => ({
    table: 'audit',
    columns: ['agencyId', column, 'id'],
    unique: false,
  })),
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const [name, table] of Object.entries(tables)) await createTable(db, name, table);
  for (const { table, columns, unique } of indexes) {
    const index = db.schema
      .createIndex([table, ...columns].join('_'))
      .on(table)
      .columns(columns);
    await (unique ? index.unique() : index).execute();
  }
  for (const table of ['revisions', 'heldCopies', 'audit']) await makeAppendOnly(db, table);
}

async function createTable(db: Kysely<unknown>, name: string, table: Table): Promise<void> {
  let builder: CreateTableBuilder<string, string> = db.schema.createTable(name);
  for (const [column, type] of Object.entries(table.columns)) {
    builder =
      type === 'text?'
        ? builder.addColumn(column, 'text')
        : builder.addColumn(column, type, (definition) => definition.notNull());
  }
  await builder.addPrimaryKeyConstraint(`${name}_key`, table.key).execute();
}

/** The only statements here that are particular to SQLite. */
async function makeAppendOnly(db: Kysely<unknown>, table: string): Promise<void> {
  for (const change of ['update', 'delete']) {
    await sql`create trigger ${sql.id(`${table}_no_${change}`)}
      before ${sql.raw(change)} on ${sql.table(table)}
      begin select raise(abort, ${sql.lit(`${table} is append-only`)}); end`.execute(db);
  }
}
