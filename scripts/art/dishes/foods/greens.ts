import { blob, CENTRE, lens, scatter, type Spot } from '../kit/geometry';
import { raised, solid } from '../kit/light';
import { between, jitter, oneOf, times } from '../kit/random';
import { around, at, downward, fill, line, radial, within, type Art } from '../kit/svg';

const LEAF = 'M0,0C8,-32 52,-32 80,0C52,30 8,30 0,0Z';

const veins = (paint: string): Art => [
  line('M0,0Q40,-3 76,0', paint, 1.8),
  times(4, (index) => line(`M${22 + index * 14},-18q-4,10 -14,17q10,7 14,18`, paint, 0.9)),
];

const leaf = (light: string, dark: string, ragged: number) => (spot: Spot) =>
  solid(spot, { round: 7, gloss: 0.3, bumps: 0.18, grain: ragged ? 6 : 20, ragged }, [
    fill(LEAF, downward(light, dark)),
    within(LEAF, veins('#d5eda070')),
  ]);

const basilLeaf = leaf('#5fae3a', '#2f7c2a', 0);

const mintLeaf = leaf('#74c04e', '#38903c', 3);

const sprig =
  (draw: (spot: Spot) => Art) =>
  ([x, y, turn = 0, scale = 1]: Spot): Art =>
    [0, 165, 80, 255].map((angle, index) => draw([x, y, turn + angle, scale * (index < 2 ? 0.85 : 0.55)]));

export const basil = sprig(basilLeaf);

export const mint = sprig(mintLeaf);

export const wiltedSpinach = (spot: Spot): Art =>
  solid(spot, { round: 5, lift: 3, gloss: 0.45, bumps: 0.4, grain: 26, ragged: 24 }, [
    at([-40, 0], fill(LEAF, oneOf(['#2c5c20', '#376c24', '#24501e'])), veins('#8fb85a70')),
  ]);

export function lettuce(spot: Spot): Art {
  const frill = blob(96, 70, 0.13, 0, 34);
  const green = radial('#e4f2a4', '#a9d456 0.55', oneOf(['#5ea634', '#74b83c', '#4c9630']));
  return solid(spot, { round: 8, lift: 7, gloss: 0.2, bumps: 0.35, grain: 28, ragged: 16 }, fill(frill, green), [
    within(frill, at([-100, 0, 0, 2.4], veins('#f3fbd090'))),
  ]);
}

export function parsley(spot: Spot): Art {
  const leaflet = () =>
    [-38, 38, -16, 16, 0].map((turn) =>
      at([8, 0, turn], at([15, 0], fill(lens(17, 12), oneOf(['#3d8a2c', '#4b9a34'])))),
    );
  return solid(spot, { round: 2, lift: 3, gloss: 0.1 }, line('M-38,6Q-14,0 10,0', '#6fa840', 3), [
    [-68, 68, 0].map((turn) => at([0, 0, turn], leaflet())),
  ]);
}

export const choppedHerbs = (count: number, spot: Spot, rx: number, ry = rx): Art =>
  raised(
    1.2,
    scatter(count, spot, rx, ry).map((place) =>
      at(place, fill(blob(between(3, 7), between(2, 4), 0.35, 0, 7), oneOf(['#38802a', '#4f9a32', '#2b6624']))),
    ),
  );

export const chives = (count: number, spot: Spot, rx: number, ry = rx): Art =>
  solid(
    CENTRE,
    { round: 1.5, lift: 2 },
    scatter(count, spot, rx, ry).map((place) =>
      at(place, line(`M0,0h${11 + jitter(5)}`, oneOf(['#3f8c2c', '#62aa3a']), 5)),
    ),
  );

export const bayLeaf = leaf('#8d9848', '#5c6e2e', 0);

export const rosemary = (spot: Spot): Art =>
  solid(spot, { round: 1.5, gloss: 0.1 }, line('M-90,0H80', '#76683a', 3.5), [
    times(13, (index) =>
      at(
        [index * 12 - 62, 0],
        around(2, (side) =>
          at([0, 0, (side ? 142 : 38) + jitter(12)], at([17, 0], fill(lens(18, 7), oneOf(['#47703e', '#628a52'])))),
        ),
      ),
    ),
  ]);
