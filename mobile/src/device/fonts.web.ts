import type * as Phone from './fonts';

// public/index.html declares the faces, and the first paint does not wait for them.
export const useFontsSettled: typeof Phone.useFontsSettled = () => true;
