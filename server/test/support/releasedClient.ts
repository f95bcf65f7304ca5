import { fixtureJson } from '@/tests/support/fixtures';

const KNOWN_FIELDS = Object.fromEntries(
  fixtureJson('records-1.0.0/pull.json').records.map(({ kind, data }) => [kind, Object.keys(data)]),
);

/** As a client of release 1.0.0 would: pulls a record, keeps the fields that it knows, edits and pushes it. */
export async function editAsReleasedClient(client, recordId, changes) {
  const { kind, id, data, version } = (await client.pullAll()).find((record) => record.id === recordId);
  const known = Object.fromEntries(KNOWN_FIELDS[kind].map((name) => [name, data[name]]));
  const [result] = await client.push({
    kind,
    id,
    updatedAt: Date.now(),
    deleted: false,
    data: { ...known, ...changes },
    baseVersion: version,
    edit: version,
  });
  return result;
}
