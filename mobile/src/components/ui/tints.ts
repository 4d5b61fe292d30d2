import type { ColorRole } from '@/theme';

/** The fill of a chip or banner, and the ink that reads on it. */
export const TINTS = {
  neutral: { fill: 'inset', ink: 'muted' },
  sage: { fill: 'sage', ink: 'spruce' },
  olive: { fill: 'olive', ink: 'onFill' },
  amber: { fill: 'amberSoft', ink: 'amberText' },
  water: { fill: 'waterSoft', ink: 'waterText' },
  error: { fill: 'redSoft', ink: 'red' },
  hero: { fill: 'heroInset', ink: 'heroText' },
} satisfies Record<string, { fill: ColorRole; ink: ColorRole }>;

export type Tint = keyof typeof TINTS;
