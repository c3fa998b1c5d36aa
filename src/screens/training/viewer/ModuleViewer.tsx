import { useRef, useState } from 'react';
import type { CourseModule } from '../../../services/generated/api';
import { useIsOnline } from '../../../services/useIsOnline';
import { formatFileSize } from '../../../utils/files';
import { joinDetails } from '../../../utils/text';
import { describeModule, isAudio } from '../courseDisplay';
import { DocumentPanel } from './DocumentPanel';
import { MediaStream } from './MediaStream';
import { QuizPanel } from './QuizPanel';
import { UnavailablePanel, ViewerPanel } from './ViewerPanel';

interface ModuleViewerProps {
  courseId: string;
  module: CourseModule;
  onViewed: () => void;
}

/** Loads no media until the user asks for it. */
export function ModuleViewer({ courseId, module, onViewed }: ModuleViewerProps) {
  const { id, kind, title, media, quiz } = module;
  const isOnline = useIsOnline();
  const [isStarted, setIsStarted] = useState(false);
  // Held here, so that it outlives a player that unmounts while the phone is offline.
  const positionSeconds = useRef(0);
  const savePosition = (seconds: number) => {
    // A player reports 0 while it loads and after it fails.
    if (seconds > 0) positionSeconds.current = seconds;
  };

  if (!isOnline) return <UnavailablePanel detail={title} />;
  if (!media) return quiz && <QuizPanel courseId={courseId} moduleId={id} title={title} quiz={quiz} />;
  if (kind === 'doc') return <DocumentPanel title={title} media={media} onOpened={onViewed} />;
  if (isStarted)
    return (
      <MediaStream
        title={title}
        media={media}
        getStartPosition={() => positionSeconds.current}
        onPosition={savePosition}
        onEnd={onViewed}
      />
    );
  return (
    <ViewerPanel
      icon={isAudio(media) ? 'headset-outline' : 'videocam-outline'}
      title={title}
      detail={joinDetails(describeModule(module), formatFileSize(media.size))}
      action={{ label: 'Play', icon: 'play', onPress: () => setIsStarted(true) }}
    />
  );
}
