import { View } from 'react-native';
import { corner, space, themedStyles } from '@/theme';
import { Text } from './Text';

interface Props {
  figures: readonly { value: string; label: string }[];
  onHero?: boolean;
}

export function FigureStrip({ figures, onHero }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.strip, onHero && styles.onHero]}>
      {figures.map(({ value, label }) => (
        <View key={label} accessible style={styles.figure}>
          <Text variant="section" tone={onHero ? 'heroText' : 'ink'} center tabular>
            {value}
          </Text>
          <Text variant="caption" tone={onHero ? 'heroCaption' : 'muted'} center>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.md,
    padding: space.md,
    borderRadius: corner.control,
    backgroundColor: colors.sage,
  },
  onHero: { backgroundColor: colors.heroInset },
  figure: { flexGrow: 1, flexShrink: 1 },
}));
