import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

/** Fills its parent, starts by itself and repeats. It is a default export so that it can be loaded lazily. */
export default function LoopingVideo({ url, onError }: { url: string; onError: () => void }) {
  const player = useVideoPlayer(url, (created) => {
    created.loop = true;
    created.play();
  });

  useEffect(() => {
    const subscription = player.addListener('statusChange', ({ status, oldStatus }) => {
      if (status === 'error') onError();
      // A browser's player ignores `play` until it has a view, and goes from idle straight to ready.
      else if (status === 'readyToPlay' && oldStatus === 'idle') player.play();
    });
    return () => subscription.remove();
  }, [player, onError]);

  return (
    <VideoView player={player} contentFit="contain" playsInline fullscreenOptions={FULLSCREEN} style={styles.fill} />
  );
}

const FULLSCREEN = { enable: true };

const styles = StyleSheet.create({ fill: { width: '100%', height: '100%' } });
