import { File } from 'expo-file-system';

/** In bytes. It is 0 for a file that cannot be read. */
export const sizeOfFile = async (uri: string): Promise<number> => new File(uri).size;
