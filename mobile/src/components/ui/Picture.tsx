import { useState } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Photo, type PhotoProps } from '@/device/Photo';
import { corner, themedStyles } from '@/theme';
import { Icon, type Glyph } from './Icon';

interface Props {
  source: string | null | undefined;
  /** Null where the text beside it already says what it shows. */
  label: string | null;
  /** The side of a square thumbnail. Without it the picture is as wide as its parent. */
  size?: number;
  height?: number;
  fit?: PhotoProps['fit'];
  /** Shown when there is no picture or it cannot be loaded. */
  fallbackIcon?: Glyph;
  style?: StyleProp<ViewStyle>;
}

export function Picture({
  source,
  label,
  size,
  height = 200,
  fit = 'cover',
  fallbackIcon = 'restaurant-outline',
  style,
}: Props) {
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState<string>();
  const shape = size ? { width: size, height: size } : { height, borderRadius: corner.card };
  return (
    <View aria-hidden={label === null} style={[styles.frame, shape, style]}>
      {source && source !== failedUri ? (
        <Photo uri={source} label={label} fit={fit} onError={() => setFailedUri(source)} />
      ) : (
        <Icon name={fallbackIcon} size={size ? size * 0.45 : 44} tone="fieldOutline" />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: corner.control,
    backgroundColor: colors.sage,
  },
}));
