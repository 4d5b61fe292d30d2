/** Runs work that nobody is waiting to see, once the frame that is being prepared is on screen. */
export const afterPaint = (work: () => unknown): void => void requestAnimationFrame(() => setTimeout(work));
