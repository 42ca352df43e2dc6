import { Peer } from './peer.js';
import { io } from './vendor/socket.io.esm.min.js';

const HEARTBEAT_INTERVAL_MS = 30_000;
const INTERRUPTED_STATES = ['disconnected', 'failed'];

/** A place in the room: the signalling socket and one peer per other participant. */
export class Call {
  peers = new Map();

  constructor({ token, localMedia, getPresence, onStateChange }) {
    Object.assign(this, { localMedia, getPresence, onStateChange });
    this.socket = io('/video', {
      auth: { token, clientId: crypto.randomUUID() },
      transports: ['websocket'],
      forceNew: true,
    });
    this.heartbeatTimer = setInterval(
      () => this.socket.volatile.emit('heartbeat'),
      HEARTBEAT_INTERVAL_MS,
    );
    this.socket.on('joined', (room) => this.connectPeers(room));
    this.socket.on('signal', ({ from, data }) => this.handleSignal(from, data));
    this.socket.on('left', (peerId) => this.removePeer(peerId));
    this.socket.on('disconnect', () => this.reportState());
    // A socket that the server refused is inactive, and the message is `full` or `ended`.
    this.socket.on('connect_error', ({ message }) =>
      onStateChange(this.socket.active ? 'reconnecting' : message),
    );
  }

  connectPeers({ peerIds, iceServers }) {
    this.iceServers = iceServers;
    [...this.peers.keys()].forEach((peerId) => this.removePeer(peerId));
    peerIds.forEach((peerId) => this.addPeer(peerId, crypto.randomUUID()).start());
    this.reportState();
  }

  /** A new `connectionId` from a known participant means that they reconnected. */
  handleSignal(peerId, { connectionId, ...signal }) {
    const peer = this.peers.get(peerId);
    (peer?.connectionId === connectionId ? peer : this.addPeer(peerId, connectionId)).handleSignal(
      signal,
    );
  }

  addPeer(peerId, connectionId) {
    this.peers.get(peerId)?.close();
    const peer = new Peer({
      connectionId,
      iceServers: this.iceServers,
      localMedia: this.localMedia,
      sendSignal: (signal) =>
        this.socket.emit('signal', { to: peerId, data: { ...signal, connectionId } }),
      onStateChange: () => this.reportState(),
    });
    this.peers.set(peerId, peer);
    peer.sendSignal({ presence: this.getPresence() });
    return peer;
  }

  removePeer(peerId) {
    this.peers.get(peerId)?.close();
    this.peers.delete(peerId);
    this.reportState();
  }

  publishLocalMedia() {
    for (const peer of this.peers.values()) {
      peer.attachLocalTracks();
      peer.sendSignal({ presence: this.getPresence() });
    }
  }

  reportState() {
    const peerStates = [...this.peers.values()].map(({ connection }) => connection.connectionState);
    if (!this.socket.connected || peerStates.some((state) => INTERRUPTED_STATES.includes(state))) {
      this.onStateChange('reconnecting');
    } else {
      this.onStateChange(peerStates.length === 0 ? 'waiting' : 'connected');
    }
  }

  leave() {
    clearInterval(this.heartbeatTimer);
    this.socket.off().disconnect();
    this.peers.forEach((peer) => peer.close());
  }
}
