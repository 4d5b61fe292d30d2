import { oval, polar, type Spot } from './geometry';
import { between, oneOf, times } from './random';

export type Art = string | Art[];

export const WIDTH = 960;
export const HEIGHT = 640;

/** Pictures are rendered larger and then reduced, which smooths the lighting. */
export const OVERSAMPLING = 1.5;

const markup = (art: Art): string => (typeof art === 'string' ? art : art.map(markup).join(''));

const definitions: string[] = [];

export function define(tag: string, attributes: string, ...content: Art[]): string {
  const id = `d${definitions.length}`;
  definitions.push(`<${tag} id="${id}" ${attributes}>${markup(content)}</${tag}>`);
  return `url(#${id})`;
}

export function toDocument(art: Art): string {
  const size = `width="${WIDTH * OVERSAMPLING}" height="${HEIGHT * OVERSAMPLING}"`;
  const view = `viewBox="${-WIDTH / 2} ${-HEIGHT / 2} ${WIDTH} ${HEIGHT}"`;
  const style = 'color-interpolation-filters="sRGB" stroke-linecap="round" stroke-linejoin="round"';
  const defs = `<defs>${markup(definitions.splice(0))}</defs>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size} ${view} ${style}>${defs}${markup(art)}</svg>`;
}

export const group = (attributes: string, ...art: Art[]): Art => [`<g ${attributes}>`, art, '</g>'];

export const at = ([x, y, turn = 0, scale = 1]: Spot, ...art: Art[]): Art =>
  group(`transform="translate(${x} ${y}) rotate(${turn}) scale(${scale})"`, art);

export const fill = (path: string, paint: string): Art => `<path d="${path}" fill="${paint}"/>`;

export const line = (path: string, paint: string, width: number): Art =>
  `<path d="${path}" fill="none" stroke="${paint}" stroke-width="${width}"/>`;

export const dot = (x: number, y: number, paint: string, rx: number, ry = rx): Art =>
  at([x, y], fill(oval(rx, ry), paint));

export const within = (path: string, ...art: Art[]): Art =>
  group(`clip-path="${define('clipPath', '', fill(path, '#000'))}"`, art);

/** Stops are evenly spaced colours, or a colour and its place, such as `'#fff 0.8'`. */
const stopsOf = (stops: string[]): Art =>
  stops.map((stop, index) => {
    const [colour, offset = index / (stops.length - 1)] = stop.split(' ');
    return `<stop offset="${offset}" stop-color="${colour}"/>`;
  });

export const radial = (...stops: string[]): string => define('radialGradient', '', stopsOf(stops));

export const downward = (...stops: string[]): string => define('linearGradient', 'x2="0" y2="1"', stopsOf(stops));

export const diagonal = (...stops: string[]): string => define('linearGradient', 'x2="1" y2="1"', stopsOf(stops));

export const around = (count: number, draw: (index: number) => Art): Art =>
  times(count, (index) => at([0, 0, (index * 360) / count], draw(index)));

/** Small flat dots over an oval: pepper, pores, spice. */
export function specks(count: number, rx: number, ry: number, size: number, ...paints: string[]): Art {
  return times(count, () => {
    const [x, y] = polar(between(0, 1) ** 0.6, between(0, 360));
    const radius = size * between(0.4, 1);
    return at([x * rx, y * ry, between(0, 180)], fill(oval(radius, radius * between(0.55, 1)), oneOf(paints)));
  });
}
