import type * as phone from './sharedFiles';

// Other apps cannot share with a web page.
export const useSharedFiles: typeof phone.useSharedFiles = () => {};
