import type * as phone from './fileSize';

export const sizeOfFile: typeof phone.sizeOfFile = async (uri) => (await (await fetch(uri)).blob()).size;
