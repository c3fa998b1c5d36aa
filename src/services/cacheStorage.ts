import AsyncStorage from '@react-native-async-storage/async-storage';

/** Everything under this prefix is a copy of server data and is removed at sign-out. */
export const CACHE_KEY_PREFIX = 'shiftmark.cache.v1.';

export async function readCache<Value>(name: string): Promise<Value | null> {
  const json = await AsyncStorage.getItem(CACHE_KEY_PREFIX + name);
  return json === null ? null : (JSON.parse(json) as Value);
}

export function writeCache(name: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(CACHE_KEY_PREFIX + name, JSON.stringify(value));
}

export async function clearCaches(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(CACHE_KEY_PREFIX)));
}
