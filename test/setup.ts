import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { fakeDeviceStore } from '../dev/device/fakeDeviceStore';
import { httpClient } from '../src/services/httpClient';
import { fakeMediaPlayers } from './fakeMediaPlayer';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-localization', () => ({ useCalendars: () => [{ uses24hourClock: true }] }));
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm, value) => createHash(algorithm).update(value).digest('hex'),
  };
});
jest.mock('expo-video', () => ({
  useVideoPlayer: jest.requireActual('./fakeMediaPlayer').useFakeMediaPlayer,
  VideoView: 'VideoView',
}));
jest.mock('expo-audio', () => ({
  useAudioPlayer: jest.requireActual('./fakeMediaPlayer').useFakeMediaPlayer,
  useAudioPlayerStatus: (player) => player,
  setAudioModeAsync: async () => undefined,
}));
// FlashList renders no row until it has measured its container.
jest.mock('@shopify/flash-list', () => ({ FlashList: jest.requireActual('react-native').FlatList }));

configure({ asyncUtilTimeout: 15_000 });
httpClient.defaults.adapter = 'http';

// Cancelled before each test, because the throttled cache persister would write into that test's storage.
const queryTimeouts = [];
// Unreferenced, because the query cache's timers would keep the process alive for days.
timeoutManager.setTimeoutProvider({
  setTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs).unref();
    queryTimeouts.push(timer);
    return timer;
  },
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(async () => {
  // Responses arrive over real HTTP at any time, so they cannot be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  fakeDeviceStore.setState(fakeDeviceStore.getInitialState());
  fakeMediaPlayers.length = 0;
  for (const timer of queryTimeouts.splice(0)) clearTimeout(timer);
  await AsyncStorage.clear();
});
