import type { Spot } from './geometry';
import { between } from './random';
import { at, define, fill, group, OVERSAMPLING, type Art } from './svg';

const ROOMY = 'x="-30%" y="-30%" width="170%" height="170%"';
const SNUG = 'x="-5%" y="-5%" width="110%" height="110%"';

const noise = (frequency: number | string, octaves: number, result: string) =>
  `<feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="${octaves}" ` +
  `seed="${Math.floor(between(0, 999))}" result="${result}"/>`;

const filtered = (region: string, steps: Art, art: Art) => group(`filter="${define('filter', region, steps)}"`, art);

export const blurred = (amount: number, ...art: Art[]): Art =>
  filtered(ROOMY, `<feGaussianBlur stdDeviation="${amount}"/>`, art);

/** Spelled out because the renderer's feDropShadow discards the filter's earlier steps. */
const shadow = (of: string, lift: number, opacity: number): Art => [
  `<feOffset in="${of}" dx="${lift * 0.6}" dy="${lift * 0.85}"/>`,
  `<feGaussianBlur stdDeviation="${lift * 0.75}" result="cast"/>`,
  `<feFlood flood-color="#3a1c0a" flood-opacity="${opacity}"/><feComposite in2="cast" operator="in" result="cast"/>`,
  `<feComposite in="${of}" in2="cast" result="lit"/>`,
];

export const raised = (lift: number, ...art: Art[]): Art => filtered(ROOMY, shadow('SourceGraphic', lift, 0.4), art);

/** Uneven patches of a colour inside a shape: browning, marbling, wood grain. `cover` goes from 0 to 1. */
export function patches(path: string, paint: string, frequency: number | string, cover: number, contrast = 4): Art {
  const alpha = `0 0 0 ${contrast} ${cover - contrast / 2}`;
  const steps = [
    noise(frequency, 3, 'noise'),
    `<feColorMatrix values="${'0 '.repeat(15)}${alpha}"/>`,
    '<feComposite in="SourceGraphic" operator="in"/>',
  ];
  return filtered(SNUG, steps, fill(path, paint));
}

export interface Finish {
  /** How far in from its edge the piece curves. */
  round: number;
  /** The length of its shadow. */
  lift?: number;
  gloss?: number;
  /** The steepness of its surface's bumps, and their width. */
  bumps?: number;
  grain?: number;
  /** How torn its outline is. */
  ragged?: number;
}

/** Reddens the shaded side, since grey shade makes food look stale. Flat surfaces come out at 0.8. */
const WARM_SHADE = '<feColorMatrix values=".36 0 0 0 .52  0 .5 0 0 .405  0 0 .62 0 .31  0 0 0 0 1"/>';
const WINDOW = '<feDistantLight azimuth="235" elevation="52"/>';

/** Gives a flat drawing volume, shine and a shadow, all lit from the top left however the piece is turned. */
export function solid(spot: Spot, finish: Finish, ...art: Art[]): Art {
  const { lift = 4, gloss = 0.3, bumps = 0, grain = 14, ragged = 0 } = finish;
  const round = finish.round * (spot[3] ?? 1);
  const relief = Math.min(0.5, (bumps * grain) / (3.2 * round));
  const surface = `in="height" surfaceScale="${round * 1.6 * OVERSAMPLING}"`;
  const steps = [
    bumps || ragged ? noise(1 / grain, 2, 'noise') : '<feFlood flood-opacity="0" result="noise"/>',
    `<feDisplacementMap in="SourceGraphic" in2="noise" scale="${ragged}" xChannelSelector="R" yChannelSelector="G" result="body"/>`,
    `<feGaussianBlur stdDeviation="${round}"/>`,
    `<feComposite in2="noise" operator="arithmetic" k2="${1 - relief}" k3="${relief}" result="height"/>`,
    `<feDiffuseLighting ${surface}>${WINDOW}</feDiffuseLighting>`,
    `<feGaussianBlur stdDeviation="${0.4 + round / 14}"/>${WARM_SHADE}`,
    '<feComposite in2="body" operator="arithmetic" k1="1.25" result="shaded"/>',
    `<feSpecularLighting ${surface} specularConstant="${gloss}" specularExponent="90" lighting-color="#fffaf0">${WINDOW}</feSpecularLighting>`,
    `<feGaussianBlur stdDeviation="${0.4 + round / 18}"/>`,
    '<feComposite in2="shaded" operator="over"/><feComposite in2="body" operator="in" result="lit"/>',
    lift ? [shadow('lit', 1, 0.3), shadow('lit', lift, 0.42)] : '',
  ];
  return filtered(ROOMY, steps, at(spot, art));
}
