import { Share } from 'react-native';

/** Opens the system's share sheet. Closing it without sharing is no failure. */
export async function shareText(title: string, text: string): Promise<'offered' | 'copied'> {
  await Share.share({ title, message: text }, { dialogTitle: title, subject: title });
  return 'offered';
}
