import { between, jitter, times } from './random';

export type Point = [x: number, y: number];

/** Where a piece lies. The origin is the middle of the picture, and turns are in degrees. */
export type Spot = [x: number, y: number, turn?: number, scale?: number];

export const CENTRE: Spot = [0, 0];

export function polar(radius: number, degrees: number): Point {
  const angle = (degrees * Math.PI) / 180;
  return [radius * Math.cos(angle), radius * Math.sin(angle)];
}

/** A curve that rounds every corner of a polygon. */
function rounded(points: Point[]): string {
  const middleAfter = (index: number) => {
    const [from, to] = [points.at(index)!, points[(index + 1) % points.length]!];
    return `${(from[0] + to[0]) / 2},${(from[1] + to[1]) / 2}`;
  };
  return `M${middleAfter(-1)}${points.map((point, index) => `Q${point} ${middleAfter(index)}`).join('')}Z`;
}

/** An irregular oval. A `squareness` towards 1 makes it a block. */
export function blob(rx: number, ry = rx, wobble = 0.08, squareness = 0, corners = 14): string {
  const bulge = (value: number) => Math.sign(value) * Math.abs(value) ** (1 - squareness);
  return rounded(
    times(corners, (index) => {
      const [x, y] = polar(1, ((index + 0.5) * 360) / corners);
      const reach = 1.02 + jitter(wobble);
      return [bulge(x) * rx * reach, bulge(y) * ry * reach];
    }),
  );
}

export const oval = (rx: number, ry = rx): string =>
  `M${-rx},0a${rx},${ry} 0 1 0 ${2 * rx},0a${rx},${ry} 0 1 0 ${-2 * rx},0Z`;

export const lens = (half: number, width: number): string => `M${-half},0Q0,${-width} ${half},0Q0,${width} ${-half},0Z`;

export function spiral(from: number, to: number, turns: number, wobble = 0): string {
  const [start, phase] = [between(0, 360), between(0, 6)];
  const points = times(Math.ceil(turns * 72), (step) =>
    polar(from + ((to - from) * step) / (turns * 72) + wobble * Math.sin(phase + step / 4.3), start + step * 5),
  );
  return `M${points.join('L')}`;
}

/** Spots spread over an oval, each as far from the others as a few tries allow. */
export function scatter(count: number, [x, y, , scale = 1]: Spot, rx: number, ry = rx): Spot[] {
  const spots: Spot[] = [];
  const candidate = (): Spot => {
    const [dx, dy] = polar(Math.sqrt(between(0, 1)), between(0, 360));
    return [x + dx * rx, y + dy * ry, between(0, 360), scale * between(0.88, 1.12)];
  };
  const room = (spot: Spot) => Math.min(1e4, ...spots.map(([ox, oy]) => Math.hypot(ox - spot[0], oy - spot[1])));
  while (spots.length < count) spots.push(times(9, candidate).reduce((a, b) => (room(b) > room(a) ? b : a)));
  return spots;
}

/** Spots along an arc, each turned away from its middle plus the spot's own turn. */
export function arc(count: number, [x, y, turn = 0, scale]: Spot, radius: number, from: number, to: number): Spot[] {
  return times(count, (index) => {
    const angle = from + ((to - from) * index) / (count - 1);
    const [dx, dy] = polar(radius, angle);
    return [x + dx + jitter(3), y + dy + jitter(3), angle + turn + jitter(4), scale];
  });
}

export function row(count: number, [x, y, turn = 0, scale]: Spot, [toX, toY]: Point): Spot[] {
  return times(count, (index) => {
    const share = index / (count - 1);
    return [x + (toX - x) * share + jitter(4), y + (toY - y) * share + jitter(4), turn + jitter(4), scale];
  });
}
