// The photo pipeline without the screens: the real store, renderer and queue.
import { cleanupAsync, render } from '@testing-library/react-native/pure';
import { CameraView } from 'expo-camera';

import { timeAt } from '@/core/stamp/clock';
import { NO_PLACE, stampFactsSchema } from '@/core/stamp/facts';
import { StampCanvas } from '@/src/components/StampCanvas';
import { photos } from '@/src/services/database/schema';
import { createJob, updateJob } from '@/src/services/jobs/jobs';
import { createStampQueue } from '@/src/services/photos/stampQueue';
import { createStampRenderer } from '@/src/services/photos/stampRenderer';
import { takePhoto } from '@/src/services/photos/takePhoto';
import { openStore } from '@/src/services/store/launch';
import { phone } from '../fakes/phone';
import { until } from './waiting';

let stopQueue = () => {};
afterEach(() => stopQueue());

export function startStamping(store) {
  const renderer = createStampRenderer();
  render(<StampCanvas renderer={renderer} />);
  stopQueue = createStampQueue(store, renderer.capture, () => {}).start();
  return store;
}

export const launch = async () => startStamping(await openStore());

/** Ends the app without warning, leaving the phone ready for the next launch. */
export async function quit() {
  await phone.shutDown();
  stopQueue();
  await cleanupAsync();
  phone.boot();
}

export async function namedJob(store, clientName = 'Harbour Cafe') {
  const jobId = await createJob(store, 'AUD');
  await updateJob(store, jobId, { clientName });
  return jobId;
}

/** The facts of the `index`th shot. No two have the same time or place. */
export function factsOf(index = 0) {
  const timestamp = Date.UTC(2027, 0, 6, 8, 18, 27 + index);
  const place = { ...NO_PLACE, lat: -33.86882 + index, lng: 151.2093, accuracyM: 8, fixAgeMs: 0 };
  return stampFactsSchema.parse({
    source: 'camera',
    dateFormat: 'yyyy-MM-dd',
    ...timeAt(timestamp),
    ...place,
  });
}

export const shoot = (store, jobId, facts = factsOf(), phase = 'before') =>
  takePhoto(store, { jobId, phase }, facts, new CameraView({}));

/** Every row, hidden ones included. */
export const photoRows = (store) =>
  store.database.read((db) => db.select().from(photos).orderBy(photos.order));

/** The rows. Throws while the queue has work left. */
export async function idleRows(store) {
  await phone.rest();
  const rows = await photoRows(store);
  expect(rows.filter(({ state, deletedAt }) => state === 'queued' && !deletedAt)).toEqual([]);
  return rows;
}

export const whenIdle = (store) => until(() => idleRows(store));

/** Launches the app on a job with one stamped photo. */
export async function launchWithPhoto() {
  const store = await launch();
  const jobId = await namedJob(store);
  await shoot(store, jobId);
  const [photo] = await whenIdle(store);
  return { store, jobId, photo };
}
