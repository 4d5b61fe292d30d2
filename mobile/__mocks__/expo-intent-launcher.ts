import { otherApps } from '../test/support/otherApps';

export async function startActivityAsync(_action, { data, type }) {
  if (!data.startsWith('content:')) throw new Error('Android lets no file address leave an app');
  otherApps.viewed.push({ uri: data.replace('content:', 'file:'), mime: type });
}
