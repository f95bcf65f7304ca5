// A screen loads a moment after each write, and a tap can come first.
import { screen } from '@testing-library/react-native/pure';

import { session } from '@/src/services/account/session';
import { jobs } from '@/src/services/database/schema';
import { links } from '@/src/services/database/syncSchema';
import { fixtureJson } from '../support/fixtures';
import { phone } from './fakes/phone';
import { appStore, control, openApp, see, startJob, tap } from './support/app';
import { holdTime } from './support/waiting';

beforeEach(() => holdTime());

async function writeUnseen(work) {
  const { database } = await appStore();
  await phone.rest();
  await database.writeQuietly(work);
}

test('deleting a job warns of a link that the editor has yet to load', async () => {
  await startJob();
  await writeUnseen(async (db) => {
    const { data } = fixtureJson('records-1.0.0/pull.json').records.find(({ kind }) => kind === 'link');
    const [job] = await db.select().from(jobs);
    await db.insert(links).values({ id: 'link', jobId: job.id, data });
  });
  await tap('Delete job');
  await see('Delete this job?');
  expect(screen.queryByText(/Its link stays live until this device reconnects/)).not.toBeNull();
});

test('deleting all data includes an account that Settings has yet to load', async () => {
  openApp();
  await tap('Settings');
  await control(/Delete all data/);
  await writeUnseen((db) => session.set(db, { account: { plan: 'free' }, expired: true }));
  await tap(/Delete all data/);
  await see('Delete all data?');
  expect(screen.queryByText(/So is your account/)).not.toBeNull();
});
