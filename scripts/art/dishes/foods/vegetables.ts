import { blob, oval, type Spot } from '../kit/geometry';
import { blurred, patches, solid } from '../kit/light';
import { between, jitter, oneOf, times } from '../kit/random';
import { around, at, dot, downward, fill, line, radial, specks, within, type Art } from '../kit/svg';

const CUT = { round: 3, lift: 5, gloss: 0.55, bumps: 0.1 };

export const cherryTomato = (spot: Spot): Art =>
  solid(spot, { round: 13, lift: 7, gloss: 0.95 }, fill(blob(33, 32, 0.01), radial('#f4502c', '#d3201a')), [
    around(5, () => fill(`M0,-3.5Q12,-5 ${between(15, 22)},${jitter(7)}Q9,3 0,3.5Z`, '#44782a')),
    dot(0, 0, '#86ac48', 3.5),
  ]);

export function tomatoSlice(spot: Spot): Art {
  const chamber = () => [
    fill('M14,0Q22,-20 39,-19Q52,0 39,19Q22,20 14,0Z', radial('#e0741e', '#bd2412')),
    [-24, -8, 8, 24].map((turn) => at([8, 0, turn], dot(between(23, 29), 0, '#fbd47a', 4, 2))),
  ];
  return solid(spot, CUT, fill(blob(57, 55, 0.02), radial('#fb9272', '#ee4a30 0.6', '#ea3e28 0.9', '#c41c14')), [
    around(5, chamber),
  ]);
}

export const cucumberSlice = (spot: Spot): Art =>
  solid(spot, CUT, fill(blob(42, 41, 0.02), '#2f662a'), dot(0, 0, radial('#cfe4a2', '#eef6d0 0.7', '#b4d478'), 37), [
    around(9, () => dot(15, 0, '#fbfde9', 6.5, 2.5)),
  ]);

export const carrotCoin = (spot: Spot): Art =>
  solid(
    spot,
    CUT,
    fill(blob(29, 27, 0.04), radial('#f9a63c', '#f6902a 0.4', '#fbab48 0.5', '#ee7416 0.62', '#e56a12')),
  );

const baton = () => blob(88, 15, 0.02, 0.8, 24);

export const carrotStick = (spot: Spot): Art =>
  solid(spot, CUT, fill(baton(), downward('#fb9c34', '#ee7214')), line('M-76,-2H74', '#ffbe6880', 4));

export const cucumberStick = (spot: Spot): Art =>
  solid(spot, CUT, fill(baton(), downward('#2f662a 0.2', '#b9d980 0.3', '#edf6cf')), [
    times(7, (index) => dot(index * 22 - 66, 7, '#fdfff0', 5, 2)),
  ]);

export const dice = (colour: string, size: number) => (spot: Spot) =>
  solid(spot, { round: size / 4.5, lift: 3, gloss: 0.6, bumps: 0.12 }, [
    fill(blob(size, size * 0.82, 0.12, 0.55, 12), colour),
  ]);

export const courgetteDice = (spot: Spot): Art =>
  solid(spot, { ...CUT, round: 4 }, [
    fill(blob(23, 20, 0.08, 0.6, 12), downward('#38651f 0.24', '#c6c65a 0.34', '#f0cf74')),
  ]);

export const pepperStrip = (spot: Spot): Art =>
  solid(spot, { round: 5, gloss: 0.8, bumps: 0.15 }, [
    fill('M-70,0Q0,-34 70,-6Q76,6 66,12Q0,-10 -64,18Q-76,12 -70,0Z', downward('#e83a1e', '#b81a12')),
  ]);

export const pea = (spot: Spot): Art =>
  solid(spot, { round: 4.5, lift: 2, gloss: 0.6 }, dot(0, 0, oneOf(['#74b034', '#62a02c', '#86bc3e']), 11));

export const olive = (spot: Spot): Art =>
  solid(spot, { round: 8, gloss: 0.9 }, dot(0, 0, '#33222e', 23, 17), dot(16, 0, '#120a10', 3.5, 6));

