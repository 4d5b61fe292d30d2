import { boiledEggHalf, cheeseShaving } from '../foods/eggsAndCheese';
import { lemonSlice } from '../foods/fruit';
import { basil, bayLeaf, choppedHerbs, parsley, rosemary, wiltedSpinach } from '../foods/greens';
import { chickenBreast, meatball, mussel, prawn, salmonFillet } from '../foods/meatAndFish';
import { lentils, pepper, rice, sauce, spaghetti, toast } from '../foods/pantry';
import {
  asparagus,
  carrotCoin,
  cherryTomato,
  chickpea,
  dice,
  greenBean,
  pea,
  pepperStrip,
  potatoWedge,
  tomatoSlice,
} from '../foods/vegetables';
import { arc, CENTRE, row, scatter } from '../kit/geometry';
import { at, specks, type Art } from '../kit/svg';
import { bowl, fork, GLAZES, handles, linen, plate, ramekin, spoon, stone, wood } from '../kit/table';

export const LUNCH_PICTURES: Record<string, () => Art> = {
  'paella-marisco': () => [
    wood('#cfa878'),
    linen([-320, 90, 22], '#f6f1e4', '#3a62a0', 'checks'),
    lemonSlice([405, 200]),
    handles('#b92e22', -22),
    bowl(
      GLAZES.iron,
      sauce(CENTRE, 268, '#d98c1e', '#9c5212'),
      rice(CENTRE, 252, 252, ['#fac43c', '#eba626', '#fcd560']),
      [
        scatter(30, CENTRE, 235).map(pea),
        arc(5, [0, 0, 0, 0.85], 130, 20, 308).map(pepperStrip),
        arc(5, CENTRE, 196, 38, 326).map(mussel),
        arc(5, [0, 0, 0, 1.05], 168, -4, 284).map(prawn),
        lemonSlice([0, 0, 0, 0.85]),
        choppedHerbs(26, CENTRE, 220),
      ],
    ),
  ],
  'lentejas-estofadas': () => [
    stone('#d6c7a8'),
    linen([330, 40, 12], '#5f7f5c', '#e8e6cf'),
    spoon([388, 20, 6]),
    toast([-395, -150, -62, 0.72]),
    bowl(GLAZES.granada, sauce(CENTRE, 242, '#a0561e', '#7c3a14'), lentils(228), [
      scatter(9, CENTRE, 200).map(dice('#6f8c2c', 14)),
      arc(5, CENTRE, 140, 10, 290).map(dice('#f1cc74', 34)),
      arc(5, [0, 0, 0, 1.05], 178, 48, 330).map(carrotCoin),
      arc(3, CENTRE, 72, 60, 300).map(carrotCoin),
      bayLeaf([-40, 25, -35, 1.55]),
      choppedHerbs(26, CENTRE, 190),
    ]),
  ],
  'pollo-plancha': () => [
    stone('#4d6f62'),
    linen([-335, 20, 10], '#efe8d6', '#b5553a'),
    fork([-388, 20, -4]),
    rosemary([400, -150, 60]),
    lemonSlice([405, 185]),
    plate(GLAZES.cream, [
      row(8, [150, -130, -38], [120, 10]).map(greenBean),
      scatter(7, [125, -85], 36, 62).map(([x, y, turn = 0]) => greenBean([x, y, turn / 5 - 90])),
      arc(5, [-5, 0, 25, 1.12], 178, 185, 275).map(potatoWedge),
      arc(3, [-5, 0, 60, 1.12], 92, 195, 265).map(potatoWedge),
      lemonSlice([95, 178, 0, 0.8]),
      chickenBreast([-8, 92, -8, 1.12]),
      choppedHerbs(22, [-10, 20], 170),
    ]),
  ],
  'salmon-esparragos': () => [
    stone('#dcd8cc'),
    linen([335, -30, -12], '#456a86', '#dfe6e6'),
    fork([388, 30, 6]),
    ramekin([-400, -185], GLAZES.sage, scatter(3, [0, 0, 0, 0.62], 28).map(lemonSlice)),
    plate(GLAZES.teal, rice([-72, -128], 122, 88), choppedHerbs(12, [-72, -128], 80, 55), [
      row(5, [12, 88, -26, 1.08], [62, 178]).map(asparagus),
      salmonFillet([0, 5, -26, 1.05]),
      lemonSlice([135, -140, 0, 0.82]),
      parsley([20, -5, -30]),
    ]),
  ],
  'garbanzos-espinacas': () => [
    stone('#e6dcc4'),
    linen([-330, -50, -18], '#d3a448', '#fbf3dc'),
    spoon([-388, 20, -6]),
    toast([410, 165, -58, 0.7]),
    bowl(GLAZES.clay, sauce(CENTRE, 248, '#c86c22', '#9c4414'), [
      scatter(110, CENTRE, 225).map(chickpea),
      scatter(22, [0, 0, 0, 1.2], 195).map(wiltedSpinach),
      scatter(62, CENTRE, 215).map(chickpea),
      boiledEggHalf([-48, -28, -120, 1.12]),
      boiledEggHalf([62, 34, -35, 1.12]),
      at([5, 0, 30], specks(70, 100, 40, 1.8, '#b8341a')),
    ]),
  ],
  'espaguetis-tomate': () => [
    wood('#8a5f3e'),
    linen([330, 70, 16], '#f8f2e6', '#c04a3a', 'checks'),
    fork([388, 10, 8]),
    scatter(3, [-395, -160], 55, 75).map(cherryTomato),
    basil([-390, 170, 30, 1.1]),
    plate(GLAZES.white, spaghetti(232), sauce(CENTRE, 112, '#e0401e', '#b42412'), [
      scatter(12, CENTRE, 90).map(dice('#dc3a1e', 14)),
      arc(5, [0, 0, 0, 0.56], 150, 20, 300).map(tomatoSlice),
      scatter(15, CENTRE, 125).map(cheeseShaving),
      basil([0, -4, -30, 1.15]),
      pepper(CENTRE, 190),
    ]),
  ],
  'albondigas-salsa': () => [
    stone('#8fa7a6'),
    linen([-335, 60, 14], '#f4eedd', '#3f7a58'),
    fork([-388, 10, -6]),
    parsley([395, -170, -60, 1.5]),
    plate(GLAZES.granada, sauce([48, 30], 188, '#dc4c1e', '#b42e12', 192), rice([-138, -72], 88, 122), [
      scatter(20, [60, 40], 160).map(pea),
      arc(5, [62, 40, 0, 1.04], 114, -100, 188).map(meatball),
      meatball([62, 40]),
      choppedHerbs(44, [30, 20], 175),
    ]),
  ],
};
