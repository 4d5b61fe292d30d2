import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/theme';
import { BACKDROP, DRAWING_INKS, DRAWINGS } from './drawingShapes';

export type DrawingName = keyof typeof DRAWINGS;

export function Drawing({ name, width = 200 }: { name: DrawingName; width?: number }) {
  const inks = DRAWING_INKS[useTheme().scheme];
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.75} viewBox="0 0 200 150" strokeLinecap="round" strokeLinejoin="round">
        {[...BACKDROP, ...DRAWINGS[name]].map(([ink, path, strokeWidth], index) =>
          strokeWidth ? (
            <Path key={index} d={path} fill="none" stroke={inks[ink]} strokeWidth={strokeWidth} />
          ) : (
            <Path key={index} d={path} fill={inks[ink]} />
          ),
        )}
      </Svg>
    </View>
  );
}
