import { blob, oval, type Spot } from '../kit/geometry';
import { blurred, patches, solid } from '../kit/light';
import { between, oneOf, times } from '../kit/random';
import { at, dot, downward, fill, line, radial, specks, within, type Art } from '../kit/svg';

export const boiledEggHalf = (spot: Spot): Art =>
  solid(spot, { round: 4, lift: 7 }, fill('M64,0C60,-52 -58,-66 -58,0C-58,66 60,52 64,0Z', '#fffdf6'), [
    at([-7, 0], fill(blob(31, 30, 0.03), radial('#f28a10', '#f9ac20 0.6', '#fcd458'))),
    at([-14, -8], blurred(2, dot(0, 0, '#fff6d080', 8, 5))),
  ]);

export function friedEgg(spot: Spot): Art {
  const white = blob(116, 106, 0.12);
  const [x, y] = spot;
  return [
    solid(spot, { round: 7, gloss: 0.5, bumps: 0.1, grain: 34, ragged: 8 }, line(white, '#e0a650', 7), [
      fill(white, radial('#fffefa 0.75', '#fbf0d6')),
    ]),
    solid([x + 6, y - 4], { round: 12, lift: 2, gloss: 0.9 }, dot(0, 0, radial('#ffb81e', '#f7960c'), 45)),
  ];
}

export function scrambledCurd(spot: Spot): Art {
  const curd = blob(between(36, 52), between(24, 34), 0.25);
  return solid(spot, { round: 8, lift: 3, gloss: 0.35, bumps: 0.35, grain: 20, ragged: 14 }, [
    fill(curd, oneOf(['#fdd550', '#fcca3c', '#fee078'])),
    patches(curd, '#fff4c4', 0.04, 0.1),
  ]);
}

function omelette(spot: Spot, path: string): Art {
  return solid(spot, { round: 15, lift: 10, gloss: 0.25, bumps: 0.2, grain: 36 }, [
    fill(path, '#f8cd56'),
    patches(path, '#fde9a0', 0.022, 0.25, 6),
    patches(path, '#dc8e26', 0.013, 0.5, 3.5),
    patches(path, '#a85614d0', 0.035, -0.05, 4),
  ]);
}

/** A potato omelette with one wedge drawn out, which shows the layers along the cuts. */
export function tortilla(): Art {
  const cutFace = (spot: Spot) =>
    solid(spot, { round: 2, lift: 5 }, fill('M0,-8H196Q208,10 190,25H16Z', '#f6c43c'), [
      times(10, (index) =>
        at([32 + (index % 5) * 35 + index, index < 5 ? 6 : 17], fill(blob(17, 4.5, 0.15), '#fff0b8')),
      ),
    ]);
  return [
    cutFace([-22, -8, -4]),
    omelette([-22, -8], 'M0,0L205,-14A206,206 0 1 0 118,169Z'),
    cutFace([36, 44, 55, 0.93]),
    omelette([36, 44], 'M0,0L196,-4A196,196 0 0 1 112,160Z'),
  ];
}

export const curdCheese = (spot: Spot): Art =>
  solid(spot, { round: 7, lift: 3, gloss: 0.1, bumps: 0.3, grain: 17, ragged: 16 }, fill(blob(164, 80), '#fffcf2'));

export function manchegoWedge(spot: Spot): Art {
  const wedge = 'M-135,0L112,-66Q130,0 112,66Z';
  const rind = 'M112,-66Q130,0 112,66';
  return solid(spot, { round: 3, lift: 8, gloss: 0.1, bumps: 0.06 }, fill(wedge, downward('#fcf0c4', '#f5e0a0')), [
    within(wedge, blurred(8, line(rind, '#e2b962', 50)), at([30, 0], specks(26, 76, 36, 3.4, '#d9b96c'))),
    line(rind, '#5e3a1e', 13),
    times(11, (index) => line(`M${118 - (index - 5) ** 2 / 3 - 2},${index * 12 - 62}l8,5`, '#a9783f', 2)),
  ]);
}

export const cheeseShaving = (spot: Spot): Art =>
  solid(spot, { round: 1.5, lift: 3, gloss: 0 }, fill(blob(between(12, 22), 8, 0.25, 0.6, 8), '#fdf2cc'));

export const choppedEgg = (spot: Spot): Art =>
  solid(
    spot,
    { round: 3, lift: 3 },
    fill(oneOf([blob(15, 12, 0.15, 0.6, 10), oval(12, 10)]), oneOf(['#fffdf6', '#fffdf6', '#fbcb3c'])),
  );
