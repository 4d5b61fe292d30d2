import type { shareText as onPhones } from './shareText';

/** Most desktop browsers have no share sheet, so the text goes to the clipboard. */
export const shareText: typeof onPhones = async (title, text) => {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  await navigator.share({ title, text }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'offered';
};
