import { create } from 'zustand';

const useIntent = create(() => ({ files: null }));

/** Another app shares `{ path, fileName, mimeType }` with this one. */
export const shareWithApp = (file) => useIntent.setState({ files: [file] });

export const useShareIntent = () => ({
  shareIntent: useIntent(),
  resetShareIntent: () => useIntent.setState({ files: null }),
});
