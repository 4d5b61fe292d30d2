import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';
import { useFontsSettled } from '@/device/fonts';
import { AboveKeyboard, KeyboardRoot } from '@/device/keyboard';
import { keepShellOffline } from '@/device/offlineShell';
import { i18n } from '@/i18n';
import { COLUMN_WIDTH, themedStyles, useTheme } from '@/theme';
import { ToastHost } from './ToastHost';

void preventAutoHideAsync();

/** What surrounds every screen. The splash stays until the fonts are in and `ready` is true. */
export function AppFrame({ ready = true, children }: { ready?: boolean; children: ReactNode }) {
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  const shown = useFontsSettled() && ready;
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;

  useEffect(() => {
    if (!shown) return;
    hideSplash();
    keepShellOffline();
  }, [shown]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider value={{ ...base, colors: { ...base.colors, background: colors.page } }}>
        <KeyboardRoot>
          <StatusBar style="auto" />
          <View style={styles.window}>
            <AboveKeyboard>
              <View style={styles.column}>
                {shown && children}
                <ToastHost />
              </View>
            </AboveKeyboard>
          </View>
        </KeyboardRoot>
      </ThemeProvider>
    </I18nextProvider>
  );
}

const useStyles = themedStyles((colors) => ({
  window: { flex: 1, backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
}));
