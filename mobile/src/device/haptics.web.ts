import type * as Phone from './haptics';

const still = () => {};

export const haptics: typeof Phone.haptics = { press: still, tick: still, success: still };
