export type Point = [x: number, y: number];

/** A body seen from its right side. Knees and elbows follow from where the feet and hands are. */
export interface Pose {
  hip: Point;
  shoulder: Point;
  /** Degrees clockwise from upright. */
  headTilt: number;
  wrist: Point;
  /** The near foot, then the far one. `tilt` is in degrees clockwise from flat. */
  feet: [Foot, Foot];
}

interface Foot {
  ankle: Point;
  tilt: number;
}

export const FLOOR = 318;
export const TORSO = 78;
export const LEG_BONE = 64;
export const ARM_BONE = 43;

const NEAR = { skin: '#d9a07a', leggings: '#28502e', shoe: '#fbfdf5', top: '#d98a4a' };
const FAR = { skin: '#bd8560', leggings: '#1a3820', shoe: '#d5dcc8', top: '#bd7238' };
const HAIR = '#3a2a20';

/** The point `length` away, in degrees clockwise from straight up. */
export function reach([x, y]: Point, length: number, degrees: number): Point {
  const angle = (degrees * Math.PI) / 180;
  return [x + length * Math.sin(angle), y - length * Math.cos(angle)];
}

const headingOf = (from: Point, to: Point) => (Math.atan2(to[0] - from[0], from[1] - to[1]) * 180) / Math.PI;

/** Where two equal bones meet between two ends. Knees and elbows bend to opposite sides. */
function joint(from: Point, to: Point, bone: number, side: 1 | -1): Point {
  const half = Math.hypot(to[0] - from[0], to[1] - from[1]) / 2;
  const bend = (Math.acos(Math.min(1, half / bone)) * 180) / Math.PI;
  return reach(from, bone, headingOf(from, to) + side * bend);
}

/** A tapered limb with round ends. */
function limb(from: Point, to: Point, fromRadius: number, toRadius: number, colour: string): string {
  const across = headingOf(from, to) + 90;
  return `<path fill="${colour}" d="M${reach(from, fromRadius, across)}
    A${fromRadius},${fromRadius} 0 0 1 ${reach(from, -fromRadius, across)}L${reach(to, -toRadius, across)}
    A${toRadius},${toRadius} 0 0 1 ${reach(to, toRadius, across)}Z"/>`;
}

function leg(hip: Point, { ankle, tilt }: Foot, colours: typeof NEAR): string {
  const knee = joint(hip, ankle, LEG_BONE, -1);
  return `${limb(hip, knee, 17, 10.5, colours.leggings)}${limb(knee, ankle, 10.5, 6, colours.leggings)}
    <g transform="translate(${ankle}) rotate(${tilt})">
      <path fill="${colours.shoe}" d="M-8,-3H7Q12,3 24,5Q30,7 29,12H-9Z"/>
      <path stroke="#47682c" stroke-width="3" stroke-linecap="round" d="M-8,11H28"/>
    </g>`;
}

function arm(shoulder: Point, wrist: Point, colours: typeof NEAR): string {
  const elbow = joint(shoulder, wrist, ARM_BONE, 1);
  return [
    limb(shoulder, elbow, 8, 6, colours.skin),
    limb(elbow, wrist, 6, 4.5, colours.skin),
    `<circle cx="${wrist[0]}" cy="${wrist[1]}" r="6.5" fill="${colours.skin}"/>`,
    limb(shoulder, reach(shoulder, 12, headingOf(shoulder, elbow)), 10.5, 9, FAR.top),
  ].join('');
}

const head = (shoulder: Point, tilt: number) => `<g transform="translate(${shoulder}) rotate(${tilt})">
    ${limb([0, -6], [2, -28], 6.5, 6, FAR.skin)}
    <ellipse cx="4" cy="-39" rx="15.5" ry="17.5" fill="${NEAR.skin}"/>
    <path fill="${NEAR.skin}" d="M18,-42l5,8l-6,2Z"/>
    <path fill="${HAIR}" d="M19,-46C14,-64 -16,-62 -13,-37Q-11,-28 -5,-27Q-1,-36 3,-43Q12,-43 19,-46Z"/>
    <circle cx="-7" cy="-60" r="8" fill="${HAIR}"/>
  </g>`;

export function drawFigure({ hip, shoulder, headTilt, wrist, feet: [near, far] }: Pose): string {
  const waist = reach(hip, 20, headingOf(hip, shoulder));
  return [
    `<g transform="translate(7 0)">${arm(shoulder, wrist, FAR)}${leg(hip, far, FAR)}</g>`,
    head(shoulder, headTilt),
    leg(hip, near, NEAR),
    limb(hip, waist, 17, 15, NEAR.leggings),
    limb(waist, reach(hip, TORSO - 6, headingOf(hip, shoulder)), 15.5, 18, NEAR.top),
    arm(shoulder, wrist, NEAR),
  ].join('');
}
