import type { Ingredient } from './records';
import { plainSpelling, tidySpaces } from './spelling';

type Spellings = readonly [singular: string, plural: string, ...others: string[]];

const PIECE = 'unidad';

const PLURAL_IN_S = `
  barra bola bolsa bote botella brik cabeza cacito caja chorrito chorro copa cubito cuenco diente envase filete frasco
  gajo gota hebra hoja lámina lata loncha lonja manojo pastilla pellizco pizca plato puñado racimo rama ramita rebanada
  rodaja sobre tableta tajada tallo tarrina tarro tira trocito trozo vasito vaso`;

const KITCHEN_UNITS: readonly Spellings[] = [
  ['g', 'g', 'gr', 'grs', 'gramo', 'gramos'],
  ['kg', 'kg', 'kgs', 'kilo', 'kilos', 'kilogramo', 'kilogramos'],
  ['mg', 'mg', 'miligramo', 'miligramos'],
  ['l', 'l', 'lt', 'lts', 'litro', 'litros'],
  ['dl', 'dl', 'decilitro', 'decilitros'],
  ['cl', 'cl', 'centilitro', 'centilitros'],
  ['ml', 'ml', 'mls', 'cc', 'mililitro', 'mililitros'],
  [PIECE, 'unidades', 'u', 'ud', 'uds', 'un', 'und', 'unds', 'unid'],
  ['cucharada', 'cucharadas', 'cda', 'cdas', 'cucharada sopera', 'cucharadas soperas'],
  ['cucharadita', 'cucharaditas', 'cdta', 'cdtas', 'cdita', 'cditas'],
  ['taza', 'tazas', 'tza', 'tzas', 'tz'],
  ['pieza', 'piezas', 'pza', 'pzas', 'pz'],
  ['paquete', 'paquetes', 'paq'],
  ['libra', 'libras', 'lb', 'lbs'],
  ['onza', 'onzas', 'oz'],
  ['bol', 'boles'],
  ['cucharón', 'cucharones'],
  ['mitad', 'mitades'],
  ['porción', 'porciones'],
  ['ración', 'raciones'],
  ['tazón', 'tazones'],
  ...tidySpaces(PLURAL_IN_S)
    .split(' ')
    .map((word) => [word, `${word}s`] as const),
];

const NO_MEASURE = new Set(['al gusto', 'a gusto', 'c/n', 'c/s', 'cantidad necesaria']);

const BY_SPELLING = new Map(KITCHEN_UNITS.flatMap((unit) => unit.map((word) => [plainSpelling(word), unit] as const)));

/** "Latas de 80 g" counts its first word, and keeps the rest as it is. */
function formsOf(written: string): [singular: string, plural: string] {
  const unit = tidySpaces(written);
  const [, head = '', rest = ''] = /^(.*?)( de .*)?$/i.exec(unit) ?? [];
  const known = BY_SPELLING.get(plainSpelling(head).replace(/\.$/, ''));
  return known ? [known[0] + rest, known[1] + rest] : [unit, unit];
}

/** The same for every spelling of one unit. A number with no unit counts pieces. */
export const unitKey = (unit: string): string => plainSpelling(formsOf(unit)[0]) || PIECE;

/** Thirds written as 0.33 add up to 0.99. */
const NEARLY_WHOLE = 0.03;

/** Rounded, and whole where pieces or spoons fall just short of it. A weight or a volume stays as it is. */
export function shownAmount(qty: number, unit: string): number {
  const [singular, plural] = formsOf(unit);
  const isCounted = singular !== plural || singular === '';
  const whole = Math.ceil(qty);
  return isCounted && whole - qty <= NEARLY_WHOLE ? whole : roundAmount(qty);
}

/** The unit as it reads after `qty`. One that is not a kitchen unit stays as it was written. */
export const unitAfter = (qty: number, unit: string): string => formsOf(unit)[shownAmount(qty, unit) === 1 ? 0 : 1];

/** Two decimals, but never zero for something that is needed. */
const roundAmount = (qty: number): number => Math.max(0.01, Math.round(qty * 100) / 100);

/** The ingredient's quantity, or null when it is "al gusto". */
export function measuredQty({ qty, unit }: Pick<Ingredient, 'qty' | 'unit'>): number | null {
  return qty && !NO_MEASURE.has(plainSpelling(unit)) ? qty : null;
}
