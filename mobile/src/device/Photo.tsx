import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

export interface PhotoProps {
  uri: string;
  /** Null hides it from screen readers. */
  label: string | null;
  fit: 'cover' | 'contain';
  onError: () => void;
}

/** Fills its parent. It is cached in memory only, since the app keeps, and erases, the files itself. */
export function Photo({ uri, label, fit, onError }: PhotoProps) {
  return (
    <Image
      source={uri}
      accessible={label !== null}
      accessibilityLabel={label ?? ''}
      contentFit={fit}
      cachePolicy="memory"
      recyclingKey={uri}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
