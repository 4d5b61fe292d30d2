import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

const FONT_FILES = {
  Inter400: Inter_400Regular,
  Inter600: Inter_600SemiBold,
  SpaceGrotesk700: SpaceGrotesk_700Bold,
  ...Ionicons.font,
};

/** True once text can be drawn: in our faces, or in the system's if they failed to load. */
export function useFontsSettled(): boolean {
  const [loaded, error] = useFonts(FONT_FILES);
  return loaded || error !== null;
}
