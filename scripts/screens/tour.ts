import type { Page } from '@playwright/test';
import { signIn } from '../../e2e/support/fixtures';
import { DEMO_SIGN_IN } from '../../server/src/demo/seed';
import type { Demo } from './demo';
import { stepsOn, type Stop } from './steps';

/** Every screen of the demo, in an order in which each can be reached from the one before. */
export function tour(page: Page, { invitationLink }: Demo): Stop[] {
  const { tap, at, answerCheckIn } = stepsOn(page);
  async function startTheDay() {
    await signIn(page, DEMO_SIGN_IN);
    await tap('Marcar como hecha: Desayuno');
    await tap(/250.ml/);
    for (const notice of await page.getByRole('button', { name: 'Ocultar el aviso de ayer' }).all())
      await notice.click();
    await page.getByRole('button', { name: 'Deshacer' }).waitFor({ state: 'hidden' });
  }

  return [
    ['welcome', at('/')],
    ['sign-in', () => tap('Ya tengo cuenta')],
    ['invitation', at(invitationLink)],
    ['deletion-page', at('/eliminar-cuenta')],
    ['today', startTheDay],
    ['water', () => tap(/^Agua: /)],
    ['meal', at('/', /^Cena · /)],
    ['alternatives', at('/', /^\d+ alternativas: (Almuerzo|Comida|Cena)/)],
    ['comparison', () => page.getByRole('listitem').nth(1).getByRole('button').first().click()],
    ['groceries', at('/compra')],
    ['check-in', at('/check-in')],
    ['check-in-answered', () => at('/check-in')().then(answerCheckIn)],
    ['check-in-history', at('/check-in/historial')],
    [
      'progress',
      () =>
        at('/progreso')().then(() =>
          page
            .getByRole('img', { name: /^Gráfica de/ })
            .locator('svg')
            .first()
            .waitFor(),
        ),
    ],
    ['measurement', () => tap(/^Añadir registro/)],
    ['calendar', () => tap(/^Fecha: /)],
    ['years', () => tap(/^[a-z]+ \d{4}$/)],
    ['values', at('/progreso', /^Ver datos/)],
    ['tracking', at('/seguimiento')],
    ['chat', at('/chat')],
    ['more', at('/mas')],
    ['profile', at('/perfil')],
    ['workout', at('/rutina')],
    ['exercise', () => tap(/^Ver vídeo/)],
    ['reports', at('/informes')],
    ['report-form', () => tap('Subir informe')],
    ['notifications', at('/notificaciones')],
    ['disclaimer', at('/aviso')],
    ['privacy', at('/privacidad')],
    ['deletion', () => tap(/^Eliminar cuenta/)],
    ['sign-out', at('/mas', 'Cerrar sesión')],
    ['check-in-day', at('/check-in/historial', /Ánimo/i)],
    ['not-found', at('/no-existe')],
  ];
}
