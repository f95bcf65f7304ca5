import assert from 'node:assert/strict';
import { test } from 'node:test';

import { PGlite } from '@electric-sql/pglite';
import { generateDrizzleJson, generateMigration } from 'drizzle-kit/api';

import { openEmbedded } from '../src/database/database';
import * as schema from '../src/database/schema';

const DESCRIBE = `
  select concat_ws(' ', table_name, column_name, data_type, is_nullable, column_default) as line
    from information_schema.columns where table_schema = 'public'
  union all select indexdef from pg_indexes where schemaname = 'public'
  union all select conrelid::regclass || ' ' || pg_get_constraintdef(oid)
    from pg_constraint where connamespace = 'public'::regnamespace
  order by 1`;

test('the migrations make the columns, indexes and constraints that Drizzle declares', async (t) => {
  const client = new PGlite();
  t.after(() => client.close());
  await openEmbedded(client);
  const migrated = await client.query(DESCRIBE);
  assert.ok(migrated.rows.length > 100);

  const declared = generateDrizzleJson(schema, undefined, undefined, 'snake_case');
  const statements = await generateMigration(generateDrizzleJson({}), declared);
  await client.exec(`drop schema public cascade; create schema public; ${statements.join('\n')}`);
  assert.deepEqual(migrated.rows, (await client.query(DESCRIBE)).rows);
});
