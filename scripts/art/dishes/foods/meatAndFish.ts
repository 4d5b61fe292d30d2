import { blob, polar, type Spot } from '../kit/geometry';
import { blurred, patches, solid } from '../kit/light';
import { between, jitter, oneOf, times } from '../kit/random';
import { at, dot, downward, fill, line, radial, specks, within, type Art } from '../kit/svg';

const grillMarks = (count: number, gap: number, paint: string, width: number): Art =>
  blurred(
    2,
    times(count, (index) => line(`M${(index - count / 2) * gap - 20},-110l${90 + jitter(4)},220`, paint, width)),
  );

export function hamSlice(spot: Spot): Art {
  const slice = blob(88, 50, 0.2, 0.3, 16);
  const streak = (y: number, paint: string, width: number) =>
    line(`M-100,${y}q40,${jitter(22)} 90,0t110,${jitter(8)}`, paint, width);
  return solid(spot, { round: 5, lift: 5, gloss: 0.45, bumps: 0.35, grain: 34, ragged: 18 }, [
    fill(slice, downward('#d0584e', '#a82c32', '#c84a46')),
    patches(slice, '#f3b8a4b0', '0.03 0.14', -0.25),
    within(slice, blurred(1.2, streak(-42, '#f8dcc4', 17), streak(6, '#f6cdb890', 2), streak(20, '#78182490', 6))),
  ]);
}

export function chickenBreast(spot: Spot): Art {
  const breast = 'M-170,0C-170,-92 -40,-100 50,-66C110,-44 170,-16 184,14C150,54 60,78 -40,80C-120,82 -170,60 -170,0Z';
  const seared = [
    fill(breast, radial('#eeb862', '#d68c38')),
    patches(breast, '#b25e1e', 0.04, 0.2, 3),
    within(breast, grillMarks(8, 44, '#5e2a0cd0', 11)),
    specks(50, 140, 52, 2.4, '#3f6a24', '#40240e'),
  ];
  const cuts = [190, 110, 62, 14, -34, -180];
  const strips = cuts.slice(1).map((left, index) => {
    const band = `M${left},-110H${cuts[index]}V110H${left}Z`;
    const meat = index ? at([13, 3], within(band, fill(breast, '#fbedd2'))) : '';
    return at([-index * 15 + 30, 0, jitter(1.5)], meat, within(band, seared));
  });
  return solid(spot, { round: 6, lift: 9, gloss: 0.45, bumps: 0.22 }, strips);
}

export function salmonFillet(spot: Spot): Art {
  const fillet = blob(180, 76, 0.03, 0.62, 24);
  const flakes = times(13, (index) => line(`M${index * 30 - 200},-84q46,50 34,84q6,34 -26,84`, '#ffd9b8b0', 3));
  return solid(spot, { round: 10, lift: 10, gloss: 0.55, bumps: 0.18 }, [
    fill(fillet, downward('#f78c54', '#f9a068', '#ee7040')),
    within(fillet, blurred(0.8, flakes)),
    patches(fillet, '#c4581cc0', 0.022, 0.2, 3),
    within(fillet, grillMarks(6, 62, '#7a2e0e98', 10), blurred(4, line(fillet, '#b9501cb0', 12))),
    specks(36, 150, 56, 2, '#3a2414'),
  ]);
}

export function hakeLoin(spot: Spot): Art {
  const loin = blob(112, 70, 0.06, 0.45, 18);
  const flake = (index: number) => {
    const path = `M${index * 27 - 130},-76q36,44 24,76q10,34 -20,76`;
    return [line(path, '#cdb88e90', 2.5), at([5, 0], line(path, '#ffffff', 5))];
  };
  return solid(spot, { round: 12, lift: 8, gloss: 0.45, bumps: 0.14, ragged: 5 }, [
    fill(loin, radial('#fffdf6', '#f6ecd4')),
    within(loin, blurred(1, times(9, flake))),
    patches(loin, '#e3b868a0', 0.025, 0, 3),
  ]);
}

export function sardine(spot: Spot): Art {
  const body = 'M-196,3C-160,-42 -20,-50 150,-9V9C-10,48 -150,44 -196,3Z';
  return solid(spot, { round: 11, lift: 7, gloss: 0.7, bumps: 0.14, grain: 9 }, [
    fill('M140,-8Q176,-16 206,-38Q196,-10 182,0Q196,10 206,38Q176,16 140,8Z', '#55483a'),
    fill(body, downward('#27435a 0.12', '#5f8598 0.36', '#d4dcda 0.55', '#f5eedc')),
    patches(body, '#c98a34c0', 0.025, 0.15, 3),
    within(body, at([30, 0], grillMarks(5, 50, '#3c220ea8', 9))),
    times(7, (index) => dot(index * 24 - 96, -9, '#1f3344', 2.6)),
    line('M-132,-26Q-110,0 -132,27M-195,4l24,5', '#2c3438b0', 2.4),
    fill('M-116,10Q-88,6 -72,22Q-98,24 -116,10Z', '#7c6c50'),
    dot(-163, -5, '#f3ead0', 8),
    dot(-163, -5, '#1a1a1c', 4.5),
    specks(16, 120, 24, 2.4, '#fff'),
  ]);
}

export function prawn(spot: Spot): Art {
  const segment = (index: number) => {
    const angle = 110 - index * 31;
    return at(
      [...polar(38, angle), angle],
      fill(blob(11 + index * 1.9, 17, 0.02, 0.35), radial('#ffe2c8', '#fb9a5e 0.65', '#e4522a')),
    );
  };
  return solid(spot, { round: 6, lift: 5, gloss: 0.7 }, [
    fill('M-14,34Q-40,14 -58,20Q-48,32 -38,35Q-50,42 -52,54Q-30,54 -14,34Z', '#dc4420'),
    times(9, segment),
  ]);
}

export function mussel(spot: Spot): Art {
  const shell = 'M-66,0C-40,-26 10,-44 48,-28C78,-12 70,30 34,33C0,34 -44,16 -66,0Z';
  return [
    solid(
      spot,
      { round: 3, lift: 6, gloss: 0.7 },
      fill(shell, radial('#d3dae0', '#71829c 0.65', '#232a40')),
      line(shell, '#17182a', 7),
    ),
    solid(spot, { round: 6, lift: 2, gloss: 0.6, bumps: 0.2 }, [
      at([14, 0], fill(blob(35, 19), radial('#fbb050', '#ea7a22')), line('M-26,3Q2,14 30,-2', '#7a3812', 2.4)),
    ]),
  ];
}

export function meatball(spot: Spot): Art {
  const ball = blob(52, 50, 0.04);
  return solid(spot, { round: 17, lift: 8, gloss: 0.6, bumps: 0.35, grain: 11, ragged: 5 }, [
    fill(ball, radial('#b06c3a', '#7e3e1c')),
    patches(ball, '#58280f80', 0.1, 0.15),
    patches(ball, '#cc4a1ab0', 0.02, 0.4, 3),
  ]);
}

export function tunaFlake(spot: Spot): Art {
  const flake = blob(between(24, 36), 19, 0.16, 0.5, 10);
  return solid(spot, { round: 4, gloss: 0.25, bumps: 0.25, ragged: 6 }, [
    fill(flake, oneOf(['#e6bc9a', '#dcac8a', '#efcdae'])),
    patches(flake, '#b07c5c', '0.02 0.3', 0.2),
  ]);
}
