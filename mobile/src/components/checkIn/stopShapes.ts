import type { CheckInScale } from '@miplan/domain/checkIns';

/** Two paths on a 32 by 32 canvas: one stroked and one filled. */
type Shapes = [line: string, solid: string];

const circle = (x: number, y: number, r: number) => `M${x} ${y - r}a${r} ${r} 0 1 0 .01 0z`;

const FACE = circle(16, 16, 13);
const OPEN_EYES = circle(11.5, 13.5, 1.6) + circle(20.5, 13.5, 1.6);

const faces: Shapes[] = [
  [`${FACE}M9.5 14.5q2.5 .3 4-2M22.5 14.5q-2.5 .3-4-2M11.5 22.5q4.5-5.5 9 0`, ''],
  [`${FACE}M12 21.5q4-3 8 0`, OPEN_EYES],
  [`${FACE}M12 20.5h8`, OPEN_EYES],
  [`${FACE}M11.5 19.5q4.5 4.5 9 0`, OPEN_EYES],
  [`${FACE}M9.5 13.5q2-3 4 0M18.5 13.5q2-3 4 0`, 'M10 17.5h12a6 6.5 0 0 1-12 0z'],
];

const BATTERY = 'M12 5.5h8a4 4 0 0 1 4 4v16a4 4 0 0 1-4 4h-8a4 4 0 0 1-4-4v-16a4 4 0 0 1 4-4zM14 2.5h4';
const BOLT = 'M17.3 11l-4.8 7.3h3l-.8 5.7 4.8-7.3h-3z';
const charge = (height: number) =>
  `M12 27a1.5 1.5 0 0 1-1.5-1.5v${3 - height}a1.5 1.5 0 0 1 1.5-1.5h8a1.5 1.5 0 0 1 1.5 1.5v${height - 3}a1.5 1.5 0 0 1-1.5 1.5z`;

const batteries: Shapes[] = [
  [BATTERY, charge(3)],
  [BATTERY, charge(6.5)],
  [BATTERY, charge(10)],
  [BATTERY, charge(14.5)],
  [BATTERY, charge(19) + BOLT],
];

const MOON = circle(15, 17, 11);
/** The lit part, whose inner edge bows `bow` to the right of the centre. */
const phase = (bow: number) => `M15 6a11 11 0 0 1 0 22a${Math.abs(bow)} 11 0 0 ${bow > 0 ? 0 : 1} 0-22z`;
const star = (x: number, y: number, r: number) =>
  `M${x} ${y - r}q0 ${r} ${r} ${r}q${-r} 0 ${-r} ${r}q0 ${-r} ${-r} ${-r}q${r} 0 ${r} ${-r}z`;
const SLEEPING_FACE = 'M8 15q2.5 4 5 0-2.5 1.2-5 0zM17 15q2.5 4 5 0-2.5 1.2-5 0zM12.5 20.5q2.5 4 5 0-2.5 1.2-5 0z';

const moons: Shapes[] = [
  [MOON, phase(8)],
  [MOON, phase(4.5)],
  [MOON, phase(0)],
  [MOON, phase(-5.5) + star(27.5, 5, 3.5)],
  [MOON, MOON + SLEEPING_FACE + star(27.5, 4.5, 4.5) + star(29, 27.5, 3)],
];

export const STOP_SHAPES: Record<CheckInScale, Shapes[]> = { mood: faces, energy: batteries, rest: moons };
