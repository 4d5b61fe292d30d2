import type { Page } from '@playwright/test';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { localDay, noonOf, shiftDay } from '../../domain/src/days';
import { breakStorage } from '../../e2e/support/breakdowns';
import { signIn } from '../../e2e/support/fixtures';
import { apiCaller, newEmail, openClinic, type Clinic, type Patient } from '../../testing/clinic';
import { samplePlan } from '../../testing/plans';
import type { TestServer } from '../../testing/server';
import { stepsOn, type Stop } from './steps';

const NUTRITIONIST = 'Dietista-Nutricionista de Demostración Larga';
const TITLE_END = ' al estilo de la abuela, con champiñones salteados y vinagreta mediterránea';
const PORTION = '1 plato hondo (unos 350 g) y 40 g de pan integral';
const NOTE = 'Comí fuera de casa y me sirvieron bastante más de lo que dice el plan, así que dejé la mitad.';

/** What the demo never shows: empty, refused, offline and broken states, and a plan of long words. The server has no mail. */
export function hardStates(page: Page, server: TestServer, photoFolder: string): Stop[] {
  const { tap, at, type, pickFile, answerCheckIn } = stepsOn(page);
  const today = localDay(new Date());
  const photos = readdirSync(photoFolder).flatMap((name) =>
    /\.(webp|jpg)$/.test(name) ? join(photoFolder, name) : [],
  );
  const see = (text: string | RegExp) => page.getByText(text).filter({ visible: true }).first().waitFor();
  const steps =
    (...all: (() => Promise<unknown>)[]) =>
    async () => {
      for (const step of all) await step();
    };
  let clinic: Clinic;
  let patient: Patient;

  async function exhaustAttempts() {
    const guess = { email: newEmail(), password: 'no es esta clave' };
    for (let count = 0; count < 10; count += 1)
      await apiCaller(server.url)('POST', '/auth/link', guess).catch(() => {});
    await type('Correo electrónico', guess.email);
    await type('Contraseña', guess.password);
    await tap(/^Entrar$/);
    await see(/^Demasiados intentos/);
  }

  async function enrol() {
    clinic = await openClinic(server, NUTRITIONIST);
    patient = await clinic.enrol();
    await signIn(page, patient);
  }

  async function publish(startsIn: number, alternatives = 2) {
    const plan = samplePlan({ from: shiftDay(today, startsIn), days: 5, alternatives });
    for (const [index, recipe] of plan.recipes.entries()) {
      const photo = photos[index % (photos.length + 1)];
      Object.assign(recipe, {
        title: recipe.title + TITLE_END,
        photoUrl: photo && (await clinic.uploadMedia(readFileSync(photo))),
      });
    }
    await clinic.publish(patient.careLinkId, {
      ...plan,
      meals: plan.meals.map((meal) => ({ ...meal, portionText: PORTION })),
    });
  }

  async function writeOffline() {
    await clinic.call('POST', `/pro/care-links/${patient.careLinkId}/messages`, { text: NOTE });
    await at('/chat')();
    await see(NOTE);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await page.context().setOffline(true);
    await type('Mensaje', NOTE);
    await tap(/^Enviar$/);
    await tap('Adjuntar una foto');
    await pickFile('Galería', photos[0]!);
  }

  /** Another phone fills the day, so the glass noted here without signal is refused. */
  async function overflowWater() {
    for (const ml of [3000, 3000, 3000, 1000]) await patient.write('POST', '/water', { ml });
    await page.context().setOffline(false);
    await see('No enviado');
  }

  const EMPTY = {
    groceries: '/compra',
    progress: '/progreso',
    chat: '/chat',
    workout: '/rutina',
    reports: '/informes',
    history: '/check-in/historial',
  };

  return [
    ['entry-bad-code', steps(at('/invitacion/ZZZZ2222', 'Continuar'), () => see(/^Esta invitación no es válida/))],
    ['entry-dead-link', steps(at(`/entrar#token=${'x'.repeat(43)}`, /^Entrar/), () => see('Este enlace ya no sirve'))],
    ['entry-no-mail', at('/entrar', /^Entrar$/)],
    ['entry-throttled', exhaustAttempts],
    ['empty-today', enrol],
    ...Object.entries(EMPTY).map(([name, path]): Stop => [`empty-${name}`, at(path)]),
    [
      'plan-not-started',
      steps(
        () => publish(2),
        at('/'),
        () => see(/^Tu plan empieza/),
      ),
    ],
    [
      'long-today',
      steps(
        () => publish(0),
        at('/'),
        () => see('Tu plan se actualizó'),
      ),
    ],
    ['long-meal', at('/', /^Cena · /)],
    [
      'long-photo',
      steps(
        () => pickFile('Tomar foto', photos[0]!),
        () => type('Nota', NOTE),
      ),
    ],
    ['long-discard', () => tap('Cerrar')],
    [
      'long-logged',
      steps(
        () => tap('Seguir aquí'),
        () => tap('Guardar'),
      ),
    ],
    ['long-alternatives', at('/', /alternativas: Desayuno/)],
    ['long-comparison', () => page.getByRole('listitem').nth(1).getByRole('button').first().click()],
    ['long-repeat', () => tap(/^Elegir/)],
    [
      'long-withdrawn',
      steps(
        () => publish(0, 0),
        at('/', /^Desayuno · /),
        () => see(/ya no es una alternativa/),
      ),
    ],
    ['long-groceries', at('/compra', /^Ver en qué comidas/)],
    [
      'long-check-in',
      steps(
        at('/check-in'),
        answerCheckIn,
        () => type('Nota', NOTE),
        () => tap(/^Guardar$/),
        at(`/check-in/${today}`),
      ),
    ],
    [
      'form-water',
      steps(
        at('/', /^Agua: /, 'Otra cantidad'),
        () => type('Cantidad de agua', '4000'),
        () => tap(/^Añadir$/),
      ),
    ],
    [
      'form-report',
      steps(
        at('/informes/subir'),
        () => pickFile(/^Elegir un archivo/, photos[0]!),
        () => see(/^Imagen/),
      ),
    ],
    ['offline-chat', writeOffline],
    ['offline-today', at('/', /250.ml/)],
    ['not-sent', overflowWater],
    [
      'plan-ended',
      steps(
        () => page.clock.setSystemTime(noonOf(shiftDay(today, 6))),
        at('/'),
        () => see(/^Tu plan terminó/),
      ),
    ],
    ['already-linked', at('/invitacion/ZZZZ2222')],
    [
      'waiting',
      steps(
        () => clinic.call('DELETE', `/pro/care-links/${patient.careLinkId}`),
        at('/'),
        () => see('Esperando invitación'),
      ),
    ],
    ['crash', steps(() => breakStorage(page), at('/'))],
  ];
}
