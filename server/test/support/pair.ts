import { createJob, updateJob } from '@/src/services/jobs/jobs';
import { signIn, signInAsPro } from './client';
import { openDevice } from './device';

export const deviceOn = (server) => openDevice(server.url, { now: () => server.backend.now() });

export async function syncAll(...devices) {
  for (const device of devices) await device.sync();
}

/** Two devices on a new account, both holding one job. */
export async function pairOn(server) {
  const client = await signInAsPro(server);
  await client.buy('yearly');
  const [a, b] = [await deviceOn(server), await deviceOn(server)];
  await a.signIn(client);
  await b.signIn(await signIn(server, client.email));
  const jobId = await createJob(a.store, 'USD');
  await updateJob(a.store, jobId, { notes: 'start' });
  await syncAll(a, b);
  return { a, b, jobId, client };
}
