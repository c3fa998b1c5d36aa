import { clamp } from 'es-toolkit/math/clamp';
import { useEventListener } from 'expo';
import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { ThemeContext } from '../../../theme/ThemeContext';
import type { PlayerProps } from './playerProps';
import { ViewerFrame } from './ViewerPanel';

const SKIP_SECONDS = 15;

function Timestamp({ seconds }: { seconds: number }) {
  return (
    <Text variant="detail" color="onPrimarySecondary" isTabular>
      {`${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`}
    </Text>
  );
}

export function AudioPlayer({ title, url, getStartPosition, onPosition, onEnd, onError }: PlayerProps) {
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const player = useAudioPlayer(url);
  const { playing: isPlaying, currentTime, duration } = useAudioPlayerStatus(player);

  const startPlayback = async (positionSeconds: number) => {
    await setAudioModeAsync({ playsInSilentMode: true });
    await player.seekTo(positionSeconds);
    player.play();
  };
  const skipSeconds = (seconds: number) => player.seekTo(clamp(currentTime + seconds, 0, duration));
  const togglePlayback = () =>
    isPlaying ? player.pause() : startPlayback(duration - currentTime < 1 ? 0 : currentTime);

  useEventListener(player, 'playbackStatusUpdate', (status) => {
    onPosition(status.currentTime);
    if (status.error) onError();
    if (status.didJustFinish) onEnd();
    if (!status.isLoaded || loadedUrl === url) return;
    setLoadedUrl(url);
    startPlayback(getStartPosition()).catch(onError);
  });

  return (
    <ViewerFrame>
      <Text variant="heading" color="onPrimary" isCentered>
        {title}
      </Text>
      <Row gap="md">
        <Timestamp seconds={currentTime} />
        <Column isFlexible>
          <ThemeContext value="dark">
            <ProgressBar label="Playback position" value={currentTime} total={duration} />
          </ThemeContext>
        </Column>
        <Timestamp seconds={duration || 0} />
      </Row>
      <Row gap="md">
        <IconButton
          icon="play-back"
          label={`Back ${SKIP_SECONDS} seconds`}
          variant="primary"
          onPress={() => skipSeconds(-SKIP_SECONDS)}
        />
        <Button
          label={isPlaying ? 'Pause' : 'Play'}
          icon={isPlaying ? 'pause' : 'play'}
          variant="card"
          isCompact
          isFlexible
          isLoading={loadedUrl !== url}
          onPress={togglePlayback}
        />
        <IconButton
          icon="play-forward"
          label={`Forward ${SKIP_SECONDS} seconds`}
          variant="primary"
          onPress={() => skipSeconds(SKIP_SECONDS)}
        />
      </Row>
    </ViewerFrame>
  );
}
