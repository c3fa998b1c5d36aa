import { AsyncLocalStorage } from 'node:async_hooks';
import { createApp } from '../../server/src/app';
import type { Dependencies } from '../../server/src/context';
import { configureHttpClient, httpClient } from '../../src/services/httpClient';

const requestTime = new AsyncLocalStorage<Date>();

/** Routes the generated client to the real server app in this process, where its clock can be set. */
export function connectClientToApp(dependencies: Dependencies): void {
  const app = createApp({ ...dependencies, clock: () => requestTime.getStore() ?? new Date() });
  configureHttpClient('http://localhost', null);
  httpClient.defaults.adapter = 'fetch';
  httpClient.defaults.timeout = 0;
  httpClient.defaults.env = { fetch: async (request, init) => app.request(request, init, {}) };
}

/** Makes the server handle the requests of `callback` as if it were `time`, which must not be in the future. */
export function runAtTime<Result>(time: Date, callback: () => Promise<Result>): Promise<Result> {
  return requestTime.run(time, callback);
}
