import { boiledEggHalf, choppedEgg, friedEgg, tortilla } from '../foods/eggsAndCheese';
import { lemonSlice } from '../foods/fruit';
import { choppedHerbs, lettuce, parsley } from '../foods/greens';
import { hakeLoin, sardine, tunaFlake } from '../foods/meatAndFish';
import { cream, crouton, drizzle, oilDrop, pepper, pumpkinSeed, sauce, toast } from '../foods/pantry';
import {
  asparagus,
  cherryTomato,
  courgetteDice,
  cucumberSlice,
  dice,
  olive,
  onionRing,
  padronPepper,
  pea,
  potatoSlice,
  tomatoSlice,
} from '../foods/vegetables';
import { arc, CENTRE, row, scatter, spiral } from '../kit/geometry';
import { type Art } from '../kit/svg';
import { bowl, fork, GLAZES, handles, linen, plate, ramekin, spoon, stone, wood } from '../kit/table';

export const DINNER_PICTURES: Record<string, () => Art> = {
  'tortilla-patatas': () => [
    wood('#9a6c46'),
    linen([-330, 70, 16], '#f7f2e6', '#b8483e', 'checks'),
    fork([-388, 10, -6]),
    ramekin([405, -180, 0, 1.15], GLAZES.cream, arc(3, [0, 0, 0, 0.92], 35, 0, 240).map(cherryTomato)),
    plate(
      GLAZES.talavera,
      tortilla(),
      parsley([-50, -45, -50, 1.25]),
      cherryTomato([-12, 228]),
      cherryTomato([-82, 214, 30, 0.9]),
    ),
  ],
  'crema-calabaza': () => [
    stone('#42605a'),
    linen([330, 40, -12], '#e8dfc8', '#c9822e'),
    spoon([388, 20, 8]),
    ramekin([-400, -180], GLAZES.clay, scatter(26, CENTRE, 52).map(pumpkinSeed)),
    scatter(3, [-390, 170], 55).map(crouton),
    bowl(GLAZES.cream, cream(246, '#f9a126', '#e87f14'), drizzle(spiral(14, 175, 2.6, 5), '#fff6e2', 12), [
      scatter(8, [85, -55, 0, 1.15], 68, 85).map(crouton),
      scatter(18, [-15, 85], 125, 70).map(pumpkinSeed),
      scatter(8, CENTRE, 205).map(oilDrop),
      pepper(CENTRE, 170),
    ]),
  ],
  'merluza-salsa-verde': () => [
    stone('#dfd5bf'),
    linen([-325, -60, -20], '#4a6d8c', '#eef0e8'),
    parsley([400, -190, -50, 1.5]),
    handles('#b45a2c', 20),
    bowl(GLAZES.clay, sauce(CENTRE, 252, '#bccb6c', '#9ab450'), choppedHerbs(150, CENTRE, 236), [
      arc(4, CENTRE, 178, 95, 185).map(potatoSlice),
      arc(2, CENTRE, 185, -70, -38).map(potatoSlice),
      scatter(46, CENTRE, 225).map(pea),
      hakeLoin([-42, -72, -24, 1.08]),
      hakeLoin([48, 72, -24, 1.08]),
      row(2, [0, -8, -24, 1.05], [14, 14]).map(asparagus),
      choppedHerbs(34, CENTRE, 150),
    ]),
  ],
  'pisto-huevo': () => [
    wood('#dcc298'),
    linen([330, 70, 18], '#f4eedd', '#3f7a58'),
    toast([-400, 165, 58, 0.72]),
    handles('#33312f', 24),
    bowl(GLAZES.iron, sauce(CENTRE, 256, '#d4441c', '#a82a12'), [
      scatter(34, CENTRE, 232).map(dice('#f2b866', 14)),
      scatter(34, CENTRE, 228).map(dice('#dc2e18', 21)),
      scatter(24, CENTRE, 228).map(dice('#5c8a26', 19)),
      scatter(28, CENTRE, 222).map(courgetteDice),
      friedEgg([0, 0, 0, 1.05]),
      pepper(CENTRE, 80),
      choppedHerbs(10, CENTRE, 110),
    ]),
  ],
  salmorejo: () => [
    stone('#9dbac4'),
    linen([-335, 40, 12], '#faf6ea', '#2c5796'),
    spoon([-388, 20, -6]),
    cherryTomato([410, -190, 0, 2.1]),
    toast([415, 190, -50, 0.62]),
    bowl(GLAZES.talavera, cream(242, '#f4763e', '#e2562a'), drizzle(spiral(135, 185, 1.2, 6), '#e2bc24e8', 8), [
      scatter(26, [-34, -14, 0, 1.15], 66, 80).map(choppedEgg),
      scatter(24, [48, 20, 0, 0.24], 58, 80).map(dice('#9e2a30', 62)),
      scatter(7, CENTRE, 205).map(oilDrop),
    ]),
  ],
  'ensalada-mixta': () => [
    wood('#c79c6c'),
    linen([335, -30, -14], '#f6f0e0', '#d3a448', 'checks'),
    fork([388, 30, 6]),
    ramekin([-400, -185], GLAZES.clay, scatter(8, CENTRE, 44).map(olive)),
    plate(GLAZES.white, arc(10, CENTRE, 165, 0, 324).map(lettuce), arc(4, CENTRE, 70, 0, 270).map(lettuce), [
      arc(4, [0, 0, 0, 0.95], 160, 10, 280).map(tomatoSlice),
      arc(4, CENTRE, 180, 45, 315).map(cucumberSlice),
      scatter(5, CENTRE, 170).map(onionRing),
      scatter(14, CENTRE, 58).map(tunaFlake),
      arc(2, [0, 0, 70], 128, 62, 242).map(boiledEggHalf),
      arc(6, [0, 0, 40], 128, -22, 290).map(olive),
    ]),
  ],
  'sardinas-padron': () => [
    stone('#37587a'),
    linen([-335, 60, 14], '#f1ead8', '#37587a'),
    fork([-388, 10, -5]),
    toast([410, -170, 55, 0.68]),
    plate(GLAZES.cream, row(4, [-48, -150, -14, 1.02], [-8, 62]).map(sardine), [
      arc(6, [0, 0, 50], 195, 25, 135).map(padronPepper),
      arc(3, [0, 0, 100], 150, 45, 105).map(padronPepper),
      lemonSlice([180, -120, 0, 0.85]),
      choppedHerbs(30, [-20, -45], 170, 120),
    ]),
  ],
};
