export interface PlayerProps {
  url: string;
  /** For screen readers. */
  label: string;
  onReady(): void;
  onError(): void;
}
