export const DRAWING_INKS = {
  light: { mist: '#DFEACF', paper: '#FCFEF7', pale: '#BBD3A4', leaf: '#7FA463', deep: '#28502E', warm: '#D2AE6D' },
  dark: { mist: '#10282A', paper: '#DCE7D2', pale: '#A3BF8E', leaf: '#729A5B', deep: '#3D6E45', warm: '#C9A876' },
};

/** A path on a 200 by 150 canvas: filled, or stroked if it has a width. */
type Shape = [ink: keyof typeof DRAWING_INKS.light, path: string, strokeWidth?: number];

const disc = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;

function box(x: number, y: number, width: number, height: number, r: number): string {
  const turn = (dx: number, dy: number) => `a${r} ${r} 0 0 1 ${dx * r} ${dy * r}`;
  const [across, down] = [width - 2 * r, height - 2 * r];
  return `M${x + r} ${y}h${across}${turn(1, 1)}v${down}${turn(-1, 1)}h${-across}${turn(-1, -1)}v${-down}${turn(1, -1)}z`;
}

/** Grows from (x, y) to a tip that is (dx, dy) away. */
const leaf = (x: number, y: number, dx: number, dy: number) =>
  `M${x} ${y}q${(dx - dy) / 2} ${(dy + dx) / 2} ${dx} ${dy}q${(dy - dx) / 2} ${-(dy + dx) / 2} ${-dx} ${-dy}z`;

const sprig = (x: number): Shape[] => [
  ['leaf', `M${x} 130v-22`, 2.5],
  ['leaf', leaf(x, 112, 2, -22) + leaf(x, 124, 15, -12)],
  ['pale', leaf(x, 121, -14, -13)],
];

const CALENDAR: Shape[] = [
  ['paper', box(56, 36, 88, 94, 10)],
  ['deep', 'M56 60V46a10 10 0 0 1 10-10h68a10 10 0 0 1 10 10v14z'],
  ['leaf', 'M78 29v14M122 29v14', 6],
  ...sprig(166),
];

export const BACKDROP: Shape[] = [
  ['mist', 'M30 130C8 96 22 40 66 20s106-2 114 44c4 26 2 48-10 66z'],
  ['pale', 'M18 131h164', 3],
];

export const DRAWINGS = {
  welcome: [
    ['pale', leaf(84, 84, -34, -40) + leaf(116, 84, 36, -36)],
    ['leaf', leaf(98, 84, -14, -58) + leaf(104, 84, 24, -52)],
    ['warm', disc(76, 78, 14)],
    ['paper', disc(122, 78, 15)],
    ['warm', disc(122, 77, 7)],
    ['deep', `M46 82h108c0 22-14 38-34 43v5H80v-5c-20-5-34-21-34-43z`],
    ['leaf', box(42, 79, 116, 8, 4)],
    ['paper', 'M89 104l8 8 15-15', 5],
  ],
  waiting: [
    ['deep', box(48, 62, 104, 68, 8)],
    ['paper', box(60, 32, 80, 72, 6)],
    ['leaf', leaf(92, 62, 17, -19)],
    ['pale', 'M80 72h40', 4],
    ['leaf', 'M48 70l52 32 52-32v52a8 8 0 0 1-8 8H56a8 8 0 0 1-8-8z'],
    ['warm', disc(150, 52, 16)],
    ['paper', 'M150 43v10l6 4', 3],
    ...sprig(28),
  ],
  noPlan: [...CALENDAR, ['pale', [76, 100, 124].map((x) => disc(x, 82, 6) + disc(x, 108, 6)).join('')]],
  planEnded: [...CALENDAR, ['leaf', disc(100, 95, 23)], ['paper', 'M89 95l8 8 15-16', 5]],
  basket: [
    ['leaf', leaf(84, 80, -22, -44) + leaf(88, 80, 6, -50)],
    ['warm', 'M118 78l16-38', 16],
    ['paper', disc(106, 72, 13)],
    ['deep', 'M54 82h92l-9 41a9 9 0 0 1-9 7H72a9 9 0 0 1-9-7z'],
    ['leaf', box(46, 75, 108, 12, 6)],
    ['pale', 'M77 98l2 20M92 98l1 20M108 98l-1 20M123 98l-2 20', 4],
    ...sprig(168),
  ],
  chart: [
    ['paper', box(42, 34, 112, 96, 10)],
    ['pale', box(56, 96, 16, 22, 4) + box(102, 92, 16, 26, 4)],
    ['leaf', box(79, 84, 16, 34, 4) + box(125, 80, 16, 38, 4)],
    ['deep', 'M62 70l25-14 23 10 23-12', 4],
    ['warm', disc(133, 54, 6)],
    ...sprig(172),
  ],
  chat: [
    ['paper', `${box(38, 30, 86, 48, 14)}M52 74h20L52 92z`],
    ['pale', 'M54 47h54M54 61h32', 5],
    ['deep', `${box(84, 70, 78, 42, 14)}M128 108h20v18z`],
    ['paper', disc(107, 91, 4) + disc(123, 91, 4) + disc(139, 91, 4)],
    ...sprig(36),
  ],
  workout: [
    ['paper', box(128, 52, 28, 78, 9)],
    ['pale', box(128, 80, 28, 26, 0)],
    ['warm', box(134, 41, 16, 12, 3)],
    ['leaf', 'M36 104h96', 9],
    ['deep', box(50, 78, 16, 52, 6) + box(102, 78, 16, 52, 6)],
    ['leaf', box(39, 88, 11, 32, 4) + box(118, 88, 11, 32, 4)],
    ['pale', 'M70 62l-4-9M84 58V47M98 62l4-9', 4],
  ],
  reports: [
    ['deep', 'M46 62a8 8 0 0 1 8-8h92a8 8 0 0 1 8 8v60H46z'],
    ['paper', box(62, 26, 76, 84, 6)],
    ['leaf', 'M74 52h12l6-12 9 22 6-10h19', 3.5],
    ['pale', 'M74 72h52', 4],
    ['leaf', 'M42 88a8 8 0 0 1 8-8h32l10 8h58a8 8 0 0 1 8 8l-4 26a9 9 0 0 1-9 8H55a9 9 0 0 1-9-8z'],
    ...sprig(174),
  ],
  offline: [
    ['paper', 'M66 104a22 22 0 0 1-3-44 33 33 0 0 1 63-6 25 25 0 0 1 10 50z'],
    ['pale', 'M78 70a28 28 0 0 1 40 0M87 80a15 15 0 0 1 22 0', 5],
    ['leaf', disc(98, 90, 4)],
    ['warm', disc(140, 100, 16)],
    ['paper', 'M140 92v9M140 108v.1', 4],
    ...sprig(38),
  ],
  checkIn: [
    ['warm', disc(134, 52, 17)],
    ['warm', 'M134 24v-5M155 31l4-4M162 52h6', 3.5],
    ['leaf', 'M88 78V58', 3],
    ['leaf', leaf(88, 62, 20, -26)],
    ['pale', leaf(88, 66, -24, -22)],
    ['deep', 'M120 88h6a13 13 0 0 1 0 26h-8', 6],
    ['deep', 'M56 76h66v34a20 20 0 0 1-20 20H76a20 20 0 0 1-20-20z'],
    ['paper', 'M77 96v1M101 96v1M79 108q10 9 20 0', 4.5],
  ],
} satisfies Record<string, Shape[]>;
