import { EventEmitter } from 'node:events';
import { useMemo } from 'react';

/** Every player that the current test has created, oldest first. */
export const fakeMediaPlayers = [];

function createFakePlayer(url) {
  const emitter = new EventEmitter();
  const player = {
    url,
    emitter,
    playing: false,
    currentTime: 0,
    duration: 120,
    play: () => (player.playing = true),
    seekTo: async (seconds) => (player.currentTime = seconds),
    addListener(eventName, listener) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
  };
  fakeMediaPlayers.push(player);
  return player;
}

/** Like `useVideoPlayer` and `useAudioPlayer`, it creates a player for each source. */
export function useFakeMediaPlayer(url) {
  return useMemo(() => createFakePlayer(url), [url]);
}
