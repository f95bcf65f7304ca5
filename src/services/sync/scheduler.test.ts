import { BackendError } from '../backend/http';
import { createScheduler } from './scheduler';

let needs, scheduler;

beforeEach(() => {
  jest.useFakeTimers();
  needs = {
    round: jest.fn(async () => false),
    hasPendingWork: async () => true,
    isOffline: jest.fn(async () => false),
    isInForeground: () => true,
  };
  scheduler = createScheduler(needs);
});
afterEach(() => jest.useRealTimers());

const unreachable = new BackendError('The server cannot be reached.', null);

test('a failing round is tried five times with backoff, then waits for Retry', async () => {
  const times = [];
  const start = Date.now();
  needs.round.mockImplementation(async () => {
    times.push(Date.now() - start);
    scheduler.onWrite();
    throw unreachable;
  });
  scheduler.restart();
  await jest.advanceTimersByTimeAsync(600_000);
  expect(times).toEqual([0, 1000, 3000, 7000, 15_000]);
  expect(scheduler.status()).toEqual({ isOffline: false, failure: 'The server cannot be reached.' });

  needs.round.mockResolvedValue(false);
  scheduler.restart();
  await jest.advanceTimersByTimeAsync(0);
  expect(scheduler.status().failure).toBeNull();
});

test('time offline uses none of the tries', async () => {
  needs.round.mockRejectedValue(unreachable);
  needs.isOffline.mockResolvedValue(true);
  scheduler.restart();
  await jest.advanceTimersByTimeAsync(600_000);
  expect(scheduler.status()).toEqual({ isOffline: true, failure: null });
});

test('a run of edits makes one round, and a stopped scheduler none', async () => {
  scheduler.restart();
  await jest.advanceTimersByTimeAsync(0);
  for (let edit = 0; edit < 5; edit++) scheduler.onWrite();
  await jest.advanceTimersByTimeAsync(1000);
  expect(needs.round).toHaveBeenCalledTimes(2);
  scheduler.stop();
  scheduler.onWrite();
  await jest.advanceTimersByTimeAsync(600_000);
  expect(needs.round).toHaveBeenCalledTimes(2);
});
