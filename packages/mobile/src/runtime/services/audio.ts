export interface AudioPlayer {
  play(onEnd: () => void): void;
  pause(): void;
  seek(seconds: number): void;
  getPositionSeconds(): Promise<number>;
  release(): void;
}
