import { createElement, useState } from 'react';
import { View } from 'react-native';

export function useVideoPlayer(source, setup) {
  const [player] = useState(() => {
    const listeners = new Set();
    const created = {
      source,
      playing: false,
      play: () => (created.playing = true),
      addListener(_event, listener) {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
      fail: () => listeners.forEach((listener) => listener({ status: 'error', oldStatus: 'loading' })),
    };
    setup(created);
    return created;
  });
  return player;
}

export const VideoView = ({ player }) => createElement(View, { testID: 'video', player });
