import type { AudioPlayer, LocalFile } from '../../src/runtime/services';

export async function loadBrowserAudio(file: LocalFile): Promise<AudioPlayer> {
  const audio = new Audio(file.uri);
  return {
    play(onEnd) {
      audio.onended = onEnd;
      audio.play().catch(onEnd);
    },
    pause: () => audio.pause(),
    seek(seconds) {
      audio.currentTime = seconds;
    },
    getPositionSeconds: async () => audio.currentTime,
    release: () => audio.pause(),
  };
}
