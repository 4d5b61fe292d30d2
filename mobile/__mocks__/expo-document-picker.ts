import { otherApps } from '../test/support/otherApps';

export const getDocumentAsync = async () =>
  otherApps.document ? { canceled: false, assets: [otherApps.document] } : { canceled: true, assets: null };
