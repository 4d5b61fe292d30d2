import { corner, space, themedStyles } from '@/theme';

/** The outlined card and row, for parts that are not a plain `Card`. */
export const useSurfaces = themedStyles((colors) => {
  const outlined = { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.outline };
  return {
    card: { ...outlined, borderRadius: corner.card, padding: space.lg, gap: space.sm },
    row: {
      ...outlined,
      borderRadius: corner.control,
      minHeight: 52,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      paddingHorizontal: space.md,
      paddingVertical: space.sm,
    },
  };
});
