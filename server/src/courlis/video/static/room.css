.room {
  flex: none;
  gap: 12px;
  max-width: 1100px;
  height: 100dvh;
  min-height: 500px;
  padding: 16px;
}
.room h1 {
  font-size: 21px;
}
.room form {
  align-self: center;
  width: min(100%, 448px);
}
.tiles {
  display: grid;
  flex: 1;
  grid-auto-rows: minmax(0, 1fr);
  gap: 8px;
  min-height: 0;
}
.tiles:has(.tile:nth-child(3)) {
  grid-template-columns: 1fr 1fr;
}
@media (orientation: landscape) {
  .tiles:has(.tile:nth-child(2)) {
    grid-template-columns: 1fr 1fr;
  }
}
.tile {
  position: relative;
  display: grid;
  place-items: center;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
}
.tile video {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.tile.mirrored video {
  transform: scaleX(-1);
}
.tile.camera-off video {
  opacity: 0;
}
.tile .initial {
  display: grid;
  place-items: center;
  width: 72px;
  height: 72px;
  border-radius: 50%;
  background: var(--primary-fill);
  color: var(--primary);
  font-size: 28px;
  text-transform: uppercase;
}
.tile .initial:empty::after {
  content: '?';
}
.tile figcaption {
  position: absolute;
  bottom: 8px;
  left: 8px;
  max-width: calc(100% - 16px);
  padding: 2px 8px;
  border-radius: 4px;
  background: var(--background);
  color: var(--text);
  font-size: 13px;
}
.tile figcaption:has(.name:empty) {
  display: none;
}
.controls {
  display: flex;
  justify-content: center;
  gap: 12px;
}
.control {
  width: 56px;
  height: 56px;
  padding: 16px;
  border: 1px solid var(--border-strong);
  border-radius: 16px;
  background: var(--surface-raised);
  color: var(--text);
  cursor: pointer;
}
.control:disabled {
  opacity: 0.4;
  cursor: default;
}
.control svg {
  fill: none;
  stroke: currentcolor;
  stroke-width: 1.6;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.control[aria-pressed='false'] {
  color: var(--warning);
}
.control:not([aria-pressed='false']) .slash {
  display: none;
}
#leave {
  border-color: var(--error);
  background: var(--error);
  color: var(--background);
}
