const MB = 1024 ** 2;

export const LIMITS = {
  noteChars: 1000,
  messageChars: 4000,
  nameChars: 80,
  passwordChars: { min: 8, max: 200 },
  jsonBytes: 64 * 1024,
  planBytes: 5 * MB,
  videoBytes: 100 * MB,
  uploadBytes: 15 * MB,
  patientFileBytes: 2048 * MB,
  picturePixels: 110_000_000,
  photoEdgePx: 1600,
  reportEdgePx: 4000,
  photoQuality: 0.8,
  planDays: 366,
  readDays: 366,
  alternativesPerMeal: 20,
  ingredientsPerRecipe: 60,
  waterEntryMl: { min: 1, max: 3000 },
  waterDayMl: 10_000,
  unsentWriteDays: 90,
} as const;
