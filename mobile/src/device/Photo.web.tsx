import type { PhotoProps } from './Photo';

export function Photo({ uri, label, fit, onError }: PhotoProps) {
  return (
    <img
      // A browser would show the previous picture until this one has loaded.
      key={uri}
      src={uri}
      alt={label ?? ''}
      decoding="async"
      draggable={false}
      onError={onError}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: fit }}
    />
  );
}
