export const GLASS_ML = 250;
export const BOTTLE_ML = 500;
