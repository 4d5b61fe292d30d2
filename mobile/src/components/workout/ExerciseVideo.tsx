import { lazy, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { LoadingState } from '@/components/ui/LoadingState';
import { useIsConnected } from '@/hooks/useConnection';
import { mediaUrl } from '@/services/pictures';
import { corner, themedStyles } from '@/theme';

const LoopingVideo = lazy(() => import('@/device/LoopingVideo'));

export function ExerciseVideo({ videoUrl }: { videoUrl: string }) {
  const { t } = useTranslation(['workout', 'common']);
  const styles = useStyles();
  const isConnected = useIsConnected();
  const [hasFailed, setFailed] = useState(false);

  if (!isConnected) return <Banner icon="cloud-offline-outline" tint="neutral" text={t('videoOffline')} />;
  if (hasFailed) {
    const retry = { label: t('common:retry'), onPress: () => setFailed(false) };
    return <Banner icon="alert-circle-outline" tint="error" text={t('videoFailed')} action={retry} />;
  }
  return (
    <View style={styles.stage}>
      <Suspense fallback={<LoadingState />}>
        <LoopingVideo url={mediaUrl(videoUrl)} onError={() => setFailed(true)} />
      </Suspense>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: { aspectRatio: 16 / 9, overflow: 'hidden', borderRadius: corner.control, backgroundColor: colors.inset },
}));
