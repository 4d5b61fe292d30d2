import { manchegoWedge } from '../foods/eggsAndCheese';
import {
  appleWedge,
  bananaSlice,
  blueberry,
  grape,
  kiwiSlice,
  lemonSlice,
  melonSlice,
  orangeSlice,
  strawberryHalf,
} from '../foods/fruit';
import { choppedHerbs, mint, rosemary } from '../foods/greens';
import { hamSlice } from '../foods/meatAndFish';
import { almond, cream, drizzle, dusting, honey, pistachio, walnut } from '../foods/pantry';
import { carrotStick, chickpea, cucumberStick, dice } from '../foods/vegetables';
import { arc, CENTRE, row, scatter, spiral, type Spot } from '../kit/geometry';
import { raised } from '../kit/light';
import { jitter } from '../kit/random';
import { at, line, type Art } from '../kit/svg';
import { board, bowl, fork, GLAZES, linen, plate, ramekin, spoon, stone, wood } from '../kit/table';

const wrappedMelon = (spot: Spot): Art => at(spot, melonSlice(CENTRE), hamSlice([jitter(60), 18, 62, 0.66]));

export const SNACK_PICTURES: Record<string, () => Art> = {
  'manzana-cacahuete': () => [
    wood('#e2c9a0'),
    linen([-335, -40, -14], '#f7f1e3', '#b8483e'),
    spoon([388, 30, 10, 0.85]),
    plate(GLAZES.teal, arc(10, [0, 0, 32, 1.02], 168, 0, 324).map(appleWedge), [
      ramekin(
        [0, 0, 0, 1.2],
        GLAZES.cream,
        cream(69, '#d0903e', '#a4621f'),
        scatter(6, [10, -8], 26).map(dice('#f0d29a', 7)),
      ),
    ]),
  ],
  'hummus-crudites': () => [
    stone('#c98462'),
    linen([335, 50, 14], '#f4eddc', '#35507c'),
    lemonSlice([-400, -180]),
    scatter(5, [-390, 170], 55).map(chickpea),
    plate(GLAZES.cream, [
      arc(7, [0, 0, 52, 0.95], 198, 110, 190).map(carrotStick),
      arc(7, [0, 0, 52, 0.95], 198, 205, 280).map(cucumberStick),
      arc(7, [0, 0, 52, 0.95], 198, 295, 372).map(carrotStick),
      arc(6, [0, 0, 52, 0.95], 198, 27, 95).map(cucumberStick),
      at([0, 0, 0, 0.58], bowl(GLAZES.indigo, cream(250, '#f0d9a0', '#d9b670', 0.2))),
      drizzle(spiral(48, 100, 1.3, 3), '#d4ac1ce0', 9),
      dusting([45, -55, 35], 60, 20, '#c03c18'),
      dusting([-50, 60, 35], 50, 18, '#c03c18'),
      scatter(7, [0, 0, 0, 0.9], 34).map(chickpea),
      choppedHerbs(18, CENTRE, 105),
    ]),
  ],
  macedonia: () => [
    stone('#a8cdc4'),
    linen([-330, 70, 18], '#fbf6e8', '#e3a63a', 'checks'),
    spoon([388, 20, 8]),
    bowl(GLAZES.white, cream(244, '#fbb83c', '#f09c20'), [
      scatter(26, CENTRE, 205).map(dice('#fb9a20', 34)),
      arc(5, CENTRE, 172, 0, 288).map(kiwiSlice),
      arc(5, CENTRE, 168, 36, 324).map(bananaSlice),
      arc(5, [0, 0, 40, 1.1], 112, 20, 308).map(strawberryHalf),
      orangeSlice([0, 0, 0, 0.85]),
      scatter(12, CENTRE, 205).map(blueberry),
      mint([6, -6, 40]),
    ]),
  ],
  'queso-uvas': () => [
    stone('#3f5c50'),
    linen([-330, 90, 24], '#ece4d0', '#7c3c62'),
    board(
      arc(3, [-70, 150, 0, 1.08], 165, -132, -84).map(manchegoWedge),
      raised(3, line('M150,-90Q160,-160 196,-196M182,-208l30,22', '#6e5a2a', 9)),
      scatter(15, [148, -30], 82, 88).map(grape),
      scatter(6, [128, 85], 40, 60).map(grape),
      scatter(8, [146, -10], 48, 85).map(grape),
      scatter(4, [-110, 170, 0, 1.2], 115, 28).map(walnut),
      rosemary([150, 195, -14]),
    ),
  ],
  'naranja-canela': () => [
    stone('#e9dcc0'),
    linen([335, -50, -16], '#7d9a7f', '#f4f0df'),
    fork([388, 30, 6, 0.9]),
    ramekin([-400, 180], GLAZES.clay, scatter(9, CENTRE, 42).map(almond)),
    plate(GLAZES.indigo, arc(8, [0, 0, 0, 1.32], 158, 0, 315).map(orangeSlice), orangeSlice([0, 0, 0, 1.4]), [
      dusting(CENTRE, 190, 190, '#8e4a1c'),
      arc(7, [0, 0, 60], 135, 15, 325).map(almond),
      mint([0, 0, 25, 1.1]),
    ]),
  ],
  'yogur-kiwi': () => [
    wood('#d4b48c'),
    linen([-335, 30, -12], '#f6f1e2', '#6f9a48'),
    spoon([-388, 20, -8]),
    kiwiSlice([400, -185]),
    scatter(7, [390, 170], 55).map(pistachio),
    bowl(GLAZES.blush, cream(244, '#fffdf8', '#efe6d6'), honey([-55, 35, 55], 120, 70), [
      arc(5, [0, 0, 0, 1.28], 140, -135, 50).map(kiwiSlice),
      scatter(30, [-70, 85, 0, 1.2], 95, 80).map(pistachio),
    ]),
  ],
  'melon-jamon': () => [
    stone('#e5c67e'),
    linen([335, 60, 16], '#f8f4e8', '#2c5796'),
    fork([388, 10, 8]),
    mint([-395, -170, 30, 1.1]),
    plate(
      GLAZES.indigo,
      row(3, [-42, -145, -16, 1.05], [30, 112]).map(wrappedMelon),
      mint([150, -95, 10, 0.8]),
      mint([-150, 105, 70, 0.7]),
    ),
  ],
};
