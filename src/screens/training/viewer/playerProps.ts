/** What the video and audio players share. Positions are in seconds. */
export interface PlayerProps {
  title: string;
  /** A player loads each new URL, seeks to `getStartPosition()` and plays. */
  url: string;
  getStartPosition: () => number;
  onPosition: (seconds: number) => void;
  onEnd: () => void;
  onError: () => void;
}
