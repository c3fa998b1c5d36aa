import { calculateRetryDelayMs, SyncScheduler } from './SyncScheduler';

afterEach(() => jest.useRealTimers());

it.each([
  [1, 0, 1000],
  [1, 1, 2000],
  [4, 1, 16_000],
  [5000, 1, 120_000],
])('after %i failures with jitter %i waits %i ms', (failureCount, randomFraction, expectedDelayMs) => {
  expect(calculateRetryDelayMs(failureCount, randomFraction)).toBe(expectedDelayMs);
});

it('retries until a run succeeds', async () => {
  jest.useFakeTimers();
  const runSync = jest.fn().mockRejectedValueOnce(new Error()).mockRejectedValueOnce(new Error());
  await new SyncScheduler(runSync).requestSync();
  await jest.runAllTimersAsync();
  expect(runSync).toHaveBeenCalledTimes(3);
});

it('merges the requests made during a run into one further run', async () => {
  const runSync = jest.fn().mockImplementationOnce(async () => {
    scheduler.requestSync();
    scheduler.requestSync();
  });
  const scheduler = new SyncScheduler(runSync);
  await scheduler.requestSync();
  await new Promise((resolve) => setTimeout(resolve));
  expect(runSync).toHaveBeenCalledTimes(2);
});
