import { View, type ViewProps } from 'react-native';
import { useSurfaces } from './surfaces';

export function Card({ style, ...rest }: ViewProps) {
  return <View style={[useSurfaces().card, style]} {...rest} />;
}
