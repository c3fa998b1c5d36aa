import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer as ExpoVideoPlayer } from 'expo-video';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { BRAND_COLORS, COLORS } from '../../../theme/colors';
import { RADIUS } from '../../../theme/tokens';
import type { PlayerProps } from './playerProps';

function startPlayback(player: ExpoVideoPlayer, positionSeconds: number): void {
  player.currentTime = positionSeconds;
  player.play();
}

export function VideoPlayer({ title, url, getStartPosition, onPosition, onEnd, onError }: PlayerProps) {
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const player = useVideoPlayer(url, (newPlayer) => {
    newPlayer.timeUpdateEventInterval = 0.5;
  });

  useEventListener(player, 'timeUpdate', ({ currentTime }) => onPosition(currentTime));
  useEventListener(player, 'playToEnd', onEnd);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
    // The status returns to readyToPlay after every buffering pause.
    if (status !== 'readyToPlay' || loadedUrl === url) return;
    setLoadedUrl(url);
    startPlayback(player, getStartPosition());
  });

  return (
    <View style={styles.frame}>
      {/* Android's default SurfaceView ignores the rounded corners. */}
      <VideoView
        aria-label={title}
        player={player}
        surfaceType="textureView"
        fullscreenOptions={{ enable: true }}
        style={styles.video}
      />
      {loadedUrl !== url && (
        <ActivityIndicator aria-label="Loading" size="large" color={BRAND_COLORS.onPrimary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 16 / 9,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.dark.card,
  },
  video: { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%' },
});
