import { otherApps } from '../test/support/otherApps';

export const shareAsync = async (uri, { mimeType }) => void otherApps.viewed.push({ uri, mime: mimeType });
