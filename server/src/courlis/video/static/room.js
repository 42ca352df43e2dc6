import { Call } from './call.js';
import { LocalMedia } from './localMedia.js';
import { Tile } from './tile.js';

// The app passes its options in the fragment, which stays out of server logs.
const options = new URLSearchParams(location.hash.slice(1));
const form = document.querySelector('#join-form');
const localMedia = new LocalMedia();
const ownTile = new Tile();
let call = null;

function getPresence() {
  return {
    name: form.displayName.value.trim(),
    audio: localMedia.isEnabled('audio'),
    video: localMedia.isEnabled('video'),
  };
}

function showState(state) {
  for (const element of document.querySelectorAll('[data-states]')) {
    element.hidden = !element.dataset.states.split(' ').includes(state);
  }
  document.querySelector('#leave').hidden = !call;
}

function showLocalMedia() {
  ownTile.video.srcObject = localMedia.stream;
  ownTile.element.classList.toggle('mirrored', localMedia.facingMode === 'user');
  ownTile.showPresence(getPresence());
  for (const kind of ['audio', 'video']) {
    const toggle = document.querySelector(`#${kind}-toggle`);
    toggle.disabled = !localMedia.getTrack(kind);
    toggle.setAttribute('aria-pressed', localMedia.isEnabled(kind));
  }
  document.querySelector('#camera-switch').disabled = !localMedia.getTrack('video');
  call?.publishLocalMedia();
}

async function startLocalMedia() {
  await localMedia.start(!options.has('audioOnly'));
  document.querySelector('#media-notice').hidden = Boolean(localMedia.getTrack('audio'));
  showLocalMedia();
}

function endCall(state) {
  call.leave();
  call = null;
  showState(state);
}

function handleCallState(state) {
  if (state === 'ended') {
    location.reload();
  } else if (state === 'full') {
    endCall(state);
  } else {
    showState(state);
  }
}

let mediaRequest = startLocalMedia();

form.addEventListener('input', () => ownTile.showPresence(getPresence()));
form.addEventListener('submit', (event) => {
  event.preventDefault();
  mediaRequest ??= startLocalMedia();
  call = new Call({
    token: form.dataset.token,
    localMedia,
    getPresence,
    onStateChange: handleCallState,
  });
  showState('connecting');
});

for (const kind of ['audio', 'video']) {
  document.querySelector(`#${kind}-toggle`).addEventListener('click', () => {
    localMedia.getTrack(kind).enabled = !localMedia.isEnabled(kind);
    showLocalMedia();
  });
}

document.querySelector('#camera-switch').addEventListener('click', async ({ currentTarget }) => {
  currentTarget.disabled = true;
  await localMedia.switchCamera();
  showLocalMedia();
});

document.querySelector('#leave').addEventListener('click', () => {
  endCall('left');
  localMedia.stop();
  mediaRequest = null;
  showLocalMedia();
  window.ReactNativeWebView?.postMessage('left');
});

ownTile.video.muted = true;
// The app shows the meeting's title above the page.
document.querySelector('header').hidden = options.has('name');
form.displayName.value = options.get('name') ?? '';
showState('preview');
