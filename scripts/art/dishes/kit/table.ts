import { blob, CENTRE, oval, type Spot } from './geometry';
import { blurred, patches, raised, solid } from './light';
import { times } from './random';
import { at, diagonal, dot, fill, line, radial, specks, within, around, type Art } from './svg';

const TOP = 'M-490,-330H490V330H-490Z';

const daylight = () => fill(TOP, diagonal('#fff5dc30', '#ffffff00', '#1e140a26'));

export const stone = (colour: string): Art => [fill(TOP, colour), patches(TOP, '#ffffff1c', 0.007, 0.4), daylight()];

export const wood = (colour: string): Art => [
  fill(TOP, colour),
  patches(TOP, '#4a260c30', '0.002 0.07', 0.4),
  [-205, -20, 170].map((y) => line(`M-490,${y}H490`, '#3a1e0a48', 2.5)),
  daylight(),
];

export function linen(spot: Spot, colour: string, stripe: string, weave: 'stripes' | 'checks' = 'stripes'): Art {
  const cloth = blob(215, 300, 0.012, 0.88, 36);
  const pattern =
    weave === 'checks'
      ? times(12, (index) => [
          line(`M${index * 56 - 300},-320v640`, `${stripe}55`, 28),
          line(`M-240,${index * 56 - 300}h480`, `${stripe}55`, 28),
        ])
      : [-178, -160, -142, 142, 160, 178].map((x, index) =>
          line(`M${x},-320q12,160 0,320t0,320`, stripe, index % 3 === 1 ? 11 : 3),
        );
  const folds = [-120, -40, 60, 130].map((x) => [
    line(`M${x},-320q45,260 -20,640`, '#20140a24', 13),
    line(`M${x - 16},-320q45,260 -20,640`, '#ffffff38', 11),
  ]);
  return raised(4, at(spot, fill(cloth, colour), within(cloth, pattern, blurred(7, folds))));
}

interface Glaze {
  body: string;
  rim: string;
  /** A painted border. */
  paint?: string;
}

export const GLAZES = {
  cream: { body: '#f7f1e4', rim: '#c9ae86' },
  white: { body: '#fbfaf6', rim: '#2f5590' },
  talavera: { body: '#faf6ea', rim: '#2c5796', paint: '#2c5796' },
  granada: { body: '#f8f3e3', rim: '#3f7a58', paint: '#3f7a58' },
  sage: { body: '#b4cbb2', rim: '#7d9a7f' },
  teal: { body: '#37787c', rim: '#c9d9cb' },
  indigo: { body: '#35507c', rim: '#c4cfdd' },
  sky: { body: '#bcd7df', rim: '#7fa6b4' },
  blush: { body: '#f1d5c6', rim: '#cf9f88' },
  clay: { body: '#b45a2c', rim: '#d98a54' },
  iron: { body: '#33312f', rim: '#63605c' },
} satisfies Record<string, Glaze>;

const border = (radius: number, paint: string): Art =>
  around(30, () => [
    fill(`M${radius - 32},-13q20,0 19,22q-20,0 -19,-22Z`, paint),
    dot(radius - 29, 14, '#d9a636', 3.2),
  ]);

function ceramic({ body, rim, paint }: Glaze, radius: number, lift: number): Art {
  const glaze = [dot(0, 0, body, radius), specks(radius / 2, radius - 6, radius - 6, 1.3, '#5a402838')];
  const edge = [paint ? border(radius, paint) : '', line(oval(radius - 3), rim, 6)];
  return solid(CENTRE, { round: 4, lift, gloss: 0.6 }, glaze, edge);
}

/** The near wall's shadow, falling into a hollow. */
const hollow = (radius: number, depth: number, shade: string): Art =>
  within(oval(radius), blurred(depth * 0.6, at([depth * 0.6, depth * 0.8], line(oval(radius + 30), shade, 60))));

export function plate(glaze: Glaze, ...food: Art[]): Art {
  return [
    ceramic(glaze, 298, 14),
    hollow(254, 11, '#3c241030'),
    line(oval(254), diagonal('#00000010', '#ffffff00', '#ffffffb0'), 4),
    food,
  ];
}

export function bowl(glaze: Glaze, ...food: Art[]): Art {
  return [
    ceramic(glaze, 290, 24),
    dot(0, 0, diagonal('#2a140448', '#2a140410', '#ffffff38'), 279),
    dot(0, 0, radial('#2a140460 0.86', '#2a140400 1'), 262),
    food,
    hollow(279, 32, '#2a140430'),
  ];
}

export function ramekin(spot: Spot, glaze: Glaze, ...food: Art[]): Art {
  const [x, y, , scale] = spot;
  return at([x, y, 0, scale], ceramic(glaze, 84, 11), dot(0, 0, '#2a140424', 74), food, hollow(75, 13, '#2a140450'));
}

/** Two loop handles, drawn under a pan or a casserole. */
export const handles = (colour: string, turn: number): Art =>
  solid(
    [0, 0, turn],
    { round: 4, lift: 12, gloss: 0.7 },
    around(2, () => line('M270,-66L335,-52Q372,0 335,52L270,66', colour, 19)),
  );

export function board(...food: Art[]): Art {
  const slab = blob(345, 262, 0.008, 0.68, 32);
  const grain = [patches(slab, '#8a4e1c70', '0.003 0.06', 0.35), patches(slab, '#f3d09a60', '0.002 0.02', 0.3)];
  return [solid([0, 0, -5], { round: 4, lift: 13, gloss: 0.1 }, fill(slab, '#c48c50'), grain), food];
}

const HANDLE = 'M-6,-90C-4,0 -15,130 -13,190Q0,212 13,190C15,130 4,0 6,-90Z';
const BRASS = { round: 4, lift: 6, gloss: 0.9 };
const brass = () => diagonal('#f0d79c', '#c39c50', '#e3c47e');

export const spoon = (spot: Spot): Art =>
  solid(spot, BRASS, fill(HANDLE, brass()), [
    dot(0, -135, brass(), 38, 56),
    dot(0, -135, diagonal('#8f6a2c', '#d5b36a', '#fff1c8'), 33, 51),
  ]);

export const fork = (spot: Spot): Art =>
  solid(spot, { ...BRASS, round: 2.5 }, fill(HANDLE, brass()), [
    fill('M-6,-80Q-27,-100 -26,-134H26Q27,-100 6,-80Z', '#dcbc76'),
    [-22, -7.3, 7.3, 22].map((x) => fill(`M${x - 4},-130L${x * 0.9 - 1.5},-205h3L${x + 4},-130Z`, '#dcbc76')),
  ]);

export const coffee = (spot: Spot, glaze: Glaze): Art => [
  solid(spot, { round: 4, lift: 9 }, fill('M0,-40L70,-13H112Q128,0 112,13H70L0,40Z', glaze.body)),
  ramekin(spot, glaze, dot(0, 0, radial('#d9ab74', '#bd8046 0.7', '#7d4520'), 68), [
    blurred(1.5, fill('M0,36C-62,-4 -26,-50 0,-20C26,-50 62,-4 0,36Z', '#fbefd9')),
  ]),
];
