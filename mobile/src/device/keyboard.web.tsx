import { ScrollView, View } from 'react-native';
import type * as Phone from './keyboard';

// The browser resizes the page for its keyboard, and scrolls to the focused field by itself.

export const KeyboardRoot: typeof Phone.KeyboardRoot = ({ children }) => <>{children}</>;

export const AboveKeyboard: typeof Phone.AboveKeyboard = ({ children }) => <View style={{ flex: 1 }}>{children}</View>;

export const FormScroll: typeof Phone.FormScroll = ({ clearance: _clearance, ...scroll }) => <ScrollView {...scroll} />;

export const useKeyboardOpen: typeof Phone.useKeyboardOpen = () => false;
