import { View, type ViewStyle } from 'react-native';
import type * as Phone from './Rise';

/** The keyframes are in index.html, so the browser runs them off the main thread. */
export const Rise: typeof Phone.Rise = ({ distance, style, ...rest }) => (
  <View style={[style, { animation: 'var(--rise)', '--rise-by': `${distance}px` } as ViewStyle]} {...rest} />
);
