import type * as phone from './fileViewer';

export const viewFile: typeof phone.viewFile = async (uri) => {
  if (!window.open(uri, '_blank')) throw new Error('The browser blocked the new tab');
};
