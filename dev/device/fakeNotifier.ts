import type { Notifier } from '../../src/device/Notifier';

export const fakeNotifier: Notifier = {};
