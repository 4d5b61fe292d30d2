export const getLocales = () => [
  { languageTag: 'es-ES', languageCode: 'es', regionCode: 'ES', decimalSeparator: ',', digitGroupingSeparator: '.' },
];
