import { blob, lens, oval, type Spot } from '../kit/geometry';
import { blurred, patches, solid } from '../kit/light';
import { between, jitter, oneOf, times } from '../kit/random';
import { around, at, dot, downward, fill, line, radial, specks, within, type Art } from '../kit/svg';

const CUT = { round: 2.5, lift: 5, gloss: 0.5, bumps: 0.1, grain: 12 };

export const blueberry = (spot: Spot): Art =>
  solid(spot, { round: 8, gloss: 0.3 }, fill(blob(19, 18, 0.02), radial('#6479b4', '#3c4a86 0.65', '#272a58')), [
    at([4, 0], dot(0, 0, '#7f92c4', 6.5), dot(0, 0, '#1d1c3c', 3.5), [
      around(5, () => fill('M1,-2.5L7,0L1,2.5Z', '#1d1c3c')),
    ]),
  ]);

export function raspberry(spot: Spot): Art {
  const drupe = radial('#f76a80', '#dc274c 0.6', '#a50f32');
  const ring = (count: number, radius: number) => around(count, () => dot(radius + jitter(1), 0, drupe, 6.8));
  return solid(spot, { round: 8, gloss: 0.5 }, dot(0, 0, '#8c0c2a', 23), ring(13, 21), ring(9, 13), ring(3, 5));
}

export function strawberryHalf(spot: Spot): Art {
  const heart = 'M0,-36C26,-48 46,-28 38,2C32,26 14,48 0,49C-14,48 -32,26 -38,2C-46,-28 -26,-48 0,-36Z';
  const rays = around(15, () => line('M8,0Q20,3 34,0', '#ffdcd070', 1.6));
  const core = blurred(2, at([0, -2, 90], fill(lens(34, 22), '#ffe9df'), fill(lens(20, 8), '#f7938a')));
  return solid(spot, { ...CUT, round: 4 }, fill(heart, radial('#ffc4b4', '#f5574c 0.55', '#dc1f2b')), [
    within(heart, rays, core, line(heart, '#c8142a', 5)),
  ]);
}

export const bananaSlice = (spot: Spot): Art =>
  solid(spot, CUT, fill(blob(42, 39, 0.03), radial('#ecd08a', '#fbeebc 0.55', '#fdf3cc 0.85', '#edd58e')), [
    around(3, () => [line('M2,0L19,0', '#c9a45e90', 4), dot(11, 5, '#6e4a2a', 1.7), dot(12, -5, '#8a6238', 1.4)]),
    around(16, () => line('M25,0H35', '#e6cd8a70', 1.2)),
  ]);

export const kiwiSlice = (spot: Spot): Art =>
  solid(spot, CUT, fill(blob(56, 51, 0.025), radial('#dbe98c', '#7fb52c 0.42', '#97c93c 0.75', '#6aa226')), [
    around(34, () => line(`M16,0H${between(38, 48)}`, '#e6f4a870', 1.4)),
    around(24, () => dot(between(21, 29), 0, '#221c10', 3, 1.6)),
    blurred(1.5, fill(blob(16, 12), '#f7f7cf')),
  ]);

function citrus(spot: Spot, peel: string, flesh: string, pale: string): Art {
  const juice = radial(pale, flesh);
  const segment = () => [
    fill('M7,0L48,-14Q54,-14 55,0Q54,14 48,14Z', juice),
    times(6, () => at([0, 0, jitter(11)], line(`M${between(20, 40)},0h11`, '#fff8d860', 1.5))),
  ];
  return solid(spot, CUT, fill(blob(65, 65, 0.012), peel), dot(0, 0, '#fff2cc', 59), around(10, segment));
}

export const lemonSlice = (spot: Spot): Art => citrus(spot, '#f4c81c', '#f3d23e', '#fae983');

export const orangeSlice = (spot: Spot): Art => citrus(spot, '#f58a14', '#f7860f', '#ffb23a');

export function figSlice(spot: Spot): Art {
  const drop = 'M0,-58C10,-40 46,-28 46,8C46,56 -46,56 -46,8C-46,-28 -10,-40 0,-58Z';
  const pulp = [
    fill(blob(31, 30), radial('#8e1830', '#c93a4c 0.6', '#e58578')),
    around(24, () => line(`M${between(6, 14)},0L${between(24, 33)},2`, '#f6b9a080', 1.5)),
    specks(40, 25, 24, 1.7, '#f8dc9a'),
  ];
  return solid(spot, CUT, fill(drop, '#f6ebc6'), line(drop, '#55284e', 5), at([0, 6], pulp));
}

export function appleWedge(spot: Spot): Art {
  const back = 'M-100,14C-70,-62 70,-62 100,14';
  const wedge = `${back}Q50,22 22,16Q0,4 -22,16Q-50,22 -100,14Z`;
  return solid(spot, { round: 4, lift: 7, gloss: 0.3 }, fill(wedge, downward('#f3eab0', '#fdf6d6', '#f2dfa4')), [
    within(wedge, line(back, '#cd2a2c', 24), line('M-70,-18C-40,-48 30,-48 60,-24', '#f0894a90', 2.5)),
    specks(26, 50, 14, 1.3, '#a5622c90'),
  ]);
}

export const grape = (spot: Spot): Art =>
  solid(spot, { round: 12, lift: 6, gloss: 0.6 }, [
    fill(oval(33, 28), radial(oneOf(['#a8467a', '#8c3c78', '#b6506e']), '#54204e')),
    patches(oval(33, 28), '#cdbbe040', 0.04, 0.3),
  ]);

export function melonSlice(spot: Spot): Art {
  const back = 'M-215,-30C-130,96 130,96 215,-30';
  const slice = `${back}C120,-30 80,-42 0,-36C-80,-42 -120,-30 -215,-30Z`;
  const flesh = fill(slice, downward('#fbeab0', '#f1f2b8 0.45', '#c5e08a'));
  return solid(spot, { ...CUT, round: 5, lift: 9 }, flesh, [
    within(slice, blurred(5, line(back, '#9cca5c', 40)), line(back, '#35622a', 17)),
  ]);
}

export function avocadoSlice(spot: Spot): Art {
  const back = 'M-92,16C-70,-44 70,-44 92,16';
  const slice = `${back}C50,10 -50,10 -92,16Z`;
  return solid(spot, { round: 3, gloss: 0.25 }, fill(slice, downward('#8fbb3c', '#cfdf72', '#f0eda0')), [
    within(slice, line(back, '#4d8428', 8)),
  ]);
}
