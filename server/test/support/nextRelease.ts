import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { build } from 'esbuild';

const ROOT = join(__dirname, '../../..');
const BUNDLE = join(ROOT, '.cache/next-release.cjs');

const FIELD = `remark: textField('Remark', 40).default(''),`;
const COLUMN = 'remark: optionalText(),';
const MIGRATION = ['jobs', 'photos', 'profiles']
  .map((table) => `ALTER TABLE ${table} ADD COLUMN remark TEXT NOT NULL DEFAULT ''`)
  .join(';');

/** The recipe of docs/architecture.md, for a field `remark` on jobs, photos and the profile. */
const EDITS = {
  [join(ROOT, 'core/records.ts')]: [/(job|business|photo)DetailsSchema = z\.object\(\{/g, `$& ${FIELD}`],
  [join(ROOT, 'src/services/database/schema.ts')]: [
    /sqliteTable\('(jobs|photos|profiles)', \{/g,
    `$& ${COLUMN}`,
  ],
  [join(ROOT, 'src/services/database/migrations/index.ts')]: [/,?\s*\];/, `, "${MIGRATION}"];`],
};

const EXPORTED = [
  'core/sync/differences',
  'server/test/support/device',
  'server/test/support/standIn',
  'src/services/jobs/jobs',
  'src/services/reports/reports',
  'src/services/settings/profile',
];

async function edited({ path }) {
  const source = await readFile(path, 'utf8');
  const contents = EDITS[path] ? source.replace(...EDITS[path]) : source;
  assert.ok(!EDITS[path] || contents !== source, `The recipe no longer fits ${path}`);
  return { contents: contents.replaceAll('__dirname', JSON.stringify(dirname(path))), loader: 'ts' };
}

/** The server and the app's services as they would be in a release that adds one field. */
export async function buildNextRelease() {
  await build({
    stdin: { contents: EXPORTED.map((path) => `export * from './${path}';`).join(''), resolveDir: ROOT },
    outfile: BUNDLE,
    bundle: true,
    platform: 'node',
    packages: 'external',
    plugins: [{ name: 'recipe', setup: ({ onLoad }) => onLoad({ filter: /\.ts$/ }, edited) }],
  });
  return module.require(BUNDLE);
}
