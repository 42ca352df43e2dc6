import { Tile } from './tile.js';

/** The connection to one other participant. The one who joined later makes the offers. */
export class Peer {
  tile = new Tile();
  pendingCandidates = [];

  constructor({ connectionId, iceServers, localMedia, sendSignal, onStateChange }) {
    this.connectionId = connectionId;
    this.localMedia = localMedia;
    this.sendSignal = sendSignal;
    this.connection = new RTCPeerConnection({ iceServers });
    this.connection.onicecandidate = ({ candidate }) => candidate && sendSignal({ candidate });
    this.connection.onconnectionstatechange = onStateChange;
    this.connection.ontrack = () => this.showActiveTracks();
  }

  /** A video element whose video track never gets a frame does not play its audio either. */
  showActiveTracks() {
    const tracks = this.connection.getReceivers().map(({ track }) => track);
    this.tile.video.srcObject = new MediaStream(
      tracks.filter(({ kind }) => kind === 'audio' || this.sendsVideo),
    );
  }

  async start() {
    this.connection.addTransceiver('audio');
    this.connection.addTransceiver('video');
    this.connection.onnegotiationneeded = () => this.sendDescription();
    this.connection.oniceconnectionstatechange = () => {
      if (this.connection.iceConnectionState === 'failed') {
        this.connection.restartIce();
      }
    };
    await this.attachLocalTracks();
  }

  async attachLocalTracks() {
    for (const transceiver of this.connection.getTransceivers()) {
      transceiver.direction = 'sendrecv';
      await transceiver.sender.replaceTrack(
        this.localMedia.getTrack(transceiver.receiver.track.kind),
      );
    }
  }

  async sendDescription() {
    await this.connection.setLocalDescription();
    this.sendSignal({ description: this.connection.localDescription });
  }

  async handleSignal({ description, candidate, presence }) {
    if (presence) {
      this.sendsVideo = presence.video;
      this.tile.showPresence(presence);
      this.showActiveTracks();
    }
    if (description) {
      await this.connection.setRemoteDescription(description);
      if (description.type === 'offer') {
        await this.attachLocalTracks();
        await this.sendDescription();
      }
    }
    if (candidate) {
      this.pendingCandidates.push(candidate);
    }
    // The server relays signals concurrently, so a candidate can precede its description.
    while (this.connection.remoteDescription && this.pendingCandidates.length > 0) {
      await this.connection.addIceCandidate(this.pendingCandidates.shift());
    }
  }

  close() {
    this.connection.close();
    this.tile.element.remove();
  }
}
