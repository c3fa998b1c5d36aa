import { expect, it } from 'vitest';
import { getClientAddress } from './clientAddress.js';

it.each([
  [0, 'socket'],
  [1, 'client'],
  [2, 'forged'],
])('with trustedProxyCount=%i returns the %s address', (trustedProxyCount, expectedAddress) => {
  const request = {
    req: { header: () => 'forged, client' },
    env: { incoming: { socket: { remoteAddress: 'socket' } } },
    var: { publicContext: { trustedProxyCount } },
  };
  expect(getClientAddress(request)).toBe(expectedAddress);
});
