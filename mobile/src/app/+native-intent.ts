import type { NativeIntent } from 'expo-router';

/** iOS hands over a shared file by opening a link that is no route. `SharedFileCatcher` takes it from there. */
export const redirectSystemPath: NativeIntent['redirectSystemPath'] = ({ path, initial }) => {
  if (!path.includes('://dataUrl=')) return path;
  return initial ? '/' : null;
};
