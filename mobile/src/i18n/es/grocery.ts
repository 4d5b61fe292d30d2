export const grocery = {} as const;
