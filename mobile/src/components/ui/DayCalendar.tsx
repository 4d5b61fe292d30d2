import { localDay, noonOf, type Day } from '@miplan/domain/days';
import { StyleSheet, View } from 'react-native';
import { MD3LightTheme, PaperProvider, type MD3Theme } from 'react-native-paper';
import { Calendar } from 'react-native-paper-dates';
import { textStyles, useTheme, type Theme } from '@/theme';
import { Icon } from './Icon';

const YEARS_OFFERED = 20;

/** The one icon that the library draws is beside the month's name. Its box makes that button tall enough to tap. */
const PAPER_SETTINGS = {
  icon: () => (
    <View style={styles.caret}>
      <Icon name="chevron-down" />
    </View>
  ),
};

const paperTheme = ({ colors }: Theme): MD3Theme => ({
  ...MD3LightTheme,
  // The library fades the month's name, so it starts from full ink.
  colors: { ...MD3LightTheme.colors, onSurface: colors.ink, onSurfaceVariant: colors.ink },
  fonts: { ...MD3LightTheme.fonts, titleSmall: { ...textStyles.chip, fontWeight: '400', letterSpacing: 0 } },
});

interface Props {
  value: Day;
  max: Day;
  onPick: (day: Day) => void;
}

/** Heavy: `DayField` loads it when it is first opened. `calendarParts.js` gives it the parts in `calendar/`. */
export default function DayCalendar({ value, max, onPick }: Props) {
  const endDate = noonOf(max);
  return (
    <PaperProvider theme={paperTheme(useTheme())} settings={PAPER_SETTINGS}>
      <Calendar
        locale="es"
        mode="single"
        startWeekOnMonday
        date={noonOf(value)}
        validRange={{ endDate }}
        startYear={endDate.getFullYear() - YEARS_OFFERED + 1}
        endYear={endDate.getFullYear()}
        onChange={(picked) => picked.date && onPick(localDay(picked.date))}
      />
    </PaperProvider>
  );
}

const styles = StyleSheet.create({ caret: { height: 28, justifyContent: 'center' } });
