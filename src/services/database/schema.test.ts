import { getTableConfig } from 'drizzle-orm/sqlite-core';
import { Database } from 'node-sqlite3-wasm';

import { defaultsOf } from '@/core/fields';
import { DATA_SCHEMAS } from '@/core/wire/sync';
import { connectionTo } from '@/tests/support/sqlite';
import { RECORD_TABLES } from '../sync/localRecords';
import { openDatabase } from './database';
import * as schema from './schema';
import * as syncSchema from './syncSchema';

const TABLES = Object.values({ ...schema, ...syncSchema }).map(getTableConfig);
const sqlite = new Database();

beforeAll(() => openDatabase(connectionTo(sqlite)));
afterAll(() => sqlite.close());

test('the migrations make the tables that Drizzle declares, and no others', () => {
  const made = sqlite.all(`select name from sqlite_schema where type = 'table'`);
  expect(made.map(({ name }) => name).sort()).toEqual(TABLES.map(({ name }) => name).sort());
});

test.each(TABLES)('$name has the columns, types and defaults that Drizzle declares', ({ name, columns }) => {
  const migrated = sqlite.all(`pragma table_info(${name})`).map((column) => [
    column.name,
    {
      type: column.type.toLowerCase(),
      notNull: Boolean(column.notnull || column.pk),
      default: sqlite.get(`select ${column.dflt_value} as value`).value,
    },
  ]);
  const declared = columns.map((column) => [
    column.name,
    {
      type: column.getSQLType(),
      notNull: column.notNull,
      default: column.default === undefined ? null : column.mapToDriverValue(column.default),
    },
  ]);
  expect(Object.fromEntries(migrated)).toEqual(Object.fromEntries(declared));
});

test.each(Object.entries(RECORD_TABLES))(
  'each field of a %s has a column with its default',
  (kind, table) => {
    const fields = Object.keys(DATA_SCHEMAS[kind].shape).filter((name) => name !== 'logoName');
    expect(fields.filter((name) => !table[name])).toEqual([]);
    for (const [name, value] of Object.entries(defaultsOf(DATA_SCHEMAS[kind])))
      expect([name, table[name].default ?? null]).toEqual([name, value]);
  },
);
