import { blob, CENTRE, lens, oval, scatter, spiral, type Spot } from '../kit/geometry';
import { blurred, patches, solid } from '../kit/light';
import { between, jitter, oneOf, times } from '../kit/random';
import { around, at, dot, downward, fill, group, line, radial, specks, within, type Art } from '../kit/svg';

const CRUMBS = { white: ['#f9e8be', '#edc680'], wholemeal: ['#dcb67e', '#c4904e'] } as const;

export function toast(spot: Spot, flour: keyof typeof CRUMBS = 'white'): Art {
  const slice = blob(190, 104, 0.04, 0.2, 18);
  return solid(spot, { round: 6, lift: 10, gloss: 0.05, bumps: 0.3, grain: 9, ragged: 4 }, [
    fill(slice, radial(...CRUMBS[flour])),
    patches(slice, '#c47a2a', 0.02, 0.25, 3),
    specks(90, 170, 88, 5.5, '#a66c2c70', '#8a542050'),
    within(slice, blurred(5, line(slice, '#c07428', 30))),
    line(slice, '#96501c', 11),
  ]);
}

export function crouton(spot: Spot): Art {
  const cube = blob(23, 21, 0.07, 0.7, 16);
  return solid(spot, { round: 3.5, lift: 5, gloss: 0, bumps: 0.4, grain: 7, ragged: 3 }, [
    fill(cube, radial('#fbe6ae', '#e2aa56')),
    patches(cube, '#b0661e', 0.06, 0.2),
  ]);
}

/** A smooth purée or yoghurt, with the track that a spoon leaves in it. */
export function cream(radius: number, light: string, dark: string, bumps = 0.06): Art {
  const track = spiral(radius * 0.12, radius * 0.86, 2.4, radius / 60);
  return solid(CENTRE, { round: 7, lift: 0, gloss: 0.45, bumps, grain: 18 }, [
    fill(blob(radius, radius, 0.008, 0, 24), radial(`${light} 0.4`, dark)),
    blurred(
      radius / 50,
      at([4, 6], line(track, dark, radius / 13)),
      at([-4, -5], line(track, '#ffffff38', radius / 20)),
    ),
  ]);
}

export function sauce(spot: Spot, radius: number, light: string, dark: string, ry = radius): Art {
  const pool = blob(radius, ry, radius > 200 ? 0.01 : 0.09, 0, 22);
  return solid(spot, { round: 5, lift: 1.5, gloss: 0.65, bumps: 0.32, grain: 15, ragged: 8 }, [
    fill(pool, light),
    patches(pool, dark, 0.05, 0.45),
  ]);
}

export const drizzle = (path: string, colour: string, width: number): Art =>
  solid(CENTRE, { round: width / 3.2, lift: 0, gloss: 0.9, ragged: width * 1.5, grain: 42 }, line(path, colour, width));

export const honey = ([x, y, turn]: Spot, rx: number, ry: number): Art =>
  at(
    [x, y, turn],
    drizzle(
      `M${-rx},${ry}${times(4, () => `c${rx * 0.1},${-ry * 2.8} ${rx * 0.5},${-ry * 2.8} ${rx * 0.3},${-ry}s${rx * 0.1},${ry * 1.6} ${rx * 0.2},${ry}`).join('')}`,
      '#eda51ee8',
      6,
    ),
  );

export const oilDrop = (spot: Spot): Art =>
  solid(spot, { round: 3, lift: 0, gloss: 0.9 }, fill(blob(between(6, 12), between(5, 8), 0.15), '#e2bc24e8'));

export const dusting = (spot: Spot, rx: number, ry: number, colour: string): Art =>
  at(spot, blurred(6, specks(14, rx * 0.7, ry * 0.7, 11, `${colour}50`)), specks(170, rx, ry, 1.7, colour));

export const pepper = (spot: Spot, rx: number, ry = rx): Art => at(spot, specks(rx / 2.5, rx, ry, 2.2, '#33241a'));

/** Loose grains in three layers, each shading the one below. */
function grains(spot: Spot, rx: number, ry: number, count: number, draw: () => Art): Art {
  return times(3, (layer) => {
    const reach = 1 - layer * 0.04;
    const places = scatter(Math.round(count / (layer + 1.5)), spot, rx * reach, ry * reach);
    return solid(
      CENTRE,
      { round: 2, lift: 1.2, gloss: 0.35 },
      places.map((place) => at(place, draw())),
    );
  });
}

