import { loopbackUrl, readDemoState } from '../demo/state';
import { isLoopback } from '../loopback';
import { apiAt, type Api } from './api';
import { Problem } from './problem';
import { warn } from './terminal';

function serverUrl(typed: string): string {
  const url = URL.canParse(typed) ? new URL(typed) : undefined;
  if (url?.protocol === 'https:' || (url?.protocol === 'http:' && isLoopback(url))) {
    return url.origin + url.pathname.replace(/(\/api)?\/*$/, '');
  }
  throw new Problem('MIPLAN_URL must start with https://, or with http:// for a server on this computer.');
}

function connect(tokenSetting: 'MIPLAN_TOKEN' | 'ADMIN_TOKEN'): Api {
  const url = process.env.MIPLAN_URL?.trim();
  const token = process.env[tokenSetting]?.trim();
  if (url && token) {
    if (!/^[ -~]+$/.test(token)) throw new Problem(`${tokenSetting} has a character that no token has.`);
    return apiAt(serverUrl(url), token);
  }
  if (url || token) throw new Problem(`Set ${url ? tokenSetting : 'MIPLAN_URL'} too.`);

  const demo = readDemoState();
  if (!demo) throw new Problem(`Set MIPLAN_URL and ${tokenSetting}, or run "miplan demo" from this folder.`);
  warn([`Using the demo at ${loopbackUrl(demo.port)}, since MIPLAN_URL and ${tokenSetting} are not set.`]);
  return apiAt(loopbackUrl(demo.port), tokenSetting === 'ADMIN_TOKEN' ? demo.adminToken : demo.professionalToken);
}

export const asProfessional = () => connect('MIPLAN_TOKEN');

export const asOperator = () => connect('ADMIN_TOKEN');
