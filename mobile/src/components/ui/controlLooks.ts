import { themedStyles, type ColorRole } from '@/theme';

/** The colour of the text and icon in each kind of button. */
export const CONTROL_TONES = {
  filled: 'onFill',
  outlined: 'spruce',
  soft: 'spruce',
  bare: 'spruce',
  danger: 'onFill',
  hero: 'heroText',
} satisfies Record<string, ColorRole>;

export type ControlVariant = keyof typeof CONTROL_TONES;

export const useControlFills = themedStyles((colors) => ({
  filled: { backgroundColor: colors.olive },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.controlOutline },
  soft: { backgroundColor: colors.sage },
  bare: {},
  danger: { backgroundColor: colors.red },
  hero: { backgroundColor: colors.heroInset },
}));