export const rice = (spot: Spot, rx: number, ry: number, colours = ['#fffdf6', '#fbf5e6', '#fffffc']): Art => [
  solid(spot, { round: 22, lift: 6, gloss: 0 }, fill(blob(rx, ry, 0.02), colours[1]!)),
  group(
    'opacity="0.6"',
    grains(spot, rx, ry, (rx * ry) / 48, () => fill(oval(10, 5.2), oneOf(colours))),
  ),
];

export const lentils = (radius: number): Art =>
  grains(CENTRE, radius, radius, 750, () => fill(oval(10, between(7, 10)), oneOf(['#96602c', '#80501f', '#aa7438'])));

export const oats = (count: number, spot: Spot, rx: number, ry = rx): Art =>
  grains(spot, rx, ry, count, () => [
    fill(blob(12, 7.5), oneOf(['#f3e2bc', '#ebd4a6'])),
    line('M-8,0H8', '#cfae7480', 1.3),
  ]);

export const granolaCluster = (spot: Spot): Art =>
  solid(spot, { round: 4, lift: 3, gloss: 0.2, bumps: 0.5, grain: 8 }, [
    scatter(8, CENTRE, 15).map((place) =>
      at(place, fill(blob(11, 7), oneOf(['#d89c48', '#c07c30', '#ebbf72', '#a86426']))),
    ),
  ]);

export function walnut(spot: Spot): Art {
  const lobe = () => [
    at([0, 13], fill(blob(33, 14, 0.24, 0.2, 18), radial('#dca860', '#ac6c2e'))),
    line(`M-24,11q6,${between(6, 12)} 12,2t12,1t12,0t11,-1`, '#74401a', 2.2),
  ];
  return solid(spot, { round: 3.5, gloss: 0.15, bumps: 0.5, grain: 10 }, around(2, lobe), [
    line('M-26,0H26', '#6c3a16', 4),
    line('M-16,0H16', '#d8a660', 4),
  ]);
}

export const almond = (spot: Spot): Art =>
  solid(
    spot,
    { round: 5, gloss: 0.1 },
    fill('M27,0C8,-21 -24,-18 -24,0C-24,18 8,21 27,0Z', radial('#c98444', '#a05a26')),
    [[-16, -6, 6, 16].map((bend) => line(`M-20,${bend / 5}Q-4,${bend} 23,0`, '#7a3e1670', 1.1))],
  );

export const pistachio = (spot: Spot): Art =>
  solid(spot, { round: 2.5, lift: 2, gloss: 0.1 }, [
    fill(blob(between(8, 14), 7.5, 0.2, 0.2, 8), downward('#c6d262', '#8db23c 0.7', '#8a5560')),
  ]);

export const pumpkinSeed = (spot: Spot): Art =>
  solid(spot, { round: 2.5, lift: 2 }, fill(lens(15, 15), oneOf(['#4f6a2a', '#687e34'])));

export function pancake(spot: Spot): Art {
  const disc = blob(168, 164, 0.025);
  return solid(spot, { round: 9, lift: 9, gloss: 0.1, bumps: 0.08 }, [
    fill(disc, radial('#c4772a', '#d48e38 0.6', '#c67a2c 0.8', '#f4d38c 0.93', '#f6dc9e')),
    patches(disc, '#f2cb7c', 0.055, 0, 3),
  ]);
}

export function spaghetti(radius: number): Art {
  const strand = (reach: number) => {
    const path = spiral(reach, reach + jitter(26), between(0.35, 0.7), between(1, 6));
    const bundle = times(3, (index) =>
      at(
        [0, 0, index * 9, 1 - (index * 10) / reach],
        line(path, '#b9702490', 11),
        line(path, oneOf(['#f6d078', '#f1bd5e', '#f0ac50']), 8),
        at([-1, -1.5], line(path, '#fff2c490', 2.2)),
      ),
    );
    return at([jitter(30), jitter(30)], bundle);
  };
  const layer = (outer: number) => times(22, () => strand(between(outer * 0.55, outer)));
  return [
    dot(0, 0, '#c9802c', radius * 0.86),
    [0.88, 0.74, 0.56].map((share) => solid(CENTRE, { round: 5, lift: 5, gloss: 0.2 }, layer(radius * share))),
  ];
}
