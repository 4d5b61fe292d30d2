import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { files } from './files';

const GRANT_READ_URI_PERMISSION = 1;

/** Hands a file to the system's viewer. Rejects when nothing can open it. */
export async function viewFile(uri: string, { name, mime }: { name: string; mime: string }): Promise<void> {
  // Viewers go by the extension. The named copy lies among the kept files, and so is erased with them.
  await files.keep(name, uri);
  const copy = new File((await files.uriOf(name)) ?? uri);
  if (Platform.OS === 'ios') return shareAsync(copy.uri, { mimeType: mime });
  const intent = { data: copy.contentUri, type: mime, flags: GRANT_READ_URI_PERMISSION };
  await startActivityAsync('android.intent.action.VIEW', intent);
}
