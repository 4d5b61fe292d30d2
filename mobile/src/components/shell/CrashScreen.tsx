import { reloadAppAsync } from 'expo';
import { router, type ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useHome } from '@/hooks/useSession';
import { i18n } from '@/i18n';
import { Look, space, themedStyles, useSystemLook } from '@/theme';

/** Stands in for a layout that threw, so it relies on none of that layout's providers. */
export function CrashScreen(props: ErrorBoundaryProps) {
  return (
    <Look value={useSystemLook()}>
      <WayBack {...props} />
    </Look>
  );
}

function WayBack({ error, retry }: ErrorBoundaryProps) {
  const styles = useStyles();
  const home = useHome();
  useEffect(() => hideSplash(), []);

  // React remembers a script that failed to download, until the page is loaded again.
  const tryAgain = error.name === 'AsyncRequireError' ? reloadAppAsync : retry;

  function goHome() {
    router.replace(home);
    void retry();
  }

  return (
    <ScrollView role="main" style={styles.page} contentContainerStyle={styles.content}>
      <EmptyState
        drawing="offline"
        heading={1}
        title={i18n.t('crash.title')}
        text={i18n.t('crash.text')}
        action={{ label: i18n.t('retry'), onPress: () => void tryAgain() }}
      >
        <Button label={i18n.t('goHome')} variant="bare" onPress={goHome} />
      </EmptyState>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { backgroundColor: colors.page },
  content: { flexGrow: 1, padding: space.lg },
}));
