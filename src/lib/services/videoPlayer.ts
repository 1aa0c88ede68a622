/** A video with the system's controls. It fills its parent, plays on mount and stops on unmount. */
export interface VideoPlayerProps {
  uri: string;
  /** Read by screen readers. */
  label: string;
  /** Called each time playback starts or resumes. */
  onPlay: () => void;
  onError: () => void;
}
