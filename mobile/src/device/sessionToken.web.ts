import { createStore, del, get, set } from 'idb-keyval';
import type { SessionToken } from './sessionToken.types';

const KEY = 'session';
const store = createStore('miplan-session', 'token');

export const sessionToken: SessionToken = {
  read: async () => (await get<string>(KEY, store)) ?? null,
  write: (token) => set(KEY, token, store),
  remove: () => del(KEY, store),
};
