/** The microphone and camera of this device. */
export class LocalMedia {
  stream = new MediaStream();
  facingMode = 'user';

  /** Falls back to audio alone, then to no device, when the browser refuses. */
  async start(includesVideo) {
    const video = includesVideo && { facingMode: this.facingMode };
    this.stream =
      (await requestStream({ audio: true, video })) ??
      (await requestStream({ audio: true })) ??
      new MediaStream();
  }

  getTrack(kind) {
    return this.stream.getTracks().find((track) => track.kind === kind) ?? null;
  }

  isEnabled(kind) {
    return this.getTrack(kind)?.enabled ?? false;
  }

  async switchCamera() {
    const previousTrack = this.getTrack('video');
    // Most phones cannot open two cameras at once.
    previousTrack.stop();
    this.stream.removeTrack(previousTrack);
    this.facingMode = this.facingMode === 'user' ? 'environment' : 'user';
    const cameraStream = await requestStream({ video: { facingMode: this.facingMode } });
    for (const track of cameraStream?.getTracks() ?? []) {
      track.enabled = previousTrack.enabled;
      this.stream.addTrack(track);
    }
  }

  stop() {
    this.stream.getTracks().forEach((track) => track.stop());
    this.stream = new MediaStream();
  }
}

function requestStream(constraints) {
  return navigator.mediaDevices?.getUserMedia(constraints).catch(() => undefined);
}
