/** In the order of `Date.getDay`. */
export const WEEKDAYS = ['domingo', 'lunes', 'martes', 'miércoles', 'jueves', 'viernes', 'sábado'];

/** From Monday. */
export const WEEKDAY_INITIALS = ['L', 'M', 'X', 'J', 'V', 'S', 'D'];

export const MONTHS = 'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre'.split(
  ' ',
);

/** By distance from today. */
export const NEAR_DAYS: Record<number, string> = { [-1]: 'ayer', 0: 'hoy', 1: 'mañana' };
