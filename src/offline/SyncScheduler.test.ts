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
  jest.useFakeTimers();
  const runSync = jest.fn().mockImplementationOnce(async () => {
    scheduler.requestSync();
    scheduler.requestSync();
  });
  const scheduler = new SyncScheduler(runSync);
  await scheduler.requestSync();
  await jest.runAllTimersAsync();
  expect(runSync).toHaveBeenCalledTimes(2);
});

describe('after two failed runs', () => {
  let runSync;
  let scheduler;

  beforeEach(async () => {
    jest.useFakeTimers();
    jest.spyOn(Math, 'random').mockReturnValue(1);
    runSync = jest.fn().mockRejectedValue(new Error());
    scheduler = new SyncScheduler(runSync);
    await scheduler.requestSync();
    await scheduler.requestSync();
  });

  afterEach(() => jest.mocked(Math.random).mockRestore());

  async function measureRetryDelayMs() {
    const startMs = Date.now();
    await jest.advanceTimersToNextTimerAsync();
    return Date.now() - startMs;
  }

  it('doubles the retry delay', async () => {
    expect(await measureRetryDelayMs()).toBe(4000);
  });

  it('resets the retry delay after a success', async () => {
    runSync.mockResolvedValueOnce();
    await scheduler.requestSync();
    await scheduler.requestSync();
    expect(await measureRetryDelayMs()).toBe(2000);
  });

  it('starts no run after stop', async () => {
    await scheduler.stop();
    await scheduler.requestSync();
    expect(runSync).toHaveBeenCalledTimes(2);
  });
});
