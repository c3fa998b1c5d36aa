import type { Notifier } from '../Notifier';

export const nativeNotifier: Notifier = {};
