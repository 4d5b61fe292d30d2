export const alternatives = {} as const;
