import { boiledEggHalf, curdCheese, scrambledCurd } from '../foods/eggsAndCheese';
import { avocadoSlice, bananaSlice, blueberry, figSlice, raspberry, strawberryHalf } from '../foods/fruit';
import { chives, mint } from '../foods/greens';
import { hamSlice } from '../foods/meatAndFish';
import {
  cream,
  dusting,
  granolaCluster,
  honey,
  oats,
  oilDrop,
  pancake,
  pepper,
  pistachio,
  sauce,
  toast,
  walnut,
} from '../foods/pantry';
import { cherryTomato, mushroomSlice, tomatoSlice } from '../foods/vegetables';
import { arc, CENTRE, row, scatter, type Spot } from '../kit/geometry';
import { at, specks, type Art } from '../kit/svg';
import { bowl, coffee, fork, GLAZES, linen, plate, ramekin, spoon, stone, wood } from '../kit/table';

const tomatoToast = (spot: Spot): Art =>
  at(spot, toast(CENTRE), sauce(CENTRE, 158, '#ee5430', '#cf2e1a', 78), [
    specks(40, 140, 62, 3.4, '#fbd070'),
    scatter(9, CENTRE, 140, 60).map(oilDrop),
    hamSlice([-48, -4, -38, 0.85]),
    hamSlice([52, 2, -48, 0.85]),
  ]);

const figToast = (spot: Spot): Art =>
  at(spot, toast(CENTRE, 'wholemeal'), curdCheese(CENTRE), row(4, [-108, 2, 14], [108, 0]).map(figSlice), [
    scatter(13, CENTRE, 150, 70).map(pistachio),
    honey(CENTRE, 130, 52),
  ]);

export const BREAKFAST_PICTURES: Record<string, () => Art> = {
  'tostada-tomate': () => [
    wood('#d9b88a'),
    linen([-330, 110, 18], '#f4efe2', '#3a62a0'),
    coffee([400, -195, 40, 1.1], GLAZES.white),
    cherryTomato([380, 190]),
    cherryTomato([435, 125, 40]),
    plate(GLAZES.talavera, tomatoToast([-22, -104, -12, 1.04]), tomatoToast([22, 106, -12, 1.04])),
  ],
  'gachas-avena': () => [
    stone('#e3d3b8'),
    linen([320, 60, -14], '#91a98c', '#f1eedd'),
    spoon([385, 20, 8]),
    ramekin([-395, -185], GLAZES.cream, scatter(11, CENTRE, 48).map(blueberry)),
    scatter(3, [-385, 170], 60).map(walnut),
    bowl(GLAZES.teal, sauce(CENTRE, 246, '#f3e4c2', '#e6cfa0'), oats(130, CENTRE, 228), [
      dusting([-10, 0, 60], 110, 40, '#a05a26'),
      arc(6, [0, 0, 0, 1.2], 160, 125, 265).map(bananaSlice),
      scatter(13, [115, -85, 0, 1.15], 70, 78).map(blueberry),
      scatter(6, [80, 125, 0, 1.15], 85, 55).map(walnut),
    ]),
  ],
  'tostada-aguacate': () => [
    stone('#d9a183'),
    linen([-340, -60, -16], '#f6f0e2', '#c26a45'),
    fork([-385, 20, -6]),
    coffee([410, 200, -50, 1.1], GLAZES.sage),
    plate(GLAZES.cream, toast([0, -22, -16, 1.32], 'wholemeal'), [
      row(10, [-160, 26, -98, 1.12], [178, -70]).map(avocadoSlice),
      boiledEggHalf([-62, -4, -60, 1.2]),
      boiledEggHalf([78, -42, 50, 1.2]),
      pepper([0, -22, -16], 170, 80),
      chives(22, [0, -22], 170, 80),
      tomatoSlice([10, 182, 0, 0.66]),
      tomatoSlice([150, 138, 30, 0.66]),
      cherryTomato([82, 178]),
    ]),
  ],
  'yogur-frutos-rojos': () => [
    stone('#ecd0c4'),
    linen([-330, 80, 12], '#fbf6ec', '#c8736c', 'checks'),
    spoon([390, 30, 10]),
    scatter(4, [-390, -170], 60).map(raspberry),
    bowl(GLAZES.indigo, cream(244, '#fffdf8', '#efe6d6'), [
      scatter(44, [-128, 25], 80, 150).map(granolaCluster),
      arc(5, [0, 0, 90, 1.25], 165, -85, 45).map(strawberryHalf),
      scatter(6, [35, 140, 0, 1.2], 68, 55).map(raspberry),
      scatter(11, [25, -15, 0, 1.1], 55, 88).map(blueberry),
      mint([-25, -105, 20]),
    ]),
  ],
  'tortitas-avena': () => [
    wood('#e6d5b8'),
    linen([335, -40, 15], '#7fa0b0', '#eef2ee'),
    fork([385, 30, 8]),
    ramekin([-400, 180], GLAZES.cream, cream(66, '#f0ac28', '#cf8410')),
    plate(GLAZES.sky, row(3, [48, 52, 0, 1.08], [-36, -40]).map(pancake), [
      honey([-30, -36, -30], 125, 100),
      arc(3, [-36, -44, -90, 1.1], 52, 0, 240).map(strawberryHalf),
      scatter(4, [-30, -40], 95).map(blueberry),
      strawberryHalf([-160, 150, 40]),
      strawberryHalf([175, -125, -130]),
      scatter(3, [-85, 212], 34, 14).map(blueberry),
      blueberry([122, -188]),
    ]),
  ],
  'revuelto-champinones': () => [
    stone('#b9c7ab'),
    linen([-335, 40, -10], '#f5efdf', '#b9903f'),
    fork([-385, 20, -5]),
    coffee([405, -190, 50, 1.1], GLAZES.cream),
    plate(GLAZES.indigo, toast([105, -112, 40, 0.86], 'wholemeal'), [
      scatter(52, [-38, 36], 162, 150).map(scrambledCurd),
      scatter(10, [-38, 36, 0, 1.08], 145, 135).map(mushroomSlice),
      chives(40, [-38, 36], 175),
      pepper([-38, 36], 150),
    ]),
  ],
  'tostada-requeson': () => [
    stone('#6d5468'),
    linen([330, 90, -20], '#e9dfd0', '#8a6a84'),
    ramekin([-400, -190], GLAZES.cream, cream(66, '#f0ac28', '#cf8410')),
    figSlice([-385, 170, -20, 1.1]),
    scatter(6, [390, -60], 50, 90).map(pistachio),
    plate(GLAZES.sage, figToast([20, -106, 12, 1.04]), figToast([-20, 106, 12, 1.04])),
  ],
};
