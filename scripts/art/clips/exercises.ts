import { ARM_BONE, FLOOR, LEG_BONE, reach, TORSO, type Point, type Pose } from './figure';

const ANKLE_Y = FLOOR - 12;

const mix = (from: number, to: number, share: number) => from + (to - from) * share;

function squat(depth: number): Pose {
  const foot = { ankle: [325, ANKLE_Y] as Point, tilt: 0 };
  const knee = reach(foot.ankle, LEG_BONE, mix(2, 30, depth));
  const hip = reach(knee, LEG_BONE, mix(-3, -86, depth));
  const shoulder = reach(hip, TORSO, mix(1, 38, depth));
  const wrist = reach(shoulder, 2 * ARM_BONE - 1, mix(174, 90, depth));
  return { hip, shoulder, wrist, headTilt: mix(0, 14, depth), feet: [foot, foot] };
}

function kneePushUp(depth: number): Pose {
  const knee: Point = [252, FLOOR - 10];
  const lean = mix(55, 81, depth);
  const foot = { ankle: reach(knee, LEG_BONE, -68), tilt: 165 };
  const hip = reach(knee, LEG_BONE, lean);
  return { hip, shoulder: reach(hip, TORSO, lean), wrist: [374, FLOOR - 6], headTilt: lean + 4, feet: [foot, foot] };
}

function splitSquat(depth: number): Pose {
  const hip: Point = [mix(322, 316, depth), mix(192, 238, depth)];
  const shoulder = reach(hip, TORSO, mix(1, 6, depth));
  const feet: Pose['feet'] = [
    { ankle: [376, ANKLE_Y], tilt: 0 },
    { ankle: [238, FLOOR - 30], tilt: 55 },
  ];
  return { hip, shoulder, wrist: [hip[0] + 6, hip[1] - 16], headTilt: 2, feet };
}

function bridge(height: number): Pose {
  const shoulder: Point = [250, FLOOR - 17];
  const foot = { ankle: [394, ANKLE_Y] as Point, tilt: 0 };
  const hip = reach(shoulder, TORSO, mix(90, 63, height));
  return { hip, shoulder, wrist: [335, FLOOR - 6], headTilt: -87, feet: [foot, foot] };
}

/** Each exercise's pose, from its start (0) to the far end of the movement (1). */
export const MOVEMENTS: Record<string, (progress: number) => Pose> = {
  sentadillas: squat,
  flexiones: kneePushUp,
  zancadas: splitSquat,
  puente: bridge,
};
