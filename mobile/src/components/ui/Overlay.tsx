import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from '@/device/keyboard';
import { space, themedStyles } from '@/theme';

interface Props {
  label: string;
  onClose: () => void;
  place: 'flex-end' | 'center';
  children: ReactNode;
}

/** Lets an overlay hide the one that it opens over from a browser's screen reader, as phones do by themselves. */
const CoverParent = createContext((_isCovered: boolean) => {});

/** Dims the page and holds the focus. Escape, the back button and a tap outside close it. */
export function Overlay({ label, onClose, place, children }: Props) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const coverParent = use(CoverParent);
  const [isCovered, setIsCovered] = useState(false);
  useEffect(() => {
    coverParent(true);
    return () => coverParent(false);
  }, [coverParent]);
  return (
    <Modal
      aria-hidden={isCovered && Platform.OS === 'web'}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <View style={styles.scrim}>
        <AboveKeyboard>
          <View
            onAccessibilityEscape={onClose}
            style={[styles.stage, { justifyContent: place, paddingTop: top + space.xl }]}
          >
            <CoverParent value={setIsCovered}>{children}</CoverParent>
            <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={[StyleSheet.absoluteFill, styles.outside]} />
          </View>
        </AboveKeyboard>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center' },
  // Last in order so that the focus starts on the content, and drawn behind it.
  outside: { zIndex: -1, cursor: 'auto' },
}));
