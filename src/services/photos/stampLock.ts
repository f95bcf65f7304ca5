import { createQueue } from '@/src/utils/async';

// Stamping writes and removes a photo's files. An export or an erase must not meet it halfway.

const enqueue = createQueue();
const underWay = new Set<Promise<void>>();

/** Stamps a photo, beside any others that are being stamped. */
export function whileStamping(stamp: () => Promise<void>): Promise<void> {
  return new Promise((finished) =>
    enqueue(async () => {
      const stamping = stamp().finally(() => underWay.delete(stamping));
      underWay.add(stamping);
      finished(stamping);
    }),
  );
}

/** Runs `work` once the stamps under way are done, and starts no other meanwhile. */
export const withoutStamping = <T>(work: () => Promise<T>): Promise<T> =>
  enqueue(() => Promise.allSettled(underWay).then(work));
