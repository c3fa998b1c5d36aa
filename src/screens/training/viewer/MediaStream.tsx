import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import type { FileRef } from '../../../services/generated/api';
import { useMediaUrl } from '../../../services/training';
import { BRAND_COLORS } from '../../../theme/colors';
import { MINUTE_MS } from '../../../utils/duration';
import { isAudio } from '../courseDisplay';
import { AudioPlayer } from './AudioPlayer';
import type { PlayerProps } from './playerProps';
import { VideoPlayer } from './VideoPlayer';
import { UnavailablePanel, ViewerFrame } from './ViewerPanel';

/** A younger link has not expired, so renewing it would repeat the same failure without end. */
const MIN_RENEWAL_AGE_MS = MINUTE_MS;

/** Plays `media` from a signed link. Players report no HTTP status, so an error on an old link renews it. */
export function MediaStream({
  media,
  ...playerProps
}: Omit<PlayerProps, 'url' | 'onError'> & { media: FileRef }) {
  const { data: url, dataUpdatedAt, isError, isFetching, refetch } = useMediaUrl(media.key);
  const [hasPlaybackFailed, setHasPlaybackFailed] = useState(false);
  const hasFailed = isError || hasPlaybackFailed;

  const renewLink = async () => {
    await refetch({ cancelRefetch: false });
    setHasPlaybackFailed(false);
  };
  const handleError = () => {
    if (Date.now() - dataUpdatedAt < MIN_RENEWAL_AGE_MS) setHasPlaybackFailed(true);
    else void renewLink();
  };

  if (hasFailed && !isFetching) return <UnavailablePanel detail={playerProps.title} onRetry={renewLink} />;
  if (hasFailed || !url)
    return (
      <ViewerFrame>
        <ActivityIndicator aria-label="Loading" size="large" color={BRAND_COLORS.onPrimary} />
      </ViewerFrame>
    );
  const Player = isAudio(media) ? AudioPlayer : VideoPlayer;
  return <Player {...playerProps} url={url} onError={handleError} />;
}
