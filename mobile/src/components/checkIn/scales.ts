import { CHECK_IN_SCALES, type Answers, type CheckInScale } from '@miplan/domain/checkIns';
import { i18n } from '@/i18n';
import type { ColorRole } from '@/theme';

/** A scale keeps its colour at every stop, so that no answer looks like a wrong one. */
export const SCALE_COLORS = {
  mood: { ink: 'olive', soft: 'sage', dot: 'olive' },
  energy: { ink: 'amberText', soft: 'amberSoft', dot: 'amber' },
  rest: { ink: 'waterText', soft: 'waterSoft', dot: 'water' },
} as const satisfies Record<CheckInScale, Record<string, ColorRole>>;

export const scaleName = (scale: CheckInScale): string => i18n.t(`checkIn:${scale}.name`);

// Reading a list translates each of its words, and the history asks for hundreds.
const wordLists: Partial<Record<CheckInScale, readonly string[]>> = {};

export const stopWords = (scale: CheckInScale): readonly string[] =>
  (wordLists[scale] ??= i18n.t(`checkIn:${scale}.words`, { returnObjects: true }));

export const stopWord = (scale: CheckInScale, value: number): string => stopWords(scale)[value - 1] ?? '';

/** Bueno, 4 de 5 */
export const answerText = (scale: CheckInScale, value: number): string =>
  i18n.t('checkIn:answer', { word: stopWord(scale, value), value });

/** Ánimo: Bueno, 4 de 5. Energía: … */
export const answersText = (answers: Answers): string =>
  CHECK_IN_SCALES.map((scale) => `${scaleName(scale)}: ${answerText(scale, answers[scale])}`).join('. ');
