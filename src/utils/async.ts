import { UserError } from './errors';

/** A function that runs the tasks given to it one at a time, in order. */
export function createQueue(): <T>(task: () => Promise<T>) => Promise<T> {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = Promise.allSettled([result]);
    return result;
  };
}

export class TimeoutError extends UserError {}

/** Some native calls never settle, so each of those is given a time limit. */
export function withTimeout<T>(work: Promise<T>, ms: number, message: string): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimeoutError(message)), ms);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export const nextFrame = (): Promise<void> =>
  new Promise((resolve) => requestAnimationFrame(() => resolve()));

/** A function that starts `task`, or, while it runs, has it run once more afterwards. `task` must not reject. */
export function coalesce(task: () => Promise<void>): () => Promise<void> {
  let running: Promise<void> | null = null;
  let again = false;
  const run = async () => {
    while (again) {
      again = false;
      await task();
    }
    running = null;
  };
  return () => {
    again = true;
    running ??= Promise.resolve().then(run);
    return running;
  };
}

/** Like `Promise.all`, but a failure is thrown only once the rest of the work is over too. */
export async function allFinished(work: Promise<unknown>[]): Promise<void> {
  for (const result of await Promise.allSettled(work)) if (result.status === 'rejected') throw result.reason;
}

/** A function that gives the result for the item at `index`, having begun `count` items from there. Call it in order. */
export function readAhead<Item, T>(items: Item[], read: (item: Item) => Promise<T>) {
  const begun: Promise<T>[] = [];
  return (index: number, count: number): Promise<T> => {
    const next = items.slice(begun.length, index + count).map(read);
    // A failure is for whoever asks for that item.
    void Promise.allSettled(next);
    begun.push(...next);
    return begun[index] as Promise<T>;
  };
}
