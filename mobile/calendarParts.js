const part = (name) => require.resolve(`./src/components/ui/calendar/${name}.tsx`);

/**
 * Modules inside react-native-paper-dates that Metro and Jest replace with ours. The library has no prop to name a day,
 * to size its arrows, or to keep its closed list of years from taking the focus.
 */
exports.OWN_CALENDAR_PARTS = {
  './CalendarHeader': part('MonthArrows'),
  './Day': part('DayCell'),
  './YearPicker': part('YearSheet'),
};
