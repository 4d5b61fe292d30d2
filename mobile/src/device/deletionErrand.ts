/** Lets the tab that a mailed link opens know that the public deletion page asked for it. Phones have no tabs. */
export const deletionErrand = {
  begin(): void {},
  /** Says once whether it was begun a short while ago. */
  take: (): boolean => false,
};
