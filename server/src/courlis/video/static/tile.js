/** One participant's picture and name. */
export class Tile {
  constructor() {
    this.element = document
      .querySelector('#tile-template')
      .content.firstElementChild.cloneNode(true);
    this.video = this.element.querySelector('video');
    document.querySelector('#tiles').append(this.element);
  }

  showPresence({ name, audio, video }) {
    this.element.querySelector('.name').textContent = name;
    this.element.querySelector('.initial').textContent = [...String(name)][0] ?? '';
    this.element.querySelector('.muted').hidden = audio;
    this.element.classList.toggle('camera-off', !video);
  }
}
