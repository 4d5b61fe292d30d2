import { getDocumentAsync } from 'expo-document-picker';

export interface OutsideFile {
  uri: string;
  name: string;
  /** What the other app says that it is. */
  mime: string;
}

/** The system's file picker, for a PDF or a picture. Null when it is cancelled. */
export async function pickDocument(): Promise<OutsideFile | null> {
  const { assets } = await getDocumentAsync({ type: ['application/pdf', 'image/*'], base64: false });
  const asset = assets?.[0];
  return asset ? { uri: asset.uri, name: asset.name, mime: asset.mimeType ?? '' } : null;
}
