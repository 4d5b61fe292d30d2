import type * as Phone from './announce';

const SPOKEN_FOR_MS = 3000;

export const announce: typeof Phone.announce = (text) => {
  const line = Object.assign(document.createElement('p'), { textContent: text });
  document.getElementById('announcer')?.append(line);
  setTimeout(() => line.remove(), SPOKEN_FOR_MS);
};

// The browser reads a live region by itself.
export const announceShown: typeof Phone.announceShown = () => {};

export const liveRegion: typeof Phone.liveRegion = { 'aria-live': 'polite' };
