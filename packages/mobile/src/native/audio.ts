import Sound from 'react-native-sound';
import type { AudioPlayer, LocalFile } from '../runtime/services';

/** iOS parses its argument as a URL, which a bare path with a space is not. */
function loadSound(uri: string): Promise<Sound> {
  return new Promise((resolve, reject) => {
    const sound: Sound = new Sound(uri, '', (error) => (error ? reject(error) : resolve(sound)));
  });
}

export async function loadAudio(file: LocalFile): Promise<AudioPlayer> {
  // In this category, the silent switch of an iPhone does not mute playback.
  Sound.setCategory('Playback');
  const sound = await loadSound(file.uri);
  return {
    play: (onEnd) => sound.play(onEnd),
    pause: () => sound.pause(),
    seek: (seconds) => sound.setCurrentTime(seconds),
    getPositionSeconds: () => new Promise((resolve) => sound.getCurrentTime(resolve)),
    release: () => sound.release(),
  };
}