export const onionRing = (spot: Spot): Art =>
  solid(spot, { round: 2, lift: 3 }, line(oval(42, 36), '#953a7c', 8), line(oval(39, 33), '#f5e2ee', 4));

export const greenBean = (spot: Spot): Art =>
  solid(spot, { round: 4, gloss: 0.6, bumps: 0.12, grain: 22 }, [
    fill(
      `M-84,8Q-92,-8 -74,-11Q0,${between(-26, -14)} 74,-11L96,4Q80,8 68,7Q0,-2 -84,8Z`,
      oneOf(['#58992f', '#478829', '#6ca838']),
    ),
    line('M-76,1Q0,-13 78,-1', '#2f651e70', 1.4),
  ]);

export function asparagus(spot: Spot): Art {
  const scale = (x: number, y: number) =>
    at([x, y, y * 2.5], fill('M-10,-6Q6,-8 15,0Q6,8 -10,6Z', downward('#7fa63c', '#3f5f2a')));
  return solid(spot, { round: 5, lift: 5, gloss: 0.55 }, [
    fill('M-170,-12Q0,-17 140,-9V9Q0,7 -174,13Z', downward('#8fbc44', '#54902c')),
    times(5, (index) => at([index * 54 - 120, index % 2 ? 3 : -7], fill('M-7,-5L11,0L-7,5Z', '#4c6528'))),
    times(4, (index) => line(`M${index * 58 - 95},-9l7,15`, '#4a341478', 7)),
    scale(170, 0),
    times(4, (index) => [scale(160 - index * 12, -6), scale(155 - index * 12, 6)]),
  ]);
}

export function padronPepper(spot: Spot): Art {
  const pod = `M-44,-20C-10,-32 30,-18 58,${between(-6, 6)}Q60,13 40,17C10,24 -20,30 -44,20Q-56,0 -44,-20Z`;
  return solid(spot, { round: 8, lift: 6, gloss: 0.8, bumps: 0.3, grain: 22 }, [
    line('M-48,0Q-70,0 -78,-16', '#7a9038', 6),
    fill(pod, oneOf(['#4f8c24', '#629b2a', '#437d22'])),
    patches(pod, '#c3c66a', 0.05, 0),
    patches(pod, '#38280c', 0.06, -0.1, 6),
    specks(8, 36, 14, 2.3, '#fff'),
  ]);
}

export function potatoWedge(spot: Spot): Art {
  const back = 'M-66,12C-50,-42 50,-42 66,12';
  const wedge = `${back}Q0,30 -66,12Z`;
  return solid(spot, { round: 5, lift: 6, bumps: 0.2 }, fill(wedge, radial('#fbe08a', '#f0b848 0.7', '#cf8226')), [
    patches(wedge, '#c46c1c', 0.05, 0.1, 3),
    within(wedge, line(back, '#a35c20', 11)),
    specks(14, 44, 14, 1.8, '#a8381a', '#4d6a24'),
  ]);
}

export const potatoSlice = (spot: Spot): Art =>
  solid(spot, { ...CUT, round: 4 }, fill(blob(54, 44, 0.05), radial('#fbecb0', '#f0d27a')));

export function mushroomSlice(spot: Spot): Art {
  const cap = 'M-40,8C-46,-44 46,-44 40,8Q28,18 13,8L15,36Q0,42 -15,36L-13,8Q-28,18 -40,8Z';
  return solid(spot, CUT, fill(cap, radial('#efd6a8', '#d2a468')), patches(cap, '#a8682c', 0.04, 0.15, 3), [
    within(cap, line('M-40,8C-46,-44 46,-44 40,8', '#7c4a22', 9)),
    blurred(1, dot(-22, 3, '#553018', 10, 7), dot(22, 3, '#553018', 10, 7)),
  ]);
}

export const chickpea = (spot: Spot): Art =>
  solid(spot, { round: 6.5, lift: 3, gloss: 0.4 }, [
    fill('M20,0C12,-20 -17,-21 -17,0C-17,21 13,20 20,0Z', oneOf(['#eebb66', '#e6aa50', '#f2c87c'])),
    line('M17,0Q4,4 -8,1', '#b5762e70', 1.5),
  ]);
