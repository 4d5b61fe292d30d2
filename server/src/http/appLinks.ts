import type { FastifyInstance } from 'fastify';
import type { PhoneAppSettings } from '../settings';

const LINKED_PATHS = ['/invitacion/*', '/entrar'];

/** The files by which Android and iOS let the phone app open this server's links. */
export function serveAppLinks(app: FastifyInstance, { id, androidCertificates, appleTeamId }: PhoneAppSettings): void {
  if (androidCertificates) {
    app.get('/.well-known/assetlinks.json', async () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: { namespace: 'android_app', package_name: id, sha256_cert_fingerprints: androidCertificates },
      },
    ]);
  }
  if (appleTeamId) {
    const details = [{ appIDs: [`${appleTeamId}.${id}`], components: LINKED_PATHS.map((path) => ({ '/': path })) }];
    app.get('/.well-known/apple-app-site-association', async () => ({ applinks: { details } }));
  }
}
